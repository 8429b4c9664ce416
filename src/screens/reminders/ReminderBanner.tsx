import { useMemo } from 'react';

import { Notice } from '@/components/Notice';
import { isDueInApp, type ReminderJob } from '@/domain/reminders';
import { useNow } from '@/hooks/useNow';
import { useApp, useDatabase } from '@/store/appContext';
import {
  dismissedRemindersPreference,
  dismissReminder,
  listReminderJobs,
  toPushJob,
} from '@/store/reminders';
import { usePushStatus } from '@/store/reminderScheduler';

import { openReminder } from './openReminder';

function getActionLabel({ kind, hasTeams }: ReminderJob): string {
  if (kind === 'after') return 'Add the score';
  return hasTeams ? 'See the teams' : 'Pick the teams';
}

function LatestReminder() {
  const { database } = useApp();
  const fixtures = useDatabase((state) => state.fixtures);
  const matches = useDatabase((state) => state.matches);
  const squads = useDatabase((state) => state.squads);
  const dismissedIds = useDatabase(dismissedRemindersPreference.selectValue);
  const now = useNow();
  const jobs = useMemo(
    () => listReminderJobs({ fixtures, matches }, now, 1),
    [fixtures, matches, now],
  );
  const job = jobs.filter((due) => isDueInApp(due, now) && !dismissedIds.includes(due.id)).at(-1);
  if (!job) return null;

  const pushJob = toPushJob(job, squads, now);
  const dismiss = () => dismissReminder(database, job.id);

  async function openJob() {
    await openReminder(database, pushJob);
    // The score reminder stays until there is a score.
    if (pushJob.kind === 'before') await dismiss();
  }

  return (
    <Notice
      icon={job.kind === 'before' ? 'alarm' : 'football'}
      tone="warning"
      title={pushJob.title}
      message={pushJob.body}
      action={{ label: getActionLabel(job), onPress: openJob }}
      onDismiss={dismiss}
    />
  );
}

/** Shows the latest due reminder where notifications cannot deliver it. */
export function ReminderBanner() {
  const isNeeded = usePushStatus(
    ({ permission, hasFailed }) => hasFailed || (permission !== null && permission !== 'granted'),
  );
  return isNeeded ? <LatestReminder /> : null;
}
