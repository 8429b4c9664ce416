import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';

/** A failure whose one-line `message` is all that the developer needs to see. */
export class CommandError extends Error {}

interface CommandOptions {
  cwd?: string;
  /** Added to the environment of this process. */
  env?: Record<string, string>;
  /** Terminates the command when it aborts. */
  signal?: AbortSignal;
}

/** Lets Expo's commands work without internet access. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
/** By default Metro leaves cores idle, and uses one worker on a two-core machine. */
export const EXPO_EXPORT_ARGS = ['export', '--max-workers', String(availableParallelism())];

/** Resolves with the exit code, or with null when a signal ended the process. */
export async function waitForExit(child: ChildProcess): Promise<number | null> {
  if (child.exitCode === null && child.signalCode === null) await once(child, 'exit');
  return child.exitCode;
}

export async function runCommand(command: string, args: string[], options: CommandOptions = {}) {
  const { cwd, env, signal } = options;
  const commandLine = [command, ...args].join(' ');
  signal?.throwIfAborted();
  console.log(`\n> ${commandLine}`);
  const child = spawn(command, args, { stdio: 'inherit', cwd, env: { ...process.env, ...env } });
  const terminateChild = () => child.kill();
  signal?.addEventListener('abort', terminateChild);
  const exitCode = await waitForExit(child);
  signal?.removeEventListener('abort', terminateChild);
  if (exitCode !== 0) throw new CommandError(`"${commandLine}" failed.`);
}

/** Runs the main function of a script and sets the exit code from its outcome. */
export function runScript(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof CommandError ? error.message : error);
    process.exitCode = 1;
  });
}
