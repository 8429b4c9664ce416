import * as z from 'zod';

import { REMINDER_KINDS } from '@/domain/reminders';

/** The part of a reminder job that the device stores, with the text that it displays. */
export const pushJobSchema = z.object({
  id: z.string(),
  matchId: z.string(),
  fixtureId: z.string().nullable().default(null),
  fixtureDate: z.string().nullable().default(null),
  kind: z.enum(REMINDER_KINDS),
  fireAt: z.number(),
  title: z.string(),
  body: z.string(),
});

export type PushJob = z.infer<typeof pushJobSchema>;

/** `undetermined` means that `register` can still display the system prompt. */
export type PushPermission = 'granted' | 'undetermined' | 'denied' | 'unsupported';

export interface PushGateway {
  /** Asks for permission if necessary. Resolves with a token, or with null when it is denied. */
  register(): Promise<string | null>;
  /** Replaces a scheduled job that has the same id. */
  schedule(job: PushJob): Promise<void>;
  /** Cancels every scheduled job of the match. */
  cancel(matchId: string): Promise<void>;
  /** Never displays a prompt. */
  getPermission(): Promise<PushPermission>;
  listScheduledJobs(): Promise<PushJob[]>;
  /** Also reports the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (job: PushJob) => void): () => void;
  /** Opens a page of the system settings. `exactAlarms` exists from Android 12. */
  openSettings(page: 'notifications' | 'exactAlarms'): Promise<void>;
}
