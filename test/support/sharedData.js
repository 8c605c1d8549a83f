import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const DATA = new URL('../../../shared/data/', import.meta.url);
const present = existsSync(DATA);
if (!present && process.env.CI) throw new Error('CI needs the outside test data in ../shared/data');

/** Test options that skip a test when the outside data is not beside the checkout. */
export const needsSharedData = { skip: !present && '../shared/data is absent' };

export const sharedPath = (name) => fileURLToPath(new URL(name, DATA));
export const sharedJson = (name) => JSON.parse(readFileSync(sharedPath(name), 'utf8'));
