import canonicalize from 'canonicalize';
import { CodedError } from './errors.js';

export const PAYLOAD_MAX_LENGTH = 4096;
const ISO_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d{1,9})?(?:Z|[+-]\d\d:\d\d)$/;

/** RFC 8785 JSON. */
export const canonicalJson = canonicalize;

const byName = (a, b) => (a.name < b.name ? -1 : 1);

/** The exact text that a device key signs. */
export function encodePayload({ requestId, nonce, fields, deviceKeyId, signedAt }) {
  const sorted = fields.map(({ name, value }) => ({ name, value })).sort(byName);
  return canonicalJson({ requestId, nonce, fields: sorted, deviceKeyId, signedAt });
}

const isText = (value) => typeof value === 'string';
// Lists and objects are no values, which also bounds the nesting that is encoded again.
const isField = (field) =>
  isText(field?.name) && Object(field.value) !== field.value && field.value !== undefined;

const hasPayloadShape = (payload) =>
  [payload.requestId, payload.nonce, payload.deviceKeyId, payload.signedAt].every(isText) &&
  ISO_TIME.test(payload.signedAt) &&
  !Number.isNaN(Date.parse(payload.signedAt)) &&
  payload.fields.every(isField) &&
  new Set(payload.fields.map(({ name }) => name)).size === payload.fields.length;

/** The payload that `text` holds. Throws unless `encodePayload` gives that same text. */
export function decodePayload(text) {
  try {
    const payload = text.length <= PAYLOAD_MAX_LENGTH && JSON.parse(text);
    if (hasPayloadShape(payload) && encodePayload(payload) === text) return payload;
  } catch {
    // A parser's message would quote the values.
  }
  throw new CodedError(
    'payload_not_canonical',
    'signedPayload must be RFC 8785 JSON of {requestId, nonce, fields, deviceKeyId, signedAt}, with fields sorted by name.',
  );
}
