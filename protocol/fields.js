import { normalizeEmail } from './account.js';
import { hasUnsafeCharacters } from './text.js';

export const DOCUMENT_TYPES = Object.freeze(['passport', 'national_id', 'driving_licence']);
export const MODES = Object.freeze(['login_only', 'disclose']);
export const AGE_OVER = Object.freeze({ min: 13, max: 99, perRequest: 2 });
export const NAME_MAX_LENGTH = 200;

const matches = (pattern) => (value) => typeof value === 'string' && pattern.test(value);
const oneOf = (values) => (value) => values.includes(value);
const isCountry = matches(/^[A-Z]{3}$/);

const isName = (value) =>
  typeof value === 'string' &&
  value.length > 0 &&
  value.length <= NAME_MAX_LENGTH &&
  value === value.trim() &&
  !hasUnsafeCharacters(value);

/** True for a `YYYY-MM-DD` string that names a real day. */
export const isDate = (value) =>
  matches(/^\d{4}-\d\d-\d\d$/)(value) && new Date(value).toJSON()?.startsWith(value) === true;

const field = (source, accepts) => Object.freeze({ source, accepts });

const CATALOGUE = new Map(
  Object.entries({
    name: field('document', isName),
    givenNames: field('document', isName),
    surname: field('document', isName),
    birthDate: field('document', isDate),
    sex: field('document', oneOf(['M', 'F', 'X'])),
    nationality: field('document', isCountry),
    documentType: field('document', oneOf(DOCUMENT_TYPES)),
    documentNumber: field(
      'document',
      matches(/^[A-Za-z0-9](?:[A-Za-z0-9 ./-]{0,28}[A-Za-z0-9])?$/),
    ),
    issuingCountry: field('document', isCountry),
    expiryDate: field('document', isDate),
    email: field(
      'contact',
      (value) => typeof value === 'string' && normalizeEmail(value) === value,
    ),
    phone: field('contact', matches(/^\+[1-9]\d{6,14}$/)),
    deviceKey: field('device', matches(/^[\w-]{43}$/)),
  }),
);
const AGE_OVER_FIELD = field('document', (value) => typeof value === 'boolean');

/** The catalogue's names, apart from the `ageOverNN` family. */
export const FIELD_NAMES = Object.freeze([...CATALOGUE.keys()]);

/** 25 for `ageOver25`; null for any name that is not an age-over field. */
export function ageOverYears(name) {
  const years = Number(/^ageOver(\d\d)$/.exec(name)?.[1]);
  return years >= AGE_OVER.min && years <= AGE_OVER.max ? years : null;
}

const lookUp = (name) => CATALOGUE.get(name) ?? (ageOverYears(name) ? AGE_OVER_FIELD : null);

/** Where a value comes from: `document`, `contact` or `device`; null for an unknown name. */
export const fieldSource = (name) => lookUp(name)?.source ?? null;

export const isFieldValue = (name, value) => lookUp(name)?.accepts(value) ?? false;

/** Why a request's field lists are not allowed, as a sentence that names them; or null. */
export function fieldListProblem({ mode, requestedFields, optionalFields }) {
  const names = [...requestedFields, ...optionalFields];
  const unknown = names.filter((name) => !fieldSource(name));
  const repeated = names.filter((name, index) => names.indexOf(name) !== index);
  const ages = names.filter(ageOverYears);
  if (unknown.length) return `Unknown fields: ${unknown.join(', ')}.`;
  if (repeated.length) return `Fields named more than once: ${repeated.join(', ')}.`;
  if (ages.length > AGE_OVER.perRequest) {
    return `At most ${AGE_OVER.perRequest} age-over fields are allowed: ${ages.join(', ')}.`;
  }
  if (mode === 'login_only' && names.length) return `A login takes no fields: ${names.join(', ')}.`;
  if (mode === 'disclose' && !names.length) return 'A disclosure needs at least one field.';
  return null;
}
