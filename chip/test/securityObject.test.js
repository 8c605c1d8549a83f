import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { needsSharedData, sharedJson } from '../../test/support/sharedData.js';
import { verifySecurityObject } from '../index.js';
import { parseCertificate } from '../passive/certificate.js';
import { findIssuer } from '../passive/issuer.js';
import { bytes, hex, NOW, SEEDED, withFlippedBit } from './support.js';

const verify = (file, trustAnchors, now = NOW) => verifySecurityObject(file, { trustAnchors, now });
const listed = ({ hashes }) => Object.fromEntries([...hashes].map(([n, hash]) => [n, hex(hash)]));

describe('real security objects', needsSharedData, () => {
  const cases = sharedJson('chip/security-objects.json').sod.map((entry) => ({
    ...entry,
    file: bytes(entry.file),
    anchor: bytes(entry.expected.issuerCertificate),
  }));
  const anchors = cases.map(({ anchor }) => anchor);

  for (const { country, file, anchor, expected } of cases) {
    test(`${country}: ${expected.signature}, ${expected.signerKey}`, async () => {
      const result = await verify(file, [bytes('3000'), ...anchors]);
      assert.deepEqual([result.status, result.country], ['passed', country]);
      assert.deepEqual(listed(result), expected.hashes);

      const others = anchors.filter((other) => other !== anchor);
      assert.equal((await verify(file, others)).status, 'unsupported');
      for (const year of ['2000', '2050']) {
        assert.equal((await verify(file, [anchor], new Date(year))).reason, 'signer_not_valid');
      }

      const search = (part) => Buffer.from(file).indexOf(part);
      const inHash = search(bytes(expected.hashes[1]));
      const inSignature = file.length - 20;
      for (const place of [inHash, inSignature]) {
        assert.equal((await verify(withFlippedBit(file, place), [anchor])).status, 'failed');
      }
    });
  }

  test('no changed bit makes other hashes pass', () =>
    fc.assert(
      fc.asyncProperty(fc.constantFrom(...cases), fc.nat(), fc.nat(7), async (sod, place, bit) => {
        const changed = withFlippedBit(sod.file, place % sod.file.length, bit);
        const result = await verify(changed, [sod.anchor]);
        // Version numbers and other parts that no signature covers may change harmlessly.
        if (result.status === 'passed') assert.deepEqual(listed(result), sod.expected.hashes);
        else assert.match(result.status, /^(failed|unsupported)$/);
      }),
      SEEDED,
    ));
});

test('real signers that break the profile chain to their issuers', needsSharedData, () => {
  for (const { country, certificate, expected } of sharedJson('chip/document-signers.json').cases) {
    const signer = bytes(certificate);
    const find = (der) => findIssuer(parseCertificate(der), [bytes(expected.issuerCertificate)]);
    assert.equal(find(signer).issuer?.country, country);
    assert.equal(find(withFlippedBit(signer, signer.length - 1)).issuer, undefined);
  }
});

test('the BSI specimens are intact, from an unknown issuer', needsSharedData, async () => {
  for (const year of [2008, 2013]) {
    const { files, expected } = sharedJson(`chip/specimen-bsi-${year}.json`);
    const result = await verify(bytes(files.sod), []);
    assert.equal(result.reason, 'unknown_issuer');
    assert.deepEqual(listed(result), expected.hashes);
  }
});

test('arbitrary or endlessly nested bytes fail', async () => {
  assert.equal((await verify(bytes(`7780${'3080'.repeat(10000)}`), [])).status, 'failed');
  await fc.assert(
    fc.asyncProperty(fc.uint8Array(), async (data) => {
      assert.equal((await verify(Uint8Array.of(0x77, data.length, ...data), [])).status, 'failed');
    }),
    SEEDED,
  );
});
