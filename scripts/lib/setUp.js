import { join } from 'node:path';
import { buildStaleSteps } from '../build/index.js';
import { installIfStale } from './install.js';
import { withLock } from './lock.js';
import { ROOT } from './shell.js';

/**
 * Installs and builds whatever is missing or out of date. It runs before any package is there,
 * so it imports none. Two web exports at once would empty each other's NativeWind cache.
 */
export const setUp = (steps) =>
  withLock(join(ROOT, 'build/set-up.lock'), () => {
    installIfStale();
    return buildStaleSteps(steps);
  });
