import { createChip, specimenContents } from '../../demo/chip/index.js';
import { anchorsOf, createAuthority } from '../../demo/specimens/index.js';
import { checkDocument, readChip } from '../index.js';

export const NOW = new Date('2026-06-01T12:00:00Z');
export const SEEDED = { seed: 9303, numRuns: 300 };

export const bytes = (hex) => new Uint8Array(Buffer.from(hex, 'hex'));
export const hex = (data) => Buffer.from(data).toString('hex').toUpperCase();
export const withFlippedBit = (data, index, bit = 0) => data.with(index, data[index] ^ (1 << bit));

export async function testAuthority() {
  const authority = await createAuthority();
  const trustAnchors = anchorsOf(authority).map((anchor) => Buffer.from(anchor, 'base64'));

  /** Reads and checks a specimen on the simulated chip, with some of its files replaced. */
  async function enrol(specimen, { files: replaced, ...options } = {}) {
    const { key, files } = specimenContents(specimen);
    const reading = await readChip(createChip({ key, files: { ...files, ...replaced } }), key);
    return checkDocument(reading, { trustAnchors, now: NOW, ...options });
  }
  return { authority, trustAnchors, enrol };
}
