/** Runs `callback` after `delayMs`. Returns the function that cancels it. */
export type ScheduleTimeout = (callback: () => void, delayMs: number) => () => void;

/** The interval between attempts while the server is unreachable. */
export const RECONNECT_INTERVAL_MS = 10_000;

export const scheduleSystemTimeout: ScheduleTimeout = (callback, delayMs) => {
  const timeoutId = setTimeout(callback, delayMs);
  return () => clearTimeout(timeoutId);
};
