import { concatBytes } from '@noble/hashes/utils.js';
import { chipError, ensure } from '../errors.js';

export const INSTRUCTION = Object.freeze({
  externalAuthenticate: 0x82,
  getChallenge: 0x84,
  select: 0xa4,
  readBinary: 0xb0,
});

export const STATUS = Object.freeze({
  ok: 0x9000,
  endOfFile: 0x6282,
  authenticationFailed: 0x6300,
  accessDenied: 0x6982,
  conditionsNotMet: 0x6985,
  secureMessagingWrong: 0x6988,
  fileNotFound: 0x6a82,
  keyNotFound: 0x6a88,
  wrongOffset: 0x6b00,
  unknownInstruction: 0x6d00,
});

export const NO_DATA = new Uint8Array(0);
/** The most that a short command can ask for. It is written as 00. */
export const SHORT_LE_MAX = 256;

export const uint16 = (value) => Uint8Array.of(value >> 8, value);
export const readUint16 = (bytes, offset = 0) => (bytes[offset] << 8) | bytes[offset + 1];

/** An ISO/IEC 7816-4 short command. Without `le` it asks for no data. */
export const encodeCommand = ({ cla = 0, ins, p1 = 0, p2 = 0, data = NO_DATA, le }) =>
  concatBytes(
    Uint8Array.of(cla, ins, p1, p2),
    data.length ? Uint8Array.of(data.length, ...data) : NO_DATA,
    le ? Uint8Array.of(le % SHORT_LE_MAX) : NO_DATA,
  );

/** A channel is `async (command) => ({data, status})`. This one adds no protection. */
export const plainChannel = (transceive) => async (command) => {
  let reply;
  try {
    reply = Uint8Array.from(await transceive(encodeCommand(command)));
  } catch (cause) {
    throw chipError('read_interrupted', { cause });
  }
  ensure(reply.length >= 2, 'read_interrupted');
  return { data: reply.subarray(0, -2), status: readUint16(reply, reply.length - 2) };
};
