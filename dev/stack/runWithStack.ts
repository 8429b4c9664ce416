import { CommandError } from '../../scripts/commands';
import { createBundles } from './bundles';
import { getLogPath, startEmulators } from './emulators';
import { startInbox, type StoredMessage } from './inbox';
import type { StackSettings } from './settings';

interface StackOptions {
  /** Rebuilds the functions and the public page when a source file changes. */
  watch?: boolean;
  onMessage?: (message: StoredMessage) => void;
  /** Receives the log line of each email verification or password reset link. */
  onAuthLink?: (logLine: string) => void;
}

/**
 * Starts a stack, runs `task`, and stops the stack however `task` ends. `task` must end when its
 * signal aborts, which happens on Ctrl-C and when the emulators exit.
 */
export async function runWithStack(
  settings: StackSettings,
  options: StackOptions,
  task: (signal: AbortSignal) => Promise<void>,
): Promise<void> {
  console.log('Starting the Firebase emulators…');

  const controller = new AbortController();
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signalName, () => {
      if (!controller.signal.aborted) console.log('\nStopping…');
      controller.abort(new CommandError('Interrupted.'));
    });
  }

  const cleanUpSteps: (() => Promise<void>)[] = [];
  try {
    const bundles = await createBundles(settings);
    cleanUpSteps.push(...bundles.map((bundle) => bundle.dispose));
    await Promise.all(bundles.map((bundle) => bundle.rebuild()));
    if (options.watch) await Promise.all(bundles.map((bundle) => bundle.watch()));
    cleanUpSteps.push(await startInbox(settings, options.onMessage));

    controller.signal.throwIfAborted();
    const emulators = await startEmulators(settings, options.onAuthLink);
    cleanUpSteps.push(emulators.stop);
    void emulators.exited.then(() =>
      controller.abort(new CommandError(`The emulators stopped. See ${getLogPath(settings)}.`)),
    );

    controller.signal.throwIfAborted();
    await task(controller.signal);
  } catch (error) {
    throw controller.signal.aborted ? controller.signal.reason : error;
  } finally {
    for (const cleanUp of cleanUpSteps.reverse()) await cleanUp();
  }
}
