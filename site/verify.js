import { errors, jwtVerify } from 'jose';
import { CodedError } from '../protocol/errors.js';
import { fieldSource } from '../protocol/fields.js';

const CLAIM_CODES = { iss: 'wrong_issuer', aud: 'wrong_audience' };
const KEY_FETCH_FAULTS = ['ERR_JOSE_GENERIC', 'ERR_JWKS_TIMEOUT', 'ERR_JWKS_INVALID'];

function codeOf(error) {
  if (!(error instanceof errors.JOSEError) || KEY_FETCH_FAULTS.includes(error.code)) {
    return 'relay_unreachable';
  }
  if (error instanceof errors.JWTExpired) return 'token_expired';
  return CLAIM_CODES[error.claim] ?? 'token_invalid';
}

async function signedClaims(token, { keys, issuer, audience, clock }) {
  try {
    const { payload } = await jwtVerify(token, keys, {
      algorithms: ['ES256'],
      issuer,
      audience,
      requiredClaims: ['sub', 'exp', 'requestId', 'fields', 'assurance'],
      currentDate: new Date(clock.now()),
    });
    return payload;
  } catch (error) {
    // No `cause`: jose's errors carry the claims, and sites log their errors.
    throw new CodedError(codeOf(error), `The result cannot be verified: ${error.message}.`);
  }
}

/** Holds the token against what the site asked for, whatever the relay has checked. */
export async function verifyResult({ id, terms }, token, trust) {
  const claims = await signedClaims(token, trust);
  if (claims.requestId !== id || claims.mode !== terms.mode) {
    throw new CodedError('wrong_request', 'The result answers another request.');
  }
  const { requestedFields = [], optionalFields = [], acceptUnattested = false } = terms;
  const received = Object.keys(claims.fields);
  const missing = requestedFields.find((name) => !received.includes(name));
  if (missing) throw new CodedError('field_missing', `The result lacks ${missing}.`);
  const asked = [...requestedFields, ...optionalFields];
  const extra = received.find((name) => !asked.includes(name));
  if (extra) throw new CodedError('field_not_requested', `${extra} was not requested.`);
  const usesDocument = received.some((name) => fieldSource(name) === 'document');
  if (usesDocument && claims.assurance !== 'attested' && !acceptUnattested) {
    throw new CodedError('device_not_attested', 'Document fields came from an unattested key.');
  }
  return { ...claims, token };
}
