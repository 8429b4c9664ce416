import { runJobs, type Job, type Requirement } from '../dev/stack/runJobs';
import { CommandError, runScript } from '../scripts/commands';

// Usage: npm test [-- <part> [arguments for Jest or Playwright]]
const [partName, ...extraArgs] = process.argv.slice(2);

function createJestJob(projects: string[], requirement: Requirement, options: string[] = []): Job {
  const args = [...extraArgs, ...options, '--selectProjects', ...projects];
  return { command: 'jest', args, requirement };
}

function createPlaywrightJob(project: string): Job {
  const args = ['test', ...extraArgs, '--project', project];
  return { command: 'playwright', args, requirement: 'website' };
}

const TEST_JOBS = {
  unit: createJestJob(['unit'], 'nothing'),
  screens: createJestJob(['ios', 'android'], 'nothing'),
  server: createJestJob(['server'], 'emulators'),
  // One file at a time: the Firestore emulator can leave a new listener unanswered while other
  // tests send bursts of writes. After the last test, the SDK keeps Node alive for 45 seconds.
  integration: createJestJob(['integration'], 'emulators', ['--runInBand', '--forceExit']),
  e2e: createPlaywrightJob('phone'),
};

const JOBS_BY_NAME = new Map(
  Object.entries({ ...TEST_JOBS, screenshots: createPlaywrightJob('screenshots') }),
);

runScript(async () => {
  if (partName === undefined) return runJobs(Object.values(TEST_JOBS));

  const job = JOBS_BY_NAME.get(partName);
  if (!job) {
    const partNames = Object.keys(TEST_JOBS).join(', ');
    throw new CommandError(`Unknown part "${partName}". Use: ${partNames}.`);
  }
  await runJobs([job]);
});
