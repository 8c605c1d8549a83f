import { generateKeyPairSync, sign } from 'node:crypto';
import { deviceKeyIdOf, spkiToPem } from '../../protocol/index.js';

/** A software key that signs as a phone's key does. */
export function createDeviceKey() {
  const { publicKey: spki, privateKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'der' },
  });
  return {
    devicePublicKey: spkiToPem(spki),
    deviceKeyId: deviceKeyIdOf(spki),
    sign: (text) => sign('sha256', Buffer.from(text), privateKey).toString('base64url'),
  };
}
