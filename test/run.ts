import { runJobs, type Job, type Requirement } from '../dev/stack/runJobs';
import { CommandError, runScript } from '../scripts/commands';

function createJestJob(projects: string[], requirement: Requirement): Job {
  // `--maxWorkers` comes last so that `--selectProjects` does not consume a test path.
  const args = ['--selectProjects', ...projects, '--maxWorkers=100%'];
  return { command: 'jest', args, requirement };
}

function createPlaywrightJob(project: string): Job {
  return { command: 'playwright', args: ['test', `--project=${project}`], requirement: 'website' };
}

const TEST_JOBS = {
  unit: createJestJob(['unit'], 'nothing'),
  screens: createJestJob(['ios', 'android'], 'nothing'),
  emulator: createJestJob(['emulator'], 'emulators'),
  e2e: createPlaywrightJob('phone'),
};

const JOBS_BY_NAME = new Map(
  Object.entries({ ...TEST_JOBS, screenshots: createPlaywrightJob('screenshots') }),
);

// Usage: npm test [-- <part> [arguments for Jest or Playwright]]
runScript(async () => {
  const [name, ...extraArgs] = process.argv.slice(2);
  if (name === undefined) return runJobs(Object.values(TEST_JOBS));

  const job = JOBS_BY_NAME.get(name);
  if (!job) {
    throw new CommandError(`Unknown part "${name}". Use: ${Object.keys(TEST_JOBS).join(', ')}.`);
  }
  await runJobs([{ ...job, args: [...job.args, ...extraArgs] }]);
});
