import { isFieldValue } from '../../protocol/fields.js';
import { ensure, parser } from '../errors.js';
import { decodeTlv, findTag } from '../tlv.js';
import { readZone } from './mrz.js';

export const DG1_TAG = Object.freeze({ file: 0x61, zone: 0x5f1f });
const EXPIRY_MAX_YEARS_AHEAD = 50;

export const parseDg1 = parser((bytes) => {
  const file = decodeTlv(bytes);
  ensure(file.tag === DG1_TAG.file);
  return readZone(
    String.fromCharCode(...findTag(file.children, DG1_TAG.zone).value),
    'chip_data_invalid',
  );
});

/** `YYMMDD` as the last such date up to `latest`, with X for each unknown digit. */
function fullDate(yymmdd, latest) {
  const [yy, mm, dd] = yymmdd.match(/../g).map((part) => (/\d\d/.test(part) ? part : null));
  const rest = `-${mm ?? 'XX'}-${dd ?? 'XX'}`;
  if (!yy) return `XXXX${rest}`;
  const year = Number(latest.slice(0, 2) + yy);
  return `${`${year}-${mm ?? '00'}-${dd ?? '00'}` > latest ? year - 100 : year}${rest}`;
}

/**
 * A zone has no century, so the holder is taken to be under 100. A typed year cannot make them
 * older, or a child could claim any age; where it disagrees, the year is unknown.
 */
function birthDateOf(zone, today, typedYear) {
  const date = fullDate(zone.dateOfBirth, today);
  if (!date.includes('X') && !isFieldValue('birthDate', date)) return null;
  return typedYear && !date.startsWith(typedYear) ? `XXXX${date.slice(4)}` : date;
}

/** The zone as a stored document's fields. One that is absent or malformed is null. */
export function documentFields(zone, { now, birthYear }) {
  const checked = (name, value = zone[name]) => (isFieldValue(name, value) ? value : null);
  const lastExpiry = `${now.getUTCFullYear() + EXPIRY_MAX_YEARS_AHEAD}-12-31`;
  return {
    type: zone.documentCode.startsWith('P') ? 'passport' : 'national_id',
    issuingCountry: checked('issuingCountry'),
    documentNumber: checked('documentNumber'),
    givenNames: checked('givenNames'),
    surname: checked('surname'),
    birthDate: birthDateOf(zone, now.toISOString().slice(0, 10), birthYear),
    sex: checked('sex', zone.sex === '<' ? 'X' : zone.sex),
    nationality: checked('nationality'),
    expiryDate: checked('expiryDate', fullDate(zone.dateOfExpiry, lastExpiry)),
  };
}
