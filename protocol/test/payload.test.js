import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { needsSharedData, sharedJson, sharedPath } from '../../test/support/sharedData.js';
import { canonicalJson, decodePayload, encodePayload, FIELD_NAMES } from '../index.js';

const seeded = { seed: 8785, numRuns: 500 };
const notCanonical = { code: 'payload_not_canonical' };
const payloads = fc.record({
  requestId: fc.string(),
  nonce: fc.string(),
  deviceKeyId: fc.string(),
  signedAt: fc.constant('2027-01-06T10:00:00.000Z'),
  fields: fc.uniqueArray(
    fc.record({
      name: fc.constantFrom(...FIELD_NAMES),
      value: fc.oneof(fc.boolean(), fc.string({ unit: 'grapheme' })),
    }),
    { selector: ({ name }) => name },
  ),
});

test('canonical JSON matches the RFC 8785 test data', needsSharedData, () => {
  const names = readdirSync(sharedPath('jcs/input'));
  assert.ok(names.length > 0);
  for (const name of names) {
    const actual = Buffer.from(canonicalJson(sharedJson(`jcs/input/${name}`)));
    assert.deepEqual(actual, readFileSync(sharedPath(`jcs/output/${name}`)), name);
  }
});

test('a payload decodes to its fields, sorted by name, whatever order they came in', () => {
  const roundTrip = (payload) => {
    const text = encodePayload(payload);
    assert.equal(encodePayload({ ...payload, fields: payload.fields.toReversed() }), text);
    const expected = payload.fields.map(({ name, value }) => `${name} ${value}`).sort();
    assert.deepEqual(
      decodePayload(text).fields.map(({ name, value }) => `${name} ${value}`),
      expected,
    );
  };
  fc.assert(fc.property(payloads, roundTrip), seeded);
});

test('any other spelling or shape is refused', () => {
  const twice = [
    { name: 'sex', value: 'F' },
    { name: 'sex', value: 'F' },
  ];
  const refuses = (payload) => {
    for (const text of [
      ` ${encodePayload(payload)}`,
      canonicalJson({ ...JSON.parse(encodePayload(payload)), extra: 1 }),
      encodePayload({ ...payload, signedAt: 'yesterday' }),
      encodePayload({ ...payload, nonce: undefined }),
      encodePayload({ ...payload, fields: twice }),
      encodePayload({ ...payload, fields: [{ name: 'name', value: {} }] }),
    ]) {
      assert.throws(() => decodePayload(text), notCanonical);
    }
  };
  fc.assert(fc.property(payloads, refuses), seeded);
  fc.assert(
    fc.property(fc.json(), (text) => assert.throws(() => decodePayload(text), notCanonical)),
    seeded,
  );
});
