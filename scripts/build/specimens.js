import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  anchorsOf,
  createAuthority,
  demoSpecimens,
  loadAuthority,
  SPECIMENS_DIRECTORY,
} from '../../demo/specimens/index.js';

/** Writes the test authority, unless there is one, then its anchors and the demo's passports. */
export default async function buildSpecimens({ directory = SPECIMENS_DIRECTORY } = {}) {
  const write = (name, value, options) =>
    writeFile(join(directory, name), JSON.stringify(value), options);
  await mkdir(directory, { recursive: true });
  if (!existsSync(join(directory, 'authority.json'))) {
    await write('authority.json', await createAuthority(), { mode: 0o600 });
  }
  const authority = await loadAuthority(directory);
  await write('anchors.json', anchorsOf(authority));
  await write('documents.json', demoSpecimens(authority));
}
