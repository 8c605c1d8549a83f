import { createHmac, createPrivateKey, createSecretKey, hkdfSync, sign } from 'node:crypto';
import { calculateJwkThumbprint } from 'jose';
import { decrypt, encrypt } from './aead.js';

const jwtPart = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');

/** Everything that the relay does with its secrets. */
export async function createKeyring({ masterKey, signingKey }) {
  const derive = (use) =>
    createSecretKey(hkdfSync('sha256', Buffer.from(masterKey, 'base64url'), '', use, 32));
  const hashKey = derive('idv keyed hash');
  const storageKey = derive('idv storage');

  const { kty, crv, x, y } = signingKey;
  const kid = await calculateJwkThumbprint({ kty, crv, x, y });
  const header = jwtPart({ alg: 'ES256', typ: 'JWT', kid });
  const signer = {
    key: createPrivateKey({ key: signingKey, format: 'jwk' }),
    dsaEncoding: 'ieee-p1363',
  };

  return {
    jwks: { keys: [{ kty, crv, x, y, kid, alg: 'ES256', use: 'sig' }] },

    /** The first part names the use, so that hashes made for different uses never match. */
    keyedHash: (...parts) =>
      createHmac('sha256', hashKey).update(JSON.stringify(parts)).digest('base64url'),

    encrypt: (text) => encrypt(storageKey, text),
    decrypt: (encrypted) => decrypt(storageKey, encrypted),

    // Not jose: it signs on the thread pool, where an answer would queue behind password hashes.
    signJwt(claims) {
      const signed = `${header}.${jwtPart(claims)}`;
      return `${signed}.${sign('sha256', Buffer.from(signed), signer).toString('base64url')}`;
    },
  };
}
