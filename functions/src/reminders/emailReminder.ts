import { FirebaseAuthError, type Auth } from 'firebase-admin/auth';

import { formatPitchTime } from '@/domain/pitchTime';
import { squadSchema } from '@/domain/records';
import type { ReminderJob } from '@/domain/reminders';
import { formatReminder } from '@/domain/reminderText';

import { sendMail } from '../sendMail';
import type { ServerContext } from '../serverContext';

const FOOTER =
  'You get this because “Email me too” is on. Turn it off in Settings, under Fixtures.';

async function findVerifiedAddress(auth: Auth, accountId: string): Promise<string | undefined> {
  try {
    const { email, emailVerified } = await auth.getUser(accountId);
    return emailVerified ? email : undefined;
  } catch (error) {
    if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')
      return undefined;
    throw error;
  }
}

/** Emails `job` to its owner, unless the owner's address is unverified. */
export async function emailReminder(context: ServerContext, ownerId: string, job: ReminderJob) {
  const address = await findVerifiedAddress(context.auth, ownerId);
  if (!address) return;

  const squadSnapshot = await context.firestore.collection('squads').doc(job.squadId).get();
  const squad = squadSchema.safeParse(squadSnapshot.data()).data;
  const { title, body } = formatReminder(job, {
    squadName: squad?.ownerId === ownerId ? squad.name : undefined,
    kickoffLabel: formatPitchTime(job),
  });
  const url = `${context.getWebsiteUrl()}/${job.hasTeams ? `matches/${job.matchId}` : ''}`;
  await sendMail(context.getMailSettings(), {
    to: address,
    subject: title,
    text: [body, `Open Evensides: ${url}`, FOOTER].join('\n\n'),
  });
}
