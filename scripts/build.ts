import { existsSync } from 'node:fs';
import { parseArgs } from 'node:util';

import * as esbuild from 'esbuild';

import { parseProductionSettings } from '@/services/productionSettings';

import firebaseConfig from '../firebase.json';
import { assertProductionSources, readMappedSources } from './bundleCheck';
import { EXPO_ENVIRONMENT, EXPO_EXPORT_ARGS, runCommand, runScript } from './commands';
import { getFunctionsBuildOptions } from './functionsBuild';
import { getPublicPageBuildOptions } from './publicPageBuild';

const FUNCTIONS_ENTRY_POINT = 'functions/src/index.ts';
const WEBSITE_DIRECTORY = firebaseConfig.hosting.public;

async function exportApp(platform: string, outputDirectory: string, extraArgs: string[]) {
  const args = ['--platform', platform, '--output-dir', outputDirectory, '--source-maps'];
  await runCommand('expo', [...EXPO_EXPORT_ARGS, ...args, ...extraArgs], { env: EXPO_ENVIRONMENT });
  assertProductionSources('index.ts', readMappedSources(outputDirectory));
}

async function buildBundle(entryPoint: string, options: esbuild.BuildOptions) {
  const { metafile } = await esbuild.build({ ...options, metafile: true, logLevel: 'info' });
  assertProductionSources(entryPoint, Object.keys(metafile.inputs));
}

// Builds what `firebase deploy` uploads. `--native` also exports the iOS and Android bundles.
runScript(async () => {
  const { values } = parseArgs({ options: { native: { type: 'boolean' } } });
  if (existsSync('.env')) process.loadEnvFile('.env');
  parseProductionSettings(process.env);

  // Without `--clear`, Metro's cache would keep the EXPO_PUBLIC_ values of an earlier build.
  await exportApp('web', WEBSITE_DIRECTORY, ['--clear']);
  await buildBundle('public-page/main.tsx', getPublicPageBuildOptions(WEBSITE_DIRECTORY));
  await buildBundle(
    FUNCTIONS_ENTRY_POINT,
    getFunctionsBuildOptions(FUNCTIONS_ENTRY_POINT, firebaseConfig.functions.source),
  );
  for (const platform of values.native ? ['ios', 'android'] : []) {
    // The Hermes compiler has no build for Linux on Arm.
    await exportApp(platform, `dist/${platform}`, ['--no-bytecode']);
  }
});
