import { copyFileSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import * as esbuild from 'esbuild';

import { getFunctionsBuildOptions } from '../../scripts/functionsBuild';
import { getPublicPageBuildOptions } from '../../scripts/publicPageBuild';
import {
  getHostingDirectory,
  getHostingUrl,
  getSmtpUrl,
  ROOT_DIRECTORY,
  type StackSettings,
} from './settings';

/** Writes changed files only, and keeps the last good output, which esbuild deletes on an error. */
const outputWriter: esbuild.Plugin = {
  name: 'output-writer',
  setup(build) {
    const writtenHashes = new Map<string, string>();
    build.onEnd(({ outputFiles = [] }) => {
      for (const file of outputFiles) {
        if (writtenHashes.get(file.path) === file.hash) continue;
        mkdirSync(path.dirname(file.path), { recursive: true });
        writeFileSync(file.path, file.contents);
        writtenHashes.set(file.path, file.hash);
      }
    });
  },
};

/** Builds the functions from dev/functions.ts, and the public page. */
export async function createBundles(settings: StackSettings): Promise<esbuild.BuildContext[]> {
  const functionsDirectory = path.join(settings.buildDirectory, 'functions');
  mkdirSync(functionsDirectory, { recursive: true });
  copyFileSync(
    path.join(ROOT_DIRECTORY, 'functions/package.json'),
    path.join(functionsDirectory, 'package.json'),
  );
  writeFileSync(
    path.join(functionsDirectory, '.env.local'),
    `SMTP_URL=${getSmtpUrl(settings)}\nWEBSITE_URL=${getHostingUrl(settings)}\n`,
  );

  const buildOptions: esbuild.BuildOptions[] = [
    getFunctionsBuildOptions(path.join(ROOT_DIRECTORY, 'dev/functions.ts'), functionsDirectory),
    getPublicPageBuildOptions(getHostingDirectory(settings)),
  ];
  return Promise.all(
    buildOptions.map((options) =>
      esbuild.context({
        ...options,
        write: false,
        plugins: [...(options.plugins ?? []), outputWriter],
      }),
    ),
  );
}
