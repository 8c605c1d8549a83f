import { CodedError } from '../protocol/errors.js';

// Messages never quote chip data: it is personal.
const MESSAGES = {
  wrong_key: 'The chip refused the document number, birth date or expiry date.',
  not_a_document: 'The chip holds no travel document.',
  chip_unsupported: 'The chip needs a protocol that this reader lacks.',
  read_interrupted: 'The connection to the chip was lost.',
  chip_data_invalid: 'The chip sent malformed data.',
  algorithm_unsupported: 'The document is signed with an unknown algorithm.',
  mrz_invalid: 'The text is not a TD1, TD2 or TD3 machine-readable zone.',
  mrz_check_digit: 'A check digit of the machine-readable zone is wrong.',
};

export const chipError = (code, details) => new CodedError(code, MESSAGES[code], details);

/** Throws `code` unless `condition` holds. */
export function ensure(condition, code = 'chip_data_invalid') {
  if (!condition) throw chipError(code);
}

/** Wraps a parser of outside bytes, so that any missing part is a coded error. */
export const parser =
  (parse) =>
  (...input) => {
    try {
      return parse(...input);
    } catch (cause) {
      throw cause instanceof CodedError ? cause : chipError('chip_data_invalid', { cause });
    }
  };
