import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createChip } from '../../demo/chip/index.js';
import { needsSharedData, sharedJson } from '../../test/support/sharedData.js';
import { mrzInformation, openWithBac } from '../access/bac.js';
import { READ_STEPS, readChip } from '../index.js';
import { encodeTlv } from '../tlv.js';
import { plainChannel } from '../transport/apdu.js';
import { FILE_ID, readFile } from '../transport/files.js';
import { bytes, hex, SEEDED, withFlippedBit } from './support.js';

const key = { documentNumber: 'L898902C3', dateOfBirth: '740812', dateOfExpiry: '340415' };
const file = (tag, length) => encodeTlv(tag, new Uint8Array(length).fill(length));
const files = { sod: file(0x77, 700), dg1: file(0x61, 91), dg2: file(0x75, 200) };

function fixedRandom(values) {
  const left = Object.values(values);
  return () => bytes(left.shift());
}

/** A chip whose reply to exchange number `at` goes through `change`. */
function faultyChip(at, change) {
  const chip = createChip({ key, files });
  let count = 0;
  return async (command) => (count++ === at ? change(await chip(command)) : chip(command));
}
const EXCHANGES = 15;

test("the reader sends exactly the commands of ICAO's example", needsSharedData, async () => {
  const example = sharedJson('chip/bac.json');
  const sent = [];
  const replay = (command) => bytes(example.transcript[sent.push(hex(command)) - 1].response);
  const random = fixedRandom(example.terminal);
  const secure = await openWithBac(plainChannel(replay), example.password, random);
  assert.equal(hex(await readFile(secure, FILE_ID.com)), example.expected.efCom);
  assert.deepEqual(
    sent,
    example.transcript.map(({ command }) => command),
  );
  const long = example.longDocumentNumber;
  assert.equal(mrzInformation(long.password), long.mrzInformation);
});

test(
  "the simulated chip gives exactly the replies of ICAO's example",
  needsSharedData,
  async () => {
    const example = sharedJson('chip/bac.json');
    const chip = createChip({
      key: example.password,
      files: { com: bytes(example.expected.efCom) },
      randomBytes: fixedRandom(example.chip),
    });
    for (const { command, response } of example.transcript) {
      assert.equal(hex(await chip(bytes(command))), response);
    }
  },
);

test('files arrive whole, with progress for each step in turn', async () => {
  const steps = new Set();
  const onProgress = ({ step }) => steps.add(step);
  assert.deepEqual(await readChip(createChip({ key, files }), key, { onProgress }), { files });
  assert.deepEqual([...steps], READ_STEPS);
});

test('a wrong number, birth date or expiry is refused', async () => {
  const mistakes = [
    { documentNumber: 'L898902C4' },
    { dateOfBirth: '740813' },
    { dateOfExpiry: '340416' },
  ];
  for (const mistake of mistakes) {
    const read = readChip(createChip({ key, files }), { ...key, ...mistake });
    await assert.rejects(read, { code: 'wrong_key' });
  }
});

test('the simulated chip keeps its files from a reader without the key', async () => {
  const send = plainChannel(createChip({ key, files }));
  await assert.rejects(readFile(send, FILE_ID.dg1), { code: 'chip_unsupported' });
});

test('a chip that offers only PACE is not called a typing mistake', async () => {
  const chip = faultyChip(2, () => bytes('6A88'));
  await assert.rejects(readChip(chip, key), { code: 'chip_unsupported' });
});

test('a read that is cut at any exchange is reported as interrupted', async () => {
  const cutAt = (at) => faultyChip(at, () => Promise.reject(new Error('Tag was lost')));
  for (let at = 0; at < EXCHANGES; at += 1) {
    await assert.rejects(readChip(cutAt(at), key), { code: 'read_interrupted' });
  }
  await readChip(cutAt(EXCHANGES), key);
});

test('a file that claims to be too large, or ends early, stops the read', async () => {
  for (const sod of ['7782FFFF00', '7784FFFFFFFF', '7782010000']) {
    const chip = createChip({ key, files: { ...files, sod: bytes(sod) } });
    await assert.rejects(readChip(chip, key), { code: 'chip_unsupported' });
  }
});

test('a changed bit in any reply ends the read with a coded error', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(EXCHANGES - 2), fc.nat(), fc.nat(7), async (at, place, bit) => {
      const flip = (reply) => withFlippedBit(reply, place % (reply.length - 2), bit);
      await assert.rejects(readChip(faultyChip(at + 1, flip), key), { name: 'CodedError' });
    }),
    SEEDED,
  ));
