import { bytesToHex, bytesToNumberBE } from '@noble/curves/utils.js';
import { ensure, parser } from '../errors.js';
import { decodeTlv, findTag } from '../tlv.js';

export const DG2_TAG = Object.freeze({ file: 0x75, group: 0x7f61, entry: 0x7f60, face: 0x5f2e });
/** Sizes in an ISO/IEC 19794-5 record. */
export const FACE_RECORD = Object.freeze({ header: 14, face: 20, featurePoint: 8, image: 12 });

// By first bytes: a JPEG, a JP2 file, and a bare JPEG 2000 codestream.
const FORMATS = { ffd8ff: 'jpeg', '0000000c6a50': 'jpeg2000', ff4fff51: 'jpeg2000' };

function firstImage(record) {
  const face = record.subarray(FACE_RECORD.header);
  const length = Number(bytesToNumberBE(face.subarray(0, 4)));
  const points = Number(bytesToNumberBE(face.subarray(4, 6)));
  const start = FACE_RECORD.face + points * FACE_RECORD.featurePoint + FACE_RECORD.image;
  return face.subarray(start, length);
}

/** The holder's portrait as `{format, bytes}`. */
export const parseDg2 = parser((bytes) => {
  const file = decodeTlv(bytes);
  ensure(file.tag === DG2_TAG.file);
  const entry = findTag(findTag(file.children, DG2_TAG.group).children, DG2_TAG.entry);
  const record = findTag(entry.children, DG2_TAG.face);
  ensure(record, 'chip_unsupported');
  const image = firstImage(record.value);
  const start = bytesToHex(image.subarray(0, 8));
  const magic = Object.keys(FORMATS).find((prefix) => start.startsWith(prefix));
  ensure(magic);
  return { format: FORMATS[magic], bytes: image };
});
