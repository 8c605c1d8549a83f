import { setTimeout as sleep } from 'node:timers/promises';

// Generous, because it only bounds a failure: a passing test never waits this long.
export const PATIENCE_MS = 30_000;

/** Repeats `check` until it stops throwing, for what happens with nothing to see on screen. */
export async function eventually(check) {
  const deadline = Date.now() + PATIENCE_MS;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(50);
    }
  }
}
