import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { CommandError } from './commands';

const DEVELOPMENT_SOURCE = /^(dev|test|benchmark)\//;

/** Returns the sources, relative to the project root, of all source maps below `directory`. */
export function readMappedSources(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.js.map'))
    .flatMap((fileName): string[] => {
      return JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources;
    })
    .map((source) => source.replace(/^\//, ''));
}

/**
 * Throws if one of `sources`, which are relative to the project root, is development code.
 * Requiring `entryPoint` among them keeps the check from passing on paths of another format.
 */
export function assertProductionSources(entryPoint: string, sources: string[]): void {
  if (!sources.includes(entryPoint)) {
    throw new CommandError(`The sources of the bundle do not list its entry point ${entryPoint}.`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new CommandError(
      `The production bundle of ${entryPoint} contains ${developmentSources.join(', ')}.`,
    );
  }
}
