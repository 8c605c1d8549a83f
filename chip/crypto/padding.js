import { ensure } from '../errors.js';

/** ISO/IEC 9797-1 padding method 2: 80, then zeros to the end of a block. */
export function pad(bytes, blockSize) {
  const padded = new Uint8Array(bytes.length + blockSize - (bytes.length % blockSize));
  padded.set(bytes);
  padded[bytes.length] = 0x80;
  return padded;
}

export function unpad(bytes) {
  let end = bytes.length - 1;
  while (bytes[end] === 0) end -= 1;
  ensure(bytes[end] === 0x80);
  return bytes.subarray(0, end);
}
