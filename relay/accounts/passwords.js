import { hash, verify } from '@node-rs/argon2';
import { CodedError } from '../../protocol/index.js';

// Argon2id, at the minimum that OWASP recommends.
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };
const MAX_QUEUED = 200;

let last = Promise.resolve();
let queued = 0;

/** One hash at a time, so that a burst of logins leaves the other cores to verifications. */
function inTurn(work) {
  if (queued >= MAX_QUEUED) {
    throw new CodedError('unavailable', 'The relay is busy. Try again.', { retryAfter: 5 });
  }
  queued += 1;
  const result = last.then(work).finally(() => (queued -= 1));
  last = result.catch(() => {});
  return result;
}

// Keyboards differ in how they compose the same accented letter.
const normalized = (password) => password.normalize('NFKC');

export const hashPassword = (password) => inTurn(() => hash(normalized(password), COST));

export const isPassword = (passwordHash, password) =>
  inTurn(() => verify(passwordHash, normalized(password)));
