import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

/** A failure whose one-line `message` is all that the developer needs to see. */
export class CommandError extends Error {}

interface CommandOptions {
  cwd?: string;
  /** Added to the environment of this process. */
  env?: Record<string, string>;
}

/** Lets Expo's commands work without internet access. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export function startCommand(command: string, args: string[], options: CommandOptions = {}) {
  const env = { ...process.env, ...options.env };
  return spawn(command, args, { stdio: 'inherit', cwd: options.cwd, env });
}

/** Resolves with the exit code, or with null when a signal ended the process. */
export async function waitForExit(child: ChildProcess): Promise<number | null> {
  if (child.exitCode === null && child.signalCode === null) await once(child, 'exit');
  return child.exitCode;
}

export async function runCommand(command: string, args: string[], options?: CommandOptions) {
  const exitCode = await waitForExit(startCommand(command, args, options));
  if (exitCode !== 0) throw new CommandError(`"${[command, ...args].join(' ')}" failed.`);
}

/** Runs the main function of a script and sets the exit code from its outcome. */
export function runScript(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof CommandError ? error.message : error);
    process.exitCode = 1;
  });
}
