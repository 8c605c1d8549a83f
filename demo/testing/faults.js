import { setTimeout as sleep } from 'node:timers/promises';
import { CodedError } from '../../protocol/index.js';

const REFUSALS = {
  401: 'unauthorized',
  409: 'already_answered',
  410: 'request_expired',
  429: 'rate_limited',
  503: 'unavailable',
};
const FAULTS = [...Object.keys(REFUSALS), 'network', 'lost_reply'];
const WALLET_ROUTE = /^\w+ \/(auth|account|requests|contacts|card)\b/;
const SITE_ROUTE = /^\w+ \/(site|\.well-known)\//;

// Chromium quietly resends a call whose reused connection closes without a byte. No client
// accepts or retries a reply with two lengths, so each one sees a single network failure.
const BROKEN_REPLY = 'HTTP/1.1 200 OK\r\nContent-Length: 1\r\nContent-Length: 2\r\n\r\n';
const cutConnection = (request) => request.raw.socket.end(BROKEN_REPLY);

/** Adds settable delays, failures and a log to a relay's API routes. */
export function addFaults(relay) {
  const log = [];
  const calls = new WeakMap();
  const rules = { delays: [], failures: [] };

  function take(list, route) {
    const rule = list.findLast(
      (rule) => rule.times > 0 && (rule.route ? rule.route === route : WALLET_ROUTE.test(route)),
    );
    if (rule) rule.times -= 1;
    return rule;
  }

  relay.addHook('onRequest', async (request) => {
    const { method, url, routeOptions } = request;
    const route = `${method} ${routeOptions.url}`;
    if (!WALLET_ROUTE.test(route) && !SITE_ROUTE.test(route)) return;
    const entry = { method, url, route, body: undefined, status: undefined };
    log.push(entry);
    calls.set(request, { entry });
  });

  relay.addHook('preValidation', async (request, reply) => {
    const call = calls.get(request);
    if (!call) return;
    // A copy, because validation fills in defaults.
    call.entry.body = request.body && { ...request.body };
    const delay = take(rules.delays, call.entry.route);
    const { fault, retryAfter } = take(rules.failures, call.entry.route) ?? {};
    call.losesReply = fault === 'lost_reply';
    if (delay) await sleep(delay.ms, undefined, { ref: false });
    if (fault === 'network') {
      reply.hijack();
      cutConnection(request);
    } else if (REFUSALS[fault]) {
      throw new CodedError(REFUSALS[fault], 'Refused by the stand-in.', { retryAfter });
    }
  });

  relay.addHook('onSend', (request, reply, payload, done) => {
    const call = calls.get(request);
    if (call) call.entry.status = reply.statusCode;
    if (call?.losesReply) cutConnection(request);
    else done();
  });

  // `route` is a pattern such as 'POST /requests/:id/response'; without it, every wallet route.
  return {
    /** `{method, url, route, body, status}` for each API call received, oldest first. */
    log,

    /** Holds calls for `ms` before the route runs. */
    delay(ms, { route, times = Infinity } = {}) {
      rules.delays.push({ ms, route, times });
    },

    /** A status, 'network' (the route does not run) or 'lost_reply' (it has run). */
    fail(fault, { route, times = 1, retryAfter = fault === 429 ? 30 : undefined } = {}) {
      if (!FAULTS.includes(String(fault))) throw new TypeError(`Use one of ${FAULTS.join(', ')}.`);
      rules.failures.push({ fault, route, times, retryAfter });
    },

    /** Clears delays, failures and the log. */
    reset() {
      for (const list of [log, rules.delays, rules.failures]) list.length = 0;
    },
  };
}
