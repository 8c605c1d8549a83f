import { sha1 } from '@noble/hashes/legacy.js';
import { concatBytes } from '@noble/hashes/utils.js';
import des from 'des.js';
import { ensure } from '../errors.js';
import { pad } from './padding.js';

const BLOCK = 8;
const ZERO_IV = new Uint8Array(BLOCK);
const SingleCbc = des.CBC.instantiate(des.DES);
const TripleCbc = des.CBC.instantiate(des.EDE);

function run(Cipher, type, key, data, iv = ZERO_IV) {
  ensure(data.length % BLOCK === 0);
  const cipher = Cipher.create({ type, key, iv });
  // When decrypting, des.js holds the last block back for its own padding; a spare one frees it.
  const input = type === 'decrypt' ? concatBytes(data, ZERO_IV) : data;
  return Uint8Array.from(cipher.update(input));
}

/** Doc 9303-11 section 9.7.1: two DES keys, of which the first is used again as the third. */
function deriveKey(secret, purpose) {
  const digest = sha1(concatBytes(secret, Uint8Array.of(0, 0, 0, purpose)));
  return concatBytes(digest.subarray(0, 2 * BLOCK), digest.subarray(0, BLOCK));
}

/** ISO/IEC 9797-1 MAC algorithm 3: single DES over the message, and 3DES for its last block. */
function retailMac(key, message) {
  const padded = pad(message, BLOCK);
  const chained = run(SingleCbc, 'encrypt', key.subarray(0, BLOCK), padded.subarray(0, -BLOCK));
  const iv = chained.length ? chained.subarray(-BLOCK) : ZERO_IV;
  return run(TripleCbc, 'encrypt', key, padded.subarray(-BLOCK), iv);
}

/** The 3DES cipher whose encryption and MAC keys derive from `secret`. */
export function tripleDesCipher(secret) {
  const encryptionKey = deriveKey(secret, 1);
  const macKey = deriveKey(secret, 2);
  return {
    blockSize: BLOCK,
    encrypt: (data) => run(TripleCbc, 'encrypt', encryptionKey, data),
    decrypt: (data) => run(TripleCbc, 'decrypt', encryptionKey, data),
    mac: (message) => retailMac(macKey, message),
  };
}
