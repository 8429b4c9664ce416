import { NOW } from '../factories';

/** Resolves after every promise callback that is already runnable. */
export function flushMicrotasks() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** A clock whose timeouts run only in `advance`, in time order. */
export function createVirtualClock() {
  let timeouts = [];

  const clock = {
    now: NOW,
    scheduleTimeout(callback, delayMs) {
      const timeout = { callback, dueAt: clock.now + delayMs };
      const laterIndex = timeouts.findIndex(({ dueAt }) => dueAt > timeout.dueAt);
      timeouts.splice(laterIndex === -1 ? timeouts.length : laterIndex, 0, timeout);
      return () => {
        timeouts = timeouts.filter((other) => other !== timeout);
      };
    },
    delay: (delayMs) => new Promise((resolve) => clock.scheduleTimeout(resolve, delayMs)),
    async advance(durationMs) {
      const endAt = clock.now + durationMs;
      await flushMicrotasks();
      while (timeouts[0]?.dueAt <= endAt) {
        const { callback, dueAt } = timeouts.shift();
        clock.now = dueAt;
        callback();
        await flushMicrotasks();
      }
      clock.now = endAt;
    },
  };
  return clock;
}
