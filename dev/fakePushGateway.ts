import type { PushGateway, PushJob, PushPermission } from '@/services/pushGateway';

export interface FakePushGateway extends PushGateway {
  permission: PushPermission;
  /** What the user answers to the permission prompt. */
  promptAnswer: 'granted' | 'denied';
  readonly calls: { method: string; argument?: PushJob | string }[];
  readonly scheduledJobs: Map<string, PushJob>;
  /** Delivers and returns the scheduled jobs that are due at `now`. */
  fireDueJobs(now?: number): PushJob[];
  /** Delivers one scheduled job, by default the earliest, whatever its time. */
  fireJob(jobId?: string): PushJob;
  /** Taps a notification. Without a subscriber, the tap counts as the one that launches the app. */
  tapJob(job: PushJob): void;
}

export function createFakePushGateway(
  permission: PushPermission = 'undetermined',
): FakePushGateway {
  const calls: FakePushGateway['calls'] = [];
  const scheduledJobs = new Map<string, PushJob>();
  let tapListener: ((job: PushJob) => void) | null = null;
  let launchJob: PushJob | null = null;

  const listJobs = () =>
    [...scheduledJobs.values()].sort((first, second) => first.fireAt - second.fireAt);

  const gateway: FakePushGateway = {
    permission,
    promptAnswer: 'granted',
    calls,
    scheduledJobs,

    async register() {
      calls.push({ method: 'register' });
      if (gateway.permission === 'undetermined') gateway.permission = gateway.promptAnswer;
      return gateway.permission === 'granted' ? 'fake-token' : null;
    },
    async schedule(job) {
      calls.push({ method: 'schedule', argument: job });
      scheduledJobs.set(job.id, job);
    },
    async cancel(matchId) {
      calls.push({ method: 'cancel', argument: matchId });
      for (const job of listJobs()) if (job.matchId === matchId) scheduledJobs.delete(job.id);
    },
    getPermission: async () => gateway.permission,
    listScheduledJobs: async () => listJobs(),
    subscribeToTaps(listener) {
      tapListener = listener;
      if (launchJob) listener(launchJob);
      launchJob = null;
      return () => void (tapListener = null);
    },
    async openSettings(page) {
      calls.push({ method: 'openSettings', argument: page });
    },

    fireDueJobs: (now = Date.now()) =>
      listJobs()
        .filter((job) => job.fireAt <= now)
        .map((job) => gateway.fireJob(job.id)),
    fireJob(jobId) {
      const job = jobId === undefined ? listJobs()[0] : scheduledJobs.get(jobId);
      if (!job) throw new Error(`No scheduled job matches jobId ${jobId}.`);
      scheduledJobs.delete(job.id);
      return job;
    },
    tapJob(job) {
      if (tapListener) tapListener(job);
      else launchJob = job;
    },
  };
  return gateway;
}
