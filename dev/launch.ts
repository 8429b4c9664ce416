import path from 'node:path';
import { parseArgs } from 'node:util';

import { MINUTE_MS } from '@/domain/dates';

import { EXPO_ENVIRONMENT, runCommand, runScript } from '../scripts/commands';
import { DEVELOPMENT_ACCOUNTS, DEVELOPMENT_PASSWORD, seedMissingAccounts } from './seed/accounts';
import { connectAdmin } from './stack/admin';
import { getLogPath } from './stack/emulators';
import type { StoredMessage } from './stack/inbox';
import { assertPortAvailable, assertStackCanStart } from './stack/preflight';
import { runWithStack } from './stack/runWithStack';
import {
  DEVELOPMENT_STACK,
  getAppEnvironment,
  getFunctionUrl,
  LOOPBACK_HOST,
  type StackSettings,
} from './stack/settings';

const METRO_PORT = 8081;

function printMessage({ subject, recipients, filePaths }: StoredMessage): void {
  console.log([`Email "${subject}" to ${recipients.join(', ')}`, ...filePaths].join('\n  '));
}

function printSummary(settings: StackSettings): void {
  const logins = DEVELOPMENT_ACCOUNTS.map(
    ({ email, tier }) => `  ${tier} login   ${email} / ${DEVELOPMENT_PASSWORD}`,
  );
  const phoneHint =
    settings.host === LOOPBACK_HOST
      ? "to sign in on one, run npm run dev -- --emulator-host <this computer's IP address>"
      : `the emulators at ${settings.host} are open to everyone on that network`;
  console.log(`
Evensides
  website      http://localhost:${METRO_PORT}
${logins.join('\n')}
  sent email   ${path.relative('.', settings.inboxDirectory)}
  server log   ${path.relative('.', getLogPath(settings))}
  phones       ${phoneHint}
`);
}

function runScheduledFunctions(settings: StackSettings): void {
  fetch(getFunctionUrl(settings, 'runScheduledFunctions'), { method: 'POST' })
    .then((response) => {
      if (!response.ok) throw new Error(`status ${response.status}`);
    })
    .catch((error: Error) => console.error(`The scheduled functions failed: ${error.message}`));
}

runScript(async () => {
  const { values } = parseArgs({
    options: {
      'emulator-host': { type: 'string', default: LOOPBACK_HOST },
      localhost: { type: 'boolean', default: false },
    },
  });
  const settings = { ...DEVELOPMENT_STACK, host: values['emulator-host'] };
  const expoArgs = ['start', 'dev', '--port', String(METRO_PORT)];
  if (values.localhost) expoArgs.push('--localhost');

  await assertPortAvailable(LOOPBACK_HOST, METRO_PORT, 'Metro');
  await assertStackCanStart(settings);
  const options = { watch: true, onMessage: printMessage, onAuthLink: console.log };
  await runWithStack(settings, options, async (signal) => {
    await seedMissingAccounts(connectAdmin(settings));
    printSummary(settings);
    const timer = setInterval(() => runScheduledFunctions(settings), MINUTE_MS);
    try {
      const env = { ...EXPO_ENVIRONMENT, ...getAppEnvironment(settings) };
      await runCommand('expo', expoArgs, { env, signal });
    } finally {
      clearInterval(timer);
      console.log('Saving the emulator data…');
    }
  });
});
