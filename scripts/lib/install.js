import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, runNpm, say } from './shell.js';

const packagesIn = (file) => JSON.parse(readFileSync(file, 'utf8')).packages;

/** True when npm's record of what it installed agrees with the lockfile. */
export function isInstalled(root) {
  const record = join(root, 'node_modules/.package-lock.json');
  if (!existsSync(record)) return false;
  const installed = packagesIn(record);
  return Object.entries(packagesIn(join(root, 'package-lock.json')))
    .filter(([path]) => path.includes('node_modules/'))
    .every(([path, wanted]) =>
      // An optional package that is absent is one for another platform.
      installed[path] ? installed[path].version === wanted.version : wanted.optional,
    );
}

export function installIfStale() {
  if (isInstalled(ROOT)) return;
  say('Installing packages. better-sqlite3 may compile for a few minutes without any output.');
  runNpm(['ci', '--include=dev', '--no-audit', '--no-fund']);
}
