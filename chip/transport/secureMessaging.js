import { concatBytes, equalBytes, numberToBytesBE } from '@noble/curves/utils.js';
import { pad, unpad } from '../crypto/padding.js';
import { ensure, parser } from '../errors.js';
import { decodeTlvList, encodeTlv, findTag } from '../tlv.js';
import { NO_DATA, readUint16, SHORT_LE_MAX } from './apdu.js';

export const SECURE_CLASS = 0x0c;
export const SECURE_TAG = Object.freeze({ data: 0x87, le: 0x97, status: 0x99, mac: 0x8e });
const PADDED = Uint8Array.of(1);

/**
 * Doc 9303-11 section 9.8, for either end of a session. Each message sealed or opened moves the
 * send sequence counter on. `cipher` is `{blockSize, encrypt, decrypt, mac}`.
 */
export function secureSession(cipher, startCounter) {
  const { blockSize } = cipher;
  let count = startCounter;
  const nextCounter = () => numberToBytesBE(++count, blockSize);
  const macOf = (counter, header, objects) =>
    cipher.mac(concatBytes(counter, header ? pad(header, blockSize) : NO_DATA, ...objects));

  /** `header` is a command's four bytes; `clear` is an object that is sent unencrypted. */
  function seal({ header, data = NO_DATA, clear = NO_DATA }) {
    const counter = nextCounter();
    const encrypted = data.length
      ? encodeTlv(SECURE_TAG.data, PADDED, cipher.encrypt(pad(data, blockSize), counter))
      : NO_DATA;
    const mac = macOf(counter, header, [encrypted, clear]);
    return concatBytes(encrypted, clear, encodeTlv(SECURE_TAG.mac, mac));
  }

  function open(body, header) {
    const counter = nextCounter();
    const objects = decodeTlvList(body);
    const mac = objects.pop();
    const covered = objects.map(({ bytes }) => bytes);
    ensure(mac?.tag === SECURE_TAG.mac && equalBytes(mac.value, macOf(counter, header, covered)));
    const encrypted = findTag(objects, SECURE_TAG.data)?.value.subarray(PADDED.length);
    return { objects, data: encrypted ? unpad(cipher.decrypt(encrypted, counter)) : NO_DATA };
  }

  return { seal, open: parser(open) };
}

/** Wraps a channel so that commands are encrypted and only authentic replies get through. */
export function secureChannel(send, cipher, startCounter) {
  const session = secureSession(cipher, startCounter);
  return async ({ cla = 0, ins, p1 = 0, p2 = 0, data, le }) => {
    const header = Uint8Array.of(cla | SECURE_CLASS, ins, p1, p2);
    const clear = le ? encodeTlv(SECURE_TAG.le, Uint8Array.of(le % SHORT_LE_MAX)) : NO_DATA;
    const body = session.seal({ header, data, clear });
    const reply = await send({ cla: header[0], ins, p1, p2, data: body, le: SHORT_LE_MAX });
    // A bare status means that the chip has dropped the session.
    ensure(reply.data.length, 'read_interrupted');
    const opened = session.open(reply.data);
    const status = findTag(opened.objects, SECURE_TAG.status);
    ensure(status?.value.length === 2);
    return { data: opened.data, status: readUint16(status.value) };
  };
}
