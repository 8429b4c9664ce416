import { Platform } from 'react-native';

import { Notice } from '@/components/Notice';
import { useApp } from '@/store/appContext';
import { requestPushPermission, usePushStatus } from '@/store/reminderScheduler';

/** From Android 14 the exact-alarm permission is denied by default, and no API here reads it. */
const FIRST_INEXACT_ALARM_API_LEVEL = 34;

/** Says how reminders reach the organiser on this device, unless they simply work. */
export function NotificationNotice() {
  const { pushGateway } = useApp().services;
  const permission = usePushStatus((status) => status.permission);

  if (permission === 'unsupported') {
    return (
      <Notice
        icon="notifications"
        message="On the website, reminders show as a banner on Pick and Matches. The app sends them to your phone."
      />
    );
  }
  if (permission === 'undetermined' || permission === 'denied') {
    const action =
      permission === 'undetermined'
        ? { label: 'Turn on notifications', onPress: () => requestPushPermission(pushGateway) }
        : { label: 'Open settings', onPress: () => pushGateway.openSettings('notifications') };
    return (
      <Notice
        icon="notifications-off"
        tone="warning"
        title="Notifications are off"
        message="You’ll only see reminders when you open Evensides."
        action={action}
      />
    );
  }
  if (Platform.OS === 'android' && Platform.Version >= FIRST_INEXACT_ALARM_API_LEVEL) {
    return (
      <Notice
        icon="alarm"
        tone="neutral"
        title="Reminders arriving late?"
        message="Android can hold them for up to an hour unless Evensides may set alarms."
        action={{ label: 'Allow alarms', onPress: () => pushGateway.openSettings('exactAlarms') }}
      />
    );
  }
  return null;
}
