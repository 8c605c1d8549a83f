import { cleanTyped } from './text.js';

export const PASSWORD_LENGTH = Object.freeze({ min: 8, max: 200 });
export const EMAIL_MAX_LENGTH = 254;

const EMAIL =
  /^[\p{L}\p{M}\p{N}!#$%&'*+/=?^_`{|}~.-]{1,64}@(?:[\p{L}\p{M}\p{N}-]{1,63}\.)+[\p{L}\p{M}\p{N}-]{2,63}$/u;

/** The one stored form of a typed address, or null when it is not an address. */
export function normalizeEmail(typed) {
  const email = cleanTyped(typed).toLowerCase();
  return email.length <= EMAIL_MAX_LENGTH && EMAIL.test(email) ? email : null;
}

export const isAcceptablePassword = (password) =>
  password.length >= PASSWORD_LENGTH.min && password.length <= PASSWORD_LENGTH.max;

/** The text that the account's current key signs to sign in. */
export const loginText = (challenge) => `login:${challenge}`;
