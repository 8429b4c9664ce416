import { Platform } from 'react-native';

import { Notice } from '@/components/Notice';
import { useApp } from '@/store/appContext';
import { requestPushPermission, usePushStatus } from '@/store/reminderScheduler';

/** From Android 14, the exact-alarm permission is denied by default. Expo cannot read its state. */
const ANDROID_14_API_LEVEL = 34;

/** Renders nothing unless the device could notify but lacks permission. */
export function PermissionNotice() {
  const { pushGateway } = useApp().services;
  const permission = usePushStatus((status) => status.permission);
  if (permission !== 'undetermined' && permission !== 'denied') return null;
  return (
    <Notice
      icon="notifications-off"
      tone="warning"
      title="Notifications are off"
      message="You’ll only see reminders inside the app."
      action={
        permission === 'undetermined'
          ? { label: 'Turn on notifications', onPress: () => requestPushPermission(pushGateway) }
          : { label: 'Open settings', onPress: () => pushGateway.openSettings('notifications') }
      }
    />
  );
}

/** Explains the limits of delivery on the website and on Android. */
export function DeliveryNotice() {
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
  const hasInexactAlarms = Platform.OS === 'android' && Platform.Version >= ANDROID_14_API_LEVEL;
  if (permission !== 'granted' || !hasInexactAlarms) return null;
  return (
    <Notice
      icon="alarm"
      title="Reminders arriving late?"
      message="Android can hold them for up to an hour unless Evensides may set alarms."
      action={{ label: 'Allow alarms', onPress: () => pushGateway.openSettings('exactAlarms') }}
    />
  );
}
