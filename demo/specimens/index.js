import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { certificateCountry } from '../../chip/data/countries.js';
import { documentFields, parseDg1 } from '../../chip/data/dg1.js';
import { signSecurityObject } from './authority.js';
import { encodeDg1, encodeDg2 } from './dataGroups.js';
import { drawPortrait } from './portrait.js';

export { anchorsOf, createAuthority } from './authority.js';

export const SPECIMENS_DIRECTORY = fileURLToPath(new URL('../../build/specimens', import.meta.url));

const LOOKS = {
  F: { longHair: true, hair: 0xb98b4e, skin: 0xf0c8a8, shirt: 0x2f5d62 },
  M: { longHair: false, hair: 0x3b2a20, skin: 0xd9a57f, shirt: 0x2b3a67 },
};

const thisYear = () => new Date().getUTCFullYear();
const toBase64 = (bytes) => Buffer.from(bytes).toString('base64');

/** ICAO's specimen holder (Doc 9303 Part 4), with an expiry that lies ahead. */
const eriksson = () => ({
  surname: 'ERIKSSON',
  givenNames: 'ANNA MARIA',
  documentNumber: 'L898902C3',
  birthDate: '1974-08-12',
  expiryDate: `${thisYear() + 8}-04-15`,
  sex: 'F',
  nationality: 'UTO',
  issuingCountry: 'UTO',
});

/** The authority that set-up made. */
export const loadAuthority = async (directory = SPECIMENS_DIRECTORY) =>
  JSON.parse(await readFile(join(directory, 'authority.json'), 'utf8'));

/** A specimen, as JSON, from raw data groups (`dg1`, `dg2`, ...), signed for their own country. */
export function signSpecimen(authority, { id, ...groups }) {
  const fields = documentFields(parseDg1(groups.dg1), { now: new Date() });
  const { documentNumber, birthDate, expiryDate } = fields;
  const sod = signSecurityObject(authority, certificateCountry(fields.issuingCountry), groups);
  const files = Object.entries({ sod, ...groups }).map(([name, bytes]) => [name, toBase64(bytes)]);
  return {
    id: id ?? documentNumber,
    name: [fields.givenNames, fields.surname].filter(Boolean).join(' '),
    printed: { documentNumber, birthDate, expiryDate },
    files: Object.fromEntries(files),
  };
}

/** A specimen passport. Holder data that is left out is ICAO's specimen's. */
export function makeSpecimen(authority, { id, ...changes } = {}) {
  const holder = { ...eriksson(), ...changes };
  const dg2 = encodeDg2(drawPortrait(LOOKS[holder.sex] ?? LOOKS.M));
  return signSpecimen(authority, { id, dg1: encodeDg1(holder), dg2 });
}

/** The passports that the demo offers. `note` says what each is for. */
export function demoSpecimens(authority) {
  // ICAO's other specimen holder (Doc 9303 Part 11), made too young to rent a car.
  const stevenson = {
    ...eriksson(),
    surname: 'STEVENSON',
    givenNames: 'PETER JOHN',
    documentNumber: 'D23145890',
    birthDate: `${thisYear() - 20}-01-01`,
    sex: 'M',
  };
  const make = (id, note, holder) => ({ ...makeSpecimen(authority, { id, ...holder }), note });
  const expired = { documentNumber: 'L898902C', expiryDate: '2012-04-15' };

  // The holder has made himself older after the passport was signed.
  const signed = { ...stevenson, documentNumber: 'D23145891' };
  const tampered = make('tampered', 'tampered', { ...signed, birthDate: '1984-07-12' });
  tampered.files.sod = makeSpecimen(authority, signed).files.sod;

  return [
    make('eriksson', 'valid'),
    make('stevenson', 'young', stevenson),
    make('expired', 'expired', expired),
    tampered,
  ];
}
