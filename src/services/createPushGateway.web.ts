import type { PushGateway } from './pushGateway';

/** A browser cannot schedule a notification, so the website displays reminders as a banner. */
export function createPushGateway(): PushGateway {
  return {
    register: async () => null,
    schedule: async () => undefined,
    cancel: async () => undefined,
    getPermission: async () => 'unsupported',
    listScheduledJobs: async () => [],
    subscribeToTaps: () => () => undefined,
    openSettings: async () => undefined,
  };
}
