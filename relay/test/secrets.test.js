import assert from 'node:assert/strict';
import { existsSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { temporaryFolder } from '../../test/support/temporaryFolder.js';
import { openStorage } from '../index.js';

test('a database whose secrets are lost gets no new ones', async () => {
  const dataDir = temporaryFolder();
  const secrets = join(dataDir, 'secrets.json');
  await (await openStorage({ dataDir })).close();
  rmSync(secrets);
  await assert.rejects(openStorage({ dataDir }), { code: 'invalid_secrets' });
  assert.equal(existsSync(secrets), false);
});
