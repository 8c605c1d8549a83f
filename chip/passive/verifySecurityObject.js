import { digestFor } from '../crypto/hashes.js';
import { parseAlgorithm } from '../crypto/signature.js';
import { ensure } from '../errors.js';
import { decodeTlv, unsignedOf } from '../tlv.js';
import { FILE_MAX_LENGTH } from '../transport/files.js';
import { findIssuer } from './issuer.js';
import { openSignedData } from './signedData.js';
import { verdict } from './verdicts.js';

export const SOD_TAG = 0x77;
export const SECURITY_OBJECT = '2.23.136.1.1.1';
// Older passports use ICAO's earlier identifier, and China's label the content as plain data.
const CONTENT_TYPES = [SECURITY_OBJECT, '1.3.27.1.1.1', '1.2.840.113549.1.7.1'];

function parseHashes(content) {
  const [, algorithm, list] = decodeTlv(content).children;
  const entries = list.children.map(({ children: [number, hash] }) => [
    Number(unsignedOf(number)),
    hash.value,
  ]);
  return { hash: digestFor(parseAlgorithm(algorithm).oid).hash, hashes: new Map(entries) };
}

function verify(bytes, trustAnchors, now) {
  ensure(bytes.length <= FILE_MAX_LENGTH);
  const file = decodeTlv(bytes);
  ensure(file.tag === SOD_TAG);
  const { contentType, content, signer, intact } = openSignedData(file.children[0]);
  ensure(CONTENT_TYPES.includes(contentType));
  if (!intact) return verdict('bad_signature');

  const listed = parseHashes(content);
  const { issuer, forged } = findIssuer(signer, trustAnchors);
  if (forged) return verdict('bad_signature');
  if (!issuer) return verdict('unknown_issuer', listed);
  if (!(signer.notBefore <= now && now <= signer.notAfter)) return verdict('signer_not_valid');
  return verdict('verified', { ...listed, country: issuer.country });
}

/**
 * Checks EF.SOD alone: its signature, and that one of `trustAnchors` (DER certificates) issued a
 * signer that is valid at `now`. Gives `{status, reason}` and, when the signature holds, `hash`
 * and the `hashes` by data group; when passed, also the issuer's two-letter `country`.
 */
export async function verifySecurityObject(bytes, { trustAnchors, now = new Date() }) {
  try {
    return verify(bytes, trustAnchors, now);
  } catch (error) {
    return verdict(error.code === 'algorithm_unsupported' ? 'unknown_algorithm' : 'malformed');
  }
}
