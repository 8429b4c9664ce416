import { create } from 'zustand';

import type { PushGateway, PushJob, PushPermission } from '@/services/pushGateway';
import type { Services } from '@/services/services';

import type { DatabaseState } from './databaseState';
import type { LocalDatabase } from './localDatabase';
import { listReminderJobs, toPushJob } from './reminders';

/** iOS keeps only the 64 earliest pending notifications. */
export const MAX_SCHEDULED_JOB_COUNT = 64;
/** How many games of a fixture are reminded of when the app is not opened again. */
export const SCHEDULED_WEEK_COUNT = 8;
/** Lets the screen show a save before the reconciliation starts, and merges bursts of changes. */
export const RECONCILE_DELAY_MS = 50;

interface PushStatus {
  /** Null until the gateway has answered. */
  permission: PushPermission | null;
  /** True when the last reconciliation failed, so that notifications may be missing. */
  hasFailed: boolean;
}

type SchedulerServices = Pick<Services, 'pushGateway' | 'foreground' | 'getNow'>;

export const usePushStatus = create<PushStatus>(() => ({ permission: null, hasFailed: false }));

/** Shared by all schedulers, so that the previous account's last pass precedes the next one's. */
const passQueues = new WeakMap<PushGateway, Promise<void>>();

/** Displays the system prompt if it is still available. Resolves with true when granted. */
export async function requestPushPermission(gateway: PushGateway): Promise<boolean> {
  const token = await gateway.register();
  usePushStatus.setState({ permission: await gateway.getPermission() });
  return token !== null;
}

function isSameJob(first: PushJob, second: PushJob): boolean {
  return first.id === second.id && first.title === second.title && first.body === second.body;
}

/** Cancels and schedules only what differs; with `isForced`, schedules every job again. */
async function applyJobs(gateway: PushGateway, jobs: PushJob[], now: number, isForced: boolean) {
  const futureJobs = jobs.filter((job) => job.fireAt > now).slice(0, MAX_SCHEDULED_JOB_COUNT);
  // Android can deliver an inexact alarm late, so a due job that is still valid stays scheduled.
  const validJobs = [...jobs.filter((job) => job.fireAt <= now), ...futureJobs];
  const scheduledJobs = await gateway.listScheduledJobs();
  const staleMatchIds = new Set(
    scheduledJobs
      .filter((scheduled) => !validJobs.some((job) => isSameJob(job, scheduled)))
      .map((scheduled) => scheduled.matchId),
  );
  for (const matchId of staleMatchIds) await gateway.cancel(matchId);

  const isScheduled = (job: PushJob) =>
    !staleMatchIds.has(job.matchId) && scheduledJobs.some(({ id }) => id === job.id);
  for (const job of futureJobs) {
    if (isForced || !isScheduled(job)) await gateway.schedule(job);
  }
}

function haveRemindersChanged(state: DatabaseState, previous: DatabaseState): boolean {
  return (['fixtures', 'matches', 'squads'] as const).some(
    (name) => state[name] !== previous[name],
  );
}

/**
 * Keeps the device's notifications equal to the jobs of `database`, which cancels those of any
 * other account. Returns the stop function.
 */
export function startReminderScheduler(
  { pushGateway, foreground, getNow }: SchedulerServices,
  database: LocalDatabase,
): () => void {
  const startedAt = getNow();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let hasPrompted = false;
  // Android drops alarms on a force stop or a change of the exact-alarm permission, while the
  // gateway still lists them. A launch and a return to the foreground therefore schedule all again.
  let isForced = true;

  async function reconcile(): Promise<void> {
    const state = database.getState();
    const now = getNow();
    const jobs = listReminderJobs(state, now, SCHEDULED_WEEK_COUNT);
    const permission = await pushGateway.getPermission();
    usePushStatus.setState({ permission });

    const isReminderNew = jobs.some((job) => job.fireAt > now && job.updatedAt >= startedAt);
    if (permission === 'undetermined' && isReminderNew && !hasPrompted) {
      hasPrompted = true;
      // A grant changes `usePushStatus`, which requests the pass that schedules the jobs.
      await requestPushPermission(pushGateway);
    }

    const permittedJobs = permission === 'granted' ? jobs : [];
    const pushJobs = permittedJobs.map((job) => toPushJob(job, state.squads, job.fireAt));
    const wasForced = isForced;
    isForced = false;
    await applyJobs(pushGateway, pushJobs, now, wasForced);
  }

  function enqueuePass(): void {
    timer = undefined;
    const pass = (passQueues.get(pushGateway) ?? Promise.resolve()).then(reconcile).then(
      () => usePushStatus.setState({ hasFailed: false }),
      () => usePushStatus.setState({ hasFailed: true }),
    );
    passQueues.set(pushGateway, pass);
  }

  function requestPass(): void {
    timer ??= setTimeout(enqueuePass, RECONCILE_DELAY_MS);
  }

  requestPass();
  const unsubscribeFunctions = [
    database.store.subscribe((state, previous) => {
      if (haveRemindersChanged(state, previous)) requestPass();
    }),
    usePushStatus.subscribe(({ permission }, previous) => {
      if (permission === 'granted' && previous.permission === 'undetermined') requestPass();
    }),
    foreground.subscribe(() => {
      isForced = true;
      requestPass();
    }),
  ];
  return () => {
    clearTimeout(timer);
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
