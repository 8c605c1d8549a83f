import { cleanTyped } from '../../protocol/text.js';
import { parseTypedDate } from './typedDate.js';

const TYPED_MAX_LENGTH = 100;
/** An ID card's number can run on from its 9 places into 13 more. */
const DOCUMENT_NUMBER = /^[A-Z0-9][A-Z0-9<]{0,21}$/;

function parseTypedNumber(typed) {
  const number = cleanTyped(typed)
    .toUpperCase()
    .replace(/[\s\p{Pd}./]/gu, '')
    .replace(/<+$/, '');
  if (!number) return { problem: 'required' };
  return DOCUMENT_NUMBER.test(number) ? { number } : { problem: 'number_invalid' };
}

const bounded = (parse, typed, options) =>
  typed.length > TYPED_MAX_LENGTH ? { problem: 'too_long' } : parse(typed, options);

/** The chip's access key from what the holder typed: `{key}`, or `{problems}` by field. */
export function parseTypedKey({ documentNumber, birthDate, expiryDate }) {
  const parsed = {
    documentNumber: bounded(parseTypedNumber, documentNumber),
    birthDate: bounded(parseTypedDate, birthDate, { allowUnknown: true }),
    expiryDate: bounded(parseTypedDate, expiryDate),
  };
  const problems = Object.entries(parsed).flatMap(([field, { problem }]) =>
    problem ? [[field, problem]] : [],
  );
  if (problems.length) return { problems: Object.fromEntries(problems) };
  return {
    key: {
      documentNumber: parsed.documentNumber.number,
      dateOfBirth: parsed.birthDate.yymmdd,
      dateOfExpiry: parsed.expiryDate.yymmdd,
      birthYear: parsed.birthDate.year,
    },
  };
}
