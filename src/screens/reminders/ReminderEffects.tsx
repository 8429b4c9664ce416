import { useEffect } from 'react';

import { showErrorToast } from '@/components/toast';
import { useApp } from '@/store/appContext';
import { startReminderScheduler } from '@/store/reminderScheduler';

import { openReminder } from './openReminder';

/** Schedules the current account's notifications, and opens the one that is tapped. */
export function ReminderEffects() {
  const { services, database } = useApp();
  useEffect(() => startReminderScheduler(services, database), [services, database]);
  useEffect(
    () =>
      services.pushGateway.subscribeToTaps((job) => {
        openReminder(database, job).catch(showErrorToast);
      }),
    [services, database],
  );
  return null;
}
