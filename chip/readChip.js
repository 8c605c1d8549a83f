import { randomBytes as systemRandomBytes } from '@noble/hashes/utils.js';
import { openWithBac } from './access/bac.js';
import { plainChannel } from './transport/apdu.js';
import { FILE_ID, readFile, selectApplication, TRAVEL_APPLICATION } from './transport/files.js';

const FILES = ['sod', 'dg1', 'dg2'];
export const READ_STEPS = Object.freeze(['access', ...FILES]);

/**
 * Opens the chip behind `transceive(bytes) -> bytes` with `key` and returns `{files}`, exactly as
 * read. Nothing in them is trusted until `checkDocument`, which needs no chip.
 * `onProgress` gets `{step, fraction}` for each of READ_STEPS in turn.
 */
export async function readChip(transceive, key, options = {}) {
  const { onProgress = () => {}, randomBytes = systemRandomBytes } = options;
  const plain = plainChannel(transceive);

  onProgress({ step: 'access', fraction: 0 });
  await selectApplication(plain, TRAVEL_APPLICATION);
  const secure = await openWithBac(plain, key, randomBytes);

  const files = {};
  for (const step of FILES) {
    onProgress({ step, fraction: 0 });
    const report = (fraction) => onProgress({ step, fraction });
    files[step] = await readFile(secure, FILE_ID[step], report);
  }
  return { files };
}
