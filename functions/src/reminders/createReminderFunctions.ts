import { onDocumentWritten } from 'firebase-functions/v2/firestore';
import { onSchedule } from 'firebase-functions/v2/scheduler';

import { filterRecentMatches } from '@/domain/fixtures';
import { matchSchema } from '@/domain/records';
import { FUNCTIONS_REGION } from '@/domain/serverApi';

import type { ServerContext } from '../serverContext';
import { scheduleReminders } from './scheduleReminders';
import { sweepReminderJobs } from './sweepReminderJobs';

/** Returns without any read when both versions are old, as in an upload of past matches. */
export async function handleMatchWrite(context: ServerContext, versions: unknown[]): Promise<void> {
  const matches = versions.flatMap((version) => matchSchema.safeParse(version).data ?? []);
  const [recentMatch] = filterRecentMatches(matches, context.getNow());
  if (recentMatch) await scheduleReminders(context, recentMatch.ownerId);
}

/** Returns the functions behind reminders. `scheduleReminders` is a group of two triggers. */
export function createReminderFunctions(context: ServerContext) {
  const region = FUNCTIONS_REGION;
  return {
    scheduleReminders: {
      fixtures: onDocumentWritten(
        { region, document: 'fixtures/{fixtureId}', retry: true },
        async ({ data }) => {
          // Only account deletion removes a document, and it removes the jobs too.
          if (data?.after.exists) await scheduleReminders(context, data.after.get('ownerId'));
        },
      ),
      matches: onDocumentWritten(
        { region, document: 'matches/{matchId}', retry: true },
        ({ data }) => handleMatchWrite(context, [data?.before.data(), data?.after.data()]),
      ),
    },
    sweepReminderJobs: onSchedule(
      { region, schedule: 'every 1 minutes', timeoutSeconds: 540, secrets: context.mailSecrets },
      () => sweepReminderJobs(context),
    ),
  };
}
