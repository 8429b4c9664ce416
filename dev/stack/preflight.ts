import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { CommandError } from '../../scripts/commands';
import type { StackSettings } from './settings';

/** Throws unless `command` runs successfully with `args`. */
export function assertInstalled(command: string, args: string[], installHint: string): void {
  if (spawnSync(command, args, { stdio: 'ignore' }).status !== 0) {
    throw new CommandError(`"${command}" is not installed or not on PATH. ${installHint}`);
  }
}

export async function assertPortAvailable(host: string, port: number, name: string) {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch (error) {
    throw new CommandError(
      (error as NodeJS.ErrnoException).code === 'EADDRINUSE'
        ? `Port ${port} (${name}) is in use. Stop the process that holds it and try again.`
        : `Cannot listen on ${host}:${port} (${name}). Is ${host} an address of this computer?`,
    );
  }
  await once(server.close(), 'close');
}

export async function assertStackCanStart({ host, ports }: StackSettings): Promise<void> {
  for (const [name, port] of Object.entries(ports)) await assertPortAvailable(host, port, name);
  assertInstalled('java', ['-version'], 'The Firestore emulator needs Java 17 or later.');
  assertInstalled('firebase', ['--version'], 'Run "npm install -g firebase-tools@14".');
}
