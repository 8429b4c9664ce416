import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { isDueInApp, type ReminderJob } from '@/domain/reminders';
import { useNow } from '@/hooks/useNow';
import { useDatabase } from '@/store/appContext';
import { selectIsPicking } from '@/store/pick';
import { dismissedRemindersPreference, listReminderJobs } from '@/store/reminders';
import { usePushStatus } from '@/store/reminderScheduler';

/** Returns the due jobs that no notification delivers, except those dismissed or started on. */
export function useDueJobs(): ReminderJob[] {
  const isUndelivered = usePushStatus(
    ({ permission, hasFailed }) => hasFailed || (permission !== null && permission !== 'granted'),
  );
  const fixtures = useDatabase((state) => state.fixtures);
  const matches = useDatabase((state) => state.matches);
  const now = useNow();
  const jobs = useMemo(
    () => (isUndelivered ? listReminderJobs({ fixtures, matches }, now, 1) : []),
    [isUndelivered, fixtures, matches, now],
  );
  return useDatabase(
    useShallow((state) =>
      jobs
        .filter((job) => isDueInApp(job, now))
        .filter((job) => !dismissedRemindersPreference.selectValue(state).includes(job.id))
        .filter((job) => job.kind === 'after' || !selectIsPicking(state, job)),
    ),
  );
}
