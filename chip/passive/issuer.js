import { equalBytes } from '@noble/curves/utils.js';
import { verifySignature } from '../crypto/signature.js';
import { parseCertificate } from './certificate.js';

// One unreadable anchor must not fail the documents of every other issuer.
function readable(bytes) {
  try {
    return [parseCertificate(bytes)];
  } catch {
    return [];
  }
}

/**
 * `{issuer}`, the trust anchor that signed `certificate`; or else `{forged}`, true when it names
 * the key of an anchor. A name alone proves no forgery: authorities keep theirs across keys.
 */
export function findIssuer(certificate, trustAnchors) {
  const anchors = trustAnchors.flatMap(readable);
  const { issuerKeyId, signed } = certificate;
  const byKey = anchors.filter(
    ({ keyId }) => keyId && issuerKeyId && equalBytes(keyId, issuerKeyId),
  );
  const candidates = byKey.length
    ? byKey
    : anchors.filter(({ subject }) => equalBytes(subject, certificate.issuer));
  const issuer = candidates.find(({ publicKey }) => verifySignature(publicKey, signed));
  return { issuer, forged: !issuer && byKey.length > 0 };
}
