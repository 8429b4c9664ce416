import { spawnSync } from 'node:child_process';

/** The headless shell comes first because it needs about half the CPU time of the full browser. */
const EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser'];

/** Returns CHROMIUM_PATH, or the path of the first of `EXECUTABLE_NAMES` that is on PATH. */
export function findChromium() {
  const [executablePath] = spawnSync('which', EXECUTABLE_NAMES).stdout.toString().split('\n');
  const chromiumPath = process.env.CHROMIUM_PATH ?? executablePath;
  if (!chromiumPath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return chromiumPath;
}
