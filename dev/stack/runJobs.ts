import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import { EXPO_ENVIRONMENT, EXPO_EXPORT_ARGS, runCommand } from '../../scripts/commands';
import { assertStackCanStart } from './preflight';
import { runWithStack } from './runWithStack';
import {
  getAppEnvironment,
  getHostingDirectory,
  getHostingUrl,
  ROOT_DIRECTORY,
  TEST_STACK,
} from './settings';

/** What a job needs; `website` includes the emulators. */
export type Requirement = 'nothing' | 'emulators' | 'website';

export interface Job {
  command: string;
  args: string[];
  requirement: Requirement;
}

/** Points test/support/emulators.ts and Playwright at the test stack. */
const TEST_ENVIRONMENT = { EVENSIDES_STACK: 'test', E2E_BASE_URL: getHostingUrl(TEST_STACK) };

/** Exports the development app into the directory that the Hosting emulator serves. */
async function exportWebsite(): Promise<void> {
  // Metro caches inlined EXPO_PUBLIC_ values in TMPDIR, so this export gets a cache of its own.
  const cacheDirectory = path.join(ROOT_DIRECTORY, 'node_modules/.cache/evensides-test');
  mkdirSync(cacheDirectory, { recursive: true });
  await runCommand(
    'expo',
    [...EXPO_EXPORT_ARGS, '--platform', 'web', '--output-dir', getHostingDirectory(TEST_STACK)],
    {
      cwd: path.join(ROOT_DIRECTORY, 'dev'),
      env: { ...EXPO_ENVIRONMENT, ...getAppEnvironment(TEST_STACK), TMPDIR: cacheDirectory },
    },
  );
}

/** Runs the jobs that need nothing, then the rest on one empty test stack, until one fails. */
export async function runJobs(jobs: Job[]): Promise<void> {
  const standaloneJobs = jobs.filter(({ requirement }) => requirement === 'nothing');
  const stackJobs = jobs.filter(({ requirement }) => requirement !== 'nothing');

  for (const { command, args } of standaloneJobs) await runCommand(command, args);
  if (stackJobs.length === 0) return;

  // Checked before the removal, because a busy port may mean that another run uses these files.
  await assertStackCanStart(TEST_STACK);
  rmSync(TEST_STACK.buildDirectory, { recursive: true, force: true });
  if (stackJobs.some(({ requirement }) => requirement === 'website')) await exportWebsite();
  await runWithStack(TEST_STACK, {}, async (signal) => {
    for (const { command, args } of stackJobs) {
      await runCommand(command, args, { env: TEST_ENVIRONMENT, signal });
    }
  });
}
