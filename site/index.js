import { createRemoteJWKSet } from 'jose';
import { CodedError } from '../protocol/errors.js';
import { callRelay } from './http.js';
import { verifyResult } from './verify.js';
import { waitForToken } from './wait.js';

export { qrSvg } from './qr.js';
export { CodedError };

/**
 * A website's side of a verification. It runs on the site's server and holds its API key.
 * `issuer` is the relay's public address, for a site that reaches it at another one.
 */
export function createSite({ relayUrl, siteId, apiKey, issuer = relayUrl, clock = Date }) {
  for (const [name, value] of Object.entries({ relayUrl, siteId, apiKey })) {
    if (!value?.trim?.()) throw new CodedError('invalid_options', `createSite needs ${name}.`);
  }
  const relay = { url: baseUrl(relayUrl), bearer: apiKey.trim() };
  const trust = {
    keys: createRemoteJWKSet(new URL(`${relay.url}/.well-known/jwks.json`)),
    issuer: baseUrl(issuer),
    audience: siteId.trim(),
    clock,
  };

  /** Plain JSON to keep in the visitor's session. Only `url` and `expiresAt` are for the page. */
  async function createRequest(terms) {
    const created = await callRelay(relay, 'POST', '/site/requests', { body: terms });
    return { ...created, terms: structuredClone(terms) };
  }

  /** `{status, token?}`, after waiting up to `waitSeconds` while the request is pending. */
  const poll = ({ ticket }, { waitSeconds = 0, signal } = {}) =>
    callRelay(relay, 'POST', '/site/results', {
      body: { ticket, waitSeconds },
      waitSeconds,
      signal,
    });

  /** The token's claims, and the token, if it is a valid answer to this request. Else throws. */
  const verify = (request, token) => verifyResult(request, token, trust);

  /** The verified result, once the holder approves. Throws if there will be none. */
  const waitForResult = async (request, { signal } = {}) =>
    verify(request, await waitForToken(request, { poll, clock, signal }));

  /** Withdraws a pending request, or erases the result of an answered one. Gives `{status}`. */
  const withdraw = ({ id }) =>
    callRelay(relay, 'DELETE', `/site/requests/${encodeURIComponent(id)}`);

  return { id: trust.audience, createRequest, poll, verify, waitForResult, withdraw };
}

function baseUrl(address) {
  const url = URL.parse(address);
  if (!/^https?:$/.test(url?.protocol)) {
    throw new CodedError('invalid_options', `Not an http or https address: ${address}`);
  }
  return url.href.replace(/\/+$/, '');
}
