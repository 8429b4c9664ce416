import { onSchedule } from 'firebase-functions/v2/scheduler';

import { FUNCTIONS_REGION } from '@/domain/serverApi';

import { createCallable } from './callable';
import { createPlayer } from './createPlayer';
import { deleteAccount, retryAccountDeletions } from './deleteAccount';
import { createLinkFunctions } from './links/createLinkFunctions';
import { createReminderFunctions } from './reminders/createReminderFunctions';
import { saveTeamStyle } from './saveTeamStyle';
import { sendTeamSheet } from './sendTeamSheet';
import type { ServerContext } from './serverContext';
import { verifyPurchase } from './verifyPurchase';

/** Returns every Cloud Function, keyed by its deployed name. */
export function createFunctions(context: ServerContext) {
  return {
    ...createLinkFunctions(context),
    ...createReminderFunctions(context),
    sendTeamSheet: createCallable(context, 'sendTeamSheet', sendTeamSheet, {
      secrets: context.mailSecrets,
      memory: '512MiB',
    }),
    createPlayer: createCallable(context, 'createPlayer', createPlayer),
    saveTeamStyle: createCallable(context, 'saveTeamStyle', saveTeamStyle),
    verifyPurchase: createCallable(context, 'verifyPurchase', verifyPurchase),
    deleteAccount: createCallable(context, 'deleteAccount', deleteAccount),
    retryAccountDeletions: onSchedule(
      { region: FUNCTIONS_REGION, schedule: 'every 60 minutes', timeoutSeconds: 540 },
      () => retryAccountDeletions(context),
    ),
  };
}
