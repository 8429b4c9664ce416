import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { pushJobSchema, type PushGateway, type PushJob } from './pushGateway';

const CHANNEL_ID = 'reminders';
/** Reminders are local notifications, so no push service issues a token. */
const LOCAL_TOKEN = 'local';
const EXACT_ALARM_SETTINGS_ACTION = 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM';

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Match reminders',
    description: 'Before kick-off, and afterwards for the score.',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function parseJob({ content }: Notifications.NotificationRequest): PushJob | undefined {
  return pushJobSchema.safeParse(content.data).data;
}

async function listScheduledJobs(): Promise<PushJob[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.flatMap((request) => parseJob(request) ?? []);
}

export function createPushGateway(): PushGateway {
  // Without a handler, a notification that fires while the app is open is not displayed.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async register() {
      // Android 13 displays the prompt only after a channel exists.
      await createChannel();
      const { granted } = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      return granted ? LOCAL_TOKEN : null;
    },

    async schedule(job) {
      // Before Android 13 permission is granted by default, so `register` may never have run.
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: job.id,
        content: { title: job.title, body: job.body, sound: true, data: job },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: job.fireAt,
          channelId: CHANNEL_ID,
        },
      });
    },

    async cancel(matchId) {
      const jobs = (await listScheduledJobs()).filter((job) => job.matchId === matchId);
      await Promise.all(jobs.map((job) => Notifications.cancelScheduledNotificationAsync(job.id)));
    },

    async getPermission() {
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },

    listScheduledJobs,

    subscribeToTaps(listener) {
      function handleResponse({ notification }: Notifications.NotificationResponse) {
        // Otherwise the next subscriber would receive this tap as the one that launched the app.
        Notifications.clearLastNotificationResponse();
        const job = parseJob(notification.request);
        if (job) listener(job);
      }
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },

    openSettings: (page) =>
      page === 'exactAlarms'
        ? Linking.sendIntent(EXACT_ALARM_SETTINGS_ACTION)
        : Linking.openSettings(),
  };
}
