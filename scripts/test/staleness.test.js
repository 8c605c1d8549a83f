import assert from 'node:assert/strict';
import { mkdirSync, utimesSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { temporaryFolder } from '../../test/support/temporaryFolder.js';
import { contentHash } from '../lib/contentHash.js';
import { isInstalled } from '../lib/install.js';
import { withLock } from '../lib/lock.js';

function write(root, path, content) {
  mkdirSync(dirname(join(root, path)), { recursive: true });
  writeFileSync(join(root, path), content);
}

test('packages are installed again only when they differ from the lockfile', () => {
  const root = temporaryFolder();
  const record = (file, packages) => write(root, file, JSON.stringify({ packages }));
  const install = (packages) => record('node_modules/.package-lock.json', packages);
  record('package-lock.json', {
    '': { version: '0.1.0' },
    'node_modules/a': { version: '1.0.0' },
    'node_modules/a-win32': { version: '1.0.0', optional: true },
  });
  assert.equal(isInstalled(root), false);
  install({});
  assert.equal(isInstalled(root), false);
  install({ 'node_modules/a': { version: '0.9.0' } });
  assert.equal(isInstalled(root), false);
  install({ 'node_modules/a': { version: '1.0.0' } });
  assert.equal(isInstalled(root), true);
});

test('a build is out of date when an input changes, not when a test or a date does', () => {
  const root = temporaryFolder();
  const hash = () => contentHash(root, { inputs: ['app', 'absent'], except: ['app/ios'] });
  write(root, 'app/src/a.js', 'one');
  const first = hash();

  utimesSync(join(root, 'app/src/a.js'), 0, 0);
  write(root, 'app/test/a.test.js', 'test');
  write(root, 'app/ios/Podfile', 'generated');
  assert.equal(hash(), first);

  write(root, 'app/src/a.js', 'two');
  const second = hash();
  write(root, 'app/src/b.js', '');
  assert.equal(new Set([first, second, hash()]).size, 3);
});

test('set-ups take turns, and the lock of one that was killed is taken over', async () => {
  const lock = join(temporaryFolder(), 'lock');
  const NO_SUCH_PROCESS = 2 ** 30;
  writeFileSync(lock, String(NO_SUCH_PROCESS));
  const events = [];
  const work = async () => {
    events.push('start');
    await sleep(50);
    events.push('end');
  };
  await Promise.all([withLock(lock, work), withLock(lock, work)]);
  assert.deepEqual(events, ['start', 'end', 'start', 'end']);
});
