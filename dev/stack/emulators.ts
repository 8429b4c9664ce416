import { spawn } from 'node:child_process';
import { createWriteStream, existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

import productionConfig from '../../firebase.json';
import { CommandError, waitForExit } from '../../scripts/commands';
import {
  getHostingDirectory,
  LOOPBACK_HOST,
  PROJECT_ID,
  ROOT_DIRECTORY,
  type StackSettings,
} from './settings';

export interface Emulators {
  /** Resolves when the Firebase CLI has exited, for whatever reason. */
  exited: Promise<unknown>;
  stop(): Promise<void>;
}

export function getLogPath({ buildDirectory }: StackSettings): string {
  return path.join(buildDirectory, 'emulators.log');
}

/** Returns firebase.json with the stack's bundles and ports; paths start at its build directory. */
function createConfig(settings: StackSettings) {
  const { host, ports, buildDirectory } = settings;
  return {
    firestore: { rules: path.join(ROOT_DIRECTORY, productionConfig.firestore.rules) },
    functions: { source: 'functions' },
    hosting: {
      ...productionConfig.hosting,
      public: path.relative(buildDirectory, getHostingDirectory(settings)),
    },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebSocket },
      functions: { host, port: ports.functions },
      hosting: { host, port: ports.hosting },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
      ui: { enabled: false },
      // Rules tests use a project id of their own.
      singleProjectMode: false,
    },
  };
}

function getArguments({ dataDirectory }: StackSettings): string[] {
  const args = ['emulators:start', '--project', PROJECT_ID];
  args.push('--only', 'auth,firestore,functions,hosting');
  if (dataDirectory) {
    mkdirSync(path.dirname(dataDirectory), { recursive: true });
    args.push('--export-on-exit', dataDirectory);
    if (existsSync(dataDirectory)) args.push('--import', dataDirectory);
  }
  return args;
}

/**
 * Resolves once the emulators accept requests. The start cannot be cancelled: stopping the CLI
 * before its import has finished would export partial data over the saved data.
 */
export async function startEmulators(
  settings: StackSettings,
  onAuthLink?: (logLine: string) => void,
): Promise<Emulators> {
  const configPath = path.join(settings.buildDirectory, 'firebase.json');
  writeFileSync(configPath, JSON.stringify(createConfig(settings), null, 2));
  // The CLI finds its hub through a temporary file named after the project, which two stacks
  // would otherwise share.
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'evensides-'));

  const child = spawn('firebase', getArguments(settings), {
    cwd: settings.buildDirectory,
    stdio: ['ignore', 'pipe', 'pipe'],
    // In its own process group the CLI misses the terminal's Ctrl-C and gets exactly one SIGINT,
    // from `stop`. A second one would make it skip the export.
    detached: true,
    env: {
      ...process.env,
      TMPDIR: temporaryDirectory,
      NO_UPDATE_NOTIFIER: '1',
      METADATA_SERVER_DETECTION: 'none',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      // The emulator starts one Node process for each concurrent request.
      FUNCTIONS_EMULATOR_PARALLEL: '4',
    },
  });
  const log = createWriteStream(getLogPath(settings));
  child.stdout.pipe(log, { end: false });
  child.stderr.pipe(log, { end: false });

  const exited = waitForExit(child);
  async function stop() {
    child.kill('SIGINT');
    await exited;
    await rm(temporaryDirectory, { recursive: true, force: true });
  }

  const isReady = await new Promise<boolean>((resolve) => {
    let hasFunctions = true;
    createInterface(child.stdout).on('line', (line) => {
      // The Auth emulator logs these links instead of emailing them.
      if (/To (verify the email|reset the password)/.test(line)) onAuthLink?.(line);
      if (line.includes('Failed to load function definition')) hasFunctions = false;
      if (line.includes('All emulators ready')) resolve(hasFunctions);
    });
    void exited.then(() => resolve(false));
  });
  if (isReady) return { exited, stop };
  await stop();
  throw new CommandError(`The emulators did not start. See ${getLogPath(settings)}.`);
}
