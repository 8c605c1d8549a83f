import { bytesToNumberBE, hexToBytes } from '@noble/curves/utils.js';
import { ensure } from '../errors.js';
import { INSTRUCTION, STATUS, uint16 } from './apdu.js';

export const TRAVEL_APPLICATION = hexToBytes('A0000002471001');
export const FILE_ID = Object.freeze({ com: 0x011e, sod: 0x011d, dg1: 0x0101, dg2: 0x0102 });
export const SELECT_BY = Object.freeze({ fileId: 0x02, name: 0x04 });

/** READ BINARY has 15 bits for its offset. */
export const FILE_MAX_LENGTH = 0x8000;
/** The most that fits a short reply once it is encrypted, with 3DES or AES. */
const READ_LENGTH = 223;
const HEADER_LENGTH = 4;
const NO_FILE_INFORMATION = 0x0c;

// No Le: German chips refuse a SELECT that has one.
const select = (send, p1, data) =>
  send({ ins: INSTRUCTION.select, p1, p2: NO_FILE_INFORMATION, data });

export async function selectApplication(send, name) {
  const { status } = await select(send, SELECT_BY.name, name);
  // A chip that wants PACE first denies access instead of not finding the application.
  ensure(status !== STATUS.accessDenied, 'chip_unsupported');
  ensure(status === STATUS.ok, 'not_a_document');
}

async function readAt(send, offset, le) {
  const [p1, p2] = uint16(offset);
  const { data, status } = await send({ ins: INSTRUCTION.readBinary, p1, p2, le });
  ensure(status === STATUS.ok || status === STATUS.endOfFile, 'chip_unsupported');
  ensure(data.length > 0 && data.length <= le);
  return data;
}

/** A file is one element with a one-byte tag, so its first bytes give its size. */
function fileLength(header) {
  ensure(header.length === HEADER_LENGTH && header[1] !== 0x80);
  if (header[1] < 0x80) return 2 + header[1];
  const end = 2 + (header[1] & 0x7f);
  ensure(end <= HEADER_LENGTH, 'chip_unsupported');
  return end + Number(bytesToNumberBE(header.subarray(2, end)));
}

/** Reads a whole file. `onProgress` gets the fraction that has arrived. */
export async function readFile(send, fileId, onProgress = () => {}) {
  const { status } = await select(send, SELECT_BY.fileId, uint16(fileId));
  ensure(status === STATUS.ok, 'chip_unsupported');
  const header = await readAt(send, 0, HEADER_LENGTH);
  const length = fileLength(header);
  ensure(length >= HEADER_LENGTH);
  ensure(length <= FILE_MAX_LENGTH, 'chip_unsupported');

  const file = new Uint8Array(length);
  file.set(header);
  for (let offset = HEADER_LENGTH; offset < length;) {
    // Some chips send less than was asked for, and some refuse a read past the end.
    const part = await readAt(send, offset, Math.min(READ_LENGTH, length - offset));
    file.set(part, offset);
    offset += part.length;
    onProgress(offset / length);
  }
  return file;
}
