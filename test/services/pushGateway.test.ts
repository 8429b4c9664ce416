import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { createPushGateway } from '@/services/createPushGateway';
import { createPushGateway as createWebPushGateway } from '@/services/createPushGateway.web';

jest.mock('react-native', () => ({
  Platform: { OS: 'android' },
  Linking: { sendIntent: jest.fn(), openSettings: jest.fn() },
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const mocks = jest.mocked(Notifications);
const job = {
  id: 'job-1',
  matchId: 'match-1',
  fixtureId: null,
  fixtureDate: null,
  kind: 'before',
  fireAt: 1_800_000_000_000,
  title: 'Title',
  body: 'Body',
};
const toRequest = (data) => ({ identifier: data.id, content: { data } });
const toResponse = (data) => ({ notification: { request: toRequest(data) } });

beforeEach(() => {
  jest.resetAllMocks();
  Platform.OS = 'android';
  mocks.requestPermissionsAsync.mockResolvedValue({ granted: true });
});

test('creating the gateway displays no prompt', () => {
  createPushGateway();
  expect(mocks.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('a notification is displayed while the app is in the foreground', async () => {
  createPushGateway();
  const [handler] = mocks.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('register creates the Android channel before the prompt', async () => {
  await createPushGateway().register();
  expect(mocks.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    mocks.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

test('register creates no channel on iOS', async () => {
  Platform.OS = 'ios';
  expect(await createPushGateway().register()).toEqual(expect.any(String));
  expect(mocks.setNotificationChannelAsync).not.toHaveBeenCalled();
});

test('register resolves with null when permission is denied', async () => {
  mocks.requestPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await createPushGateway().register()).toBeNull();
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('getPermission maps %j to %s', async (status, expected) => {
  mocks.getPermissionsAsync.mockResolvedValue(status);
  expect(await createPushGateway().getPermission()).toBe(expected);
});

test('schedule uses the job id, a date trigger and the channel that it created', async () => {
  await createPushGateway().schedule(job);
  const [channelId] = mocks.setNotificationChannelAsync.mock.lastCall;
  expect(mocks.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: job.id,
    content: { title: 'Title', body: 'Body', sound: true, data: job },
    trigger: { type: 'date', date: job.fireAt, channelId },
  });
});

test('cancel removes the notifications of that match only', async () => {
  const jobs = [job, { ...job, id: 'job-2' }, { ...job, id: 'job-3', matchId: 'match-2' }];
  mocks.getAllScheduledNotificationsAsync.mockResolvedValue(jobs.map(toRequest));
  await createPushGateway().cancel('match-1');
  expect(mocks.cancelScheduledNotificationAsync.mock.calls).toEqual([['job-1'], ['job-2']]);
});

test('listScheduledJobs omits a notification that holds no job', async () => {
  mocks.getAllScheduledNotificationsAsync.mockResolvedValue([job, { id: 'other' }].map(toRequest));
  expect(await createPushGateway().listScheduledJobs()).toEqual([job]);
});

test('listScheduledJobs restores null fields that the native layer omitted', async () => {
  const { fixtureId, fixtureDate, ...storedJob } = job;
  mocks.getAllScheduledNotificationsAsync.mockResolvedValue([toRequest(storedJob)]);
  expect(await createPushGateway().listScheduledJobs()).toEqual([job]);
});

test('subscribeToTaps reports and clears the tap that launched the app', () => {
  mocks.getLastNotificationResponse.mockReturnValue(toResponse(job));
  const listener = jest.fn();
  createPushGateway().subscribeToTaps(listener);
  expect(listener.mock.calls).toEqual([[job]]);
  expect(mocks.clearLastNotificationResponse).toHaveBeenCalled();
});

test('subscribeToTaps reports a tap while the app is running', () => {
  const listener = jest.fn();
  createPushGateway().subscribeToTaps(listener);
  const [handleResponse] = mocks.addNotificationResponseReceivedListener.mock.lastCall;
  handleResponse(toResponse(job));
  expect(listener.mock.calls).toEqual([[job]]);
});

test('openSettings opens the exact-alarm page by its intent', async () => {
  await createPushGateway().openSettings('exactAlarms');
  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
});

test('the website has no token and reports notifications as unsupported', async () => {
  const gateway = createWebPushGateway();
  expect([await gateway.register(), await gateway.getPermission()]).toEqual([null, 'unsupported']);
});
