import { sha256 } from '@noble/hashes/sha2.js';
import { base64, base64urlnopad } from '@scure/base';

/** A device key's id: the base64url SHA-256 of its SPKI bytes. */
export const deviceKeyIdOf = (spki) => base64urlnopad.encode(sha256(spki));

export function spkiToPem(spki) {
  const lines = base64.encode(spki).match(/.{1,64}/g);
  return ['-----BEGIN PUBLIC KEY-----', ...lines, '-----END PUBLIC KEY-----', ''].join('\n');
}
