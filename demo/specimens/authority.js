import { createHash, createPublicKey, generateKeyPair, sign } from 'node:crypto';
import { promisify } from 'node:util';
import { DIGESTS } from '../../chip/crypto/hashes.js';
import { CMS } from '../../chip/passive/signedData.js';
import { SECURITY_OBJECT, SOD_TAG } from '../../chip/passive/verifySecurityObject.js';
import { encodeOid as oid, encodeTlv, TAG } from '../../chip/tlv.js';

/** Utopia issues our specimens, and Germany the BSI's. Each needs an anchor of its own. */
const COUNTRIES = ['UT', 'DE'];
const SIGNER_SERIAL = 2;

const sequence = (...parts) => encodeTlv(TAG.sequence, ...parts);
const set = (...parts) => encodeTlv(TAG.set, ...parts);
const octets = (bytes) => encodeTlv(TAG.octetString, bytes);
const integer = (value) => encodeTlv(TAG.integer, Uint8Array.of(value));
const text = (tag, value) => encodeTlv(tag, Buffer.from(value));
const hash = (name, bytes) => createHash(name).update(bytes).digest();
const spkiOf = (key) => createPublicKey(key).export({ type: 'spki', format: 'der' });
const keyIdOf = (key) => hash('sha1', spkiOf(key));

const TRUE = encodeTlv(0x01, Uint8Array.of(0xff));
const SHA256 = sequence(oid(DIGESTS.sha256.oid));
const RSA_SHA256 = sequence(oid(DIGESTS.sha256.rsa), encodeTlv(TAG.null));
// Fixed and wide, so that specimens also verify under a moved clock.
const VALIDITY = sequence(text(0x17, '200101000000Z'), text(0x18, '20991231235959Z'));

const name = (country, commonName) =>
  sequence(
    set(sequence(oid('2.5.4.6'), text(0x13, country))),
    set(sequence(oid('2.5.4.3'), text(0x0c, commonName))),
  );
const rootName = (country) => name(country, 'ID Wallet test authority');
const keyUsage = (...bits) =>
  sequence(oid('2.5.29.15'), TRUE, octets(encodeTlv(TAG.bitString, Uint8Array.from(bits))));

function certificate({ rootKey, country, serial, subject, key, extensions }) {
  const keyIds = [
    sequence(oid('2.5.29.14'), octets(octets(keyIdOf(key)))),
    sequence(oid('2.5.29.35'), octets(sequence(encodeTlv(0x80, keyIdOf(rootKey))))),
  ];
  const body = sequence(
    encodeTlv(0xa0, integer(2)),
    integer(serial),
    RSA_SHA256,
    rootName(country),
    VALIDITY,
    subject,
    spkiOf(key),
    encodeTlv(0xa3, sequence(...keyIds, ...extensions)),
  );
  const signature = encodeTlv(TAG.bitString, Uint8Array.of(0), sign('sha256', body, rootKey));
  return Buffer.from(sequence(body, RSA_SHA256, signature)).toString('base64');
}

async function newKey() {
  const { privateKey } = await promisify(generateKeyPair)('rsa', { modulusLength: 2048 });
  return privateKey.export({ type: 'pkcs8', format: 'pem' });
}

async function createIssuer(country) {
  const [rootKey, signerKey] = await Promise.all([newKey(), newKey()]);
  const issue = (details) => certificate({ rootKey, country, ...details });
  const isAuthority = sequence(oid('2.5.29.19'), TRUE, octets(sequence(TRUE, integer(0))));
  return {
    anchor: issue({
      serial: 1,
      subject: rootName(country),
      key: rootKey,
      extensions: [isAuthority, keyUsage(1, 0x06)],
    }),
    signer: issue({
      serial: SIGNER_SERIAL,
      subject: name(country, 'ID Wallet test document signer'),
      key: signerKey,
      extensions: [keyUsage(7, 0x80)],
    }),
    signerKey,
  };
}

/** A new test authority as plain JSON: by country, an anchor, a signer and the signer's key. */
export const createAuthority = async () =>
  Object.fromEntries(
    await Promise.all(COUNTRIES.map(async (country) => [country, await createIssuer(country)])),
  );

/** The authority's trust anchors as base64 DER. */
export const anchorsOf = (authority) => Object.values(authority).map(({ anchor }) => anchor);

/** EF.SOD over `groups` (`{dg1, dg2, ...}`), by the authority's signer for `country`. */
export function signSecurityObject(authority, country, groups) {
  if (!authority[country]) throw new Error(`The test authority signs for ${COUNTRIES} only.`);
  const { signer, signerKey } = authority[country];
  const hashes = Object.entries(groups).map(([group, bytes]) =>
    sequence(integer(Number(group.slice(2))), octets(hash('sha256', bytes))),
  );
  const content = sequence(integer(0), SHA256, sequence(...hashes));
  const attributes = [
    sequence(oid(CMS.contentType), set(oid(SECURITY_OBJECT))),
    sequence(oid(CMS.messageDigest), set(octets(hash('sha256', content)))),
  ];
  const signerInfo = sequence(
    integer(1),
    sequence(rootName(country), integer(SIGNER_SERIAL)),
    SHA256,
    encodeTlv(0xa0, ...attributes),
    RSA_SHA256,
    octets(sign('sha256', set(...attributes), signerKey)),
  );
  const signedData = sequence(
    integer(3),
    set(SHA256),
    sequence(oid(SECURITY_OBJECT), encodeTlv(0xa0, octets(content))),
    encodeTlv(0xa0, Buffer.from(signer, 'base64')),
    set(signerInfo),
  );
  return encodeTlv(SOD_TAG, sequence(oid(CMS.signedData), encodeTlv(0xa0, signedData)));
}
