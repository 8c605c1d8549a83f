import { DG1_TAG } from '../../chip/data/dg1.js';
import { DG2_TAG, FACE_RECORD } from '../../chip/data/dg2.js';
import { withCheckDigit } from '../../chip/data/mrz.js';
import { encodeTlv, TAG } from '../../chip/tlv.js';
import { PORTRAIT_SIZE } from './portrait.js';

const NAME_PLACES = 39;
// ICAO header 1.1; format owner ISO/IEC JTC 1 SC 37; format type face image.
const BIOMETRIC_HEADER = Buffer.from('a10c800201018702010188020008', 'hex');

const fill = (text, places) => text.replaceAll(' ', '<').padEnd(places, '<').slice(0, places);
const state = (alpha3) => fill(alpha3 === 'DEU' ? 'D' : alpha3, 3);
const date = (iso) => withCheckDigit(iso.slice(2).replaceAll('-', '').replaceAll('X', '<'));

/** DG1 with a passport's (TD3) zone. */
export function encodeDg1(holder) {
  const names = fill(`${holder.surname}<<${holder.givenNames}`.toUpperCase(), NAME_PLACES);
  const number = withCheckDigit(fill(holder.documentNumber, 9));
  const birth = date(holder.birthDate);
  const rest = date(holder.expiryDate) + withCheckDigit(fill('', 14));
  const composite = withCheckDigit(number + birth + rest).at(-1);
  const sex = holder.sex === 'X' ? '<' : holder.sex;
  const upper = `P<${state(holder.issuingCountry)}${names}`;
  const lower = number + state(holder.nationality) + birth + sex + rest + composite;
  return encodeTlv(DG1_TAG.file, encodeTlv(DG1_TAG.zone, Buffer.from(upper + lower)));
}

/** DG2 with one ISO/IEC 19794-5 record of a JPEG portrait. */
export function encodeDg2(portrait) {
  const { header, face, image } = FACE_RECORD;
  const record = Buffer.concat([Buffer.alloc(header + face + image), portrait]);
  record.write('FAC\x00010\x00');
  record.writeUInt32BE(record.length, 8);
  record.writeUInt16BE(1, 12);
  record.writeUInt32BE(record.length - header, header);
  record.writeUInt16BE(PORTRAIT_SIZE.width, header + face + 2);
  record.writeUInt16BE(PORTRAIT_SIZE.height, header + face + 4);
  const entry = encodeTlv(DG2_TAG.entry, BIOMETRIC_HEADER, encodeTlv(DG2_TAG.face, record));
  const count = encodeTlv(TAG.integer, Uint8Array.of(1));
  return encodeTlv(DG2_TAG.file, encodeTlv(DG2_TAG.group, count, entry));
}
