import path from 'node:path';

import type { BuildOptions } from 'esbuild';

/** Bundles the sources, src/domain included; packages come from functions/package.json. */
export function getFunctionsBuildOptions(entryPoint: string, functionsDirectory: string) {
  return {
    entryPoints: [entryPoint],
    outfile: path.join(functionsDirectory, 'lib/index.js'),
    bundle: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
    format: 'cjs',
  } satisfies BuildOptions;
}
