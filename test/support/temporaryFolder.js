import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const parent = mkdtempSync(join(tmpdir(), 'idv-test-'));
process.once('exit', () => rmSync(parent, { recursive: true, force: true, maxRetries: 3 }));

/** A new empty folder, which goes when this process ends. */
export const temporaryFolder = () => mkdtempSync(join(parent, 'folder-'));
