import { setTimeout as sleep } from 'node:timers/promises';
import { CodedError } from '../protocol/errors.js';

// Below the 30 s after which many proxies drop a silent connection.
const WAIT_SECONDS = 25;
const PASSING_FAULTS = ['relay_unreachable', 'unavailable', 'internal_error', 'rate_limited'];
const ENDINGS = {
  expired: ['request_expired', 'The request expired without an answer.'],
  withdrawn: ['request_withdrawn', 'The request was withdrawn.'],
  erased: ['result_erased', 'The result was erased.'],
};

/** Polls until the request ends. While it is open, a relay that restarts is tried again. */
export async function waitForToken(request, { poll, clock, signal }) {
  for (;;) {
    try {
      const { status, token } = await poll(request, { waitSeconds: WAIT_SECONDS, signal });
      if (status === 'answered') return token;
      if (status !== 'pending') throw new CodedError(...ENDINGS[status]);
    } catch (error) {
      const isOpen = clock.now() < Date.parse(request.expiresAt);
      if (!isOpen || !PASSING_FAULTS.includes(error.code)) throw error;
      await sleep((error.retryAfter ?? 1) * 1000, undefined, { signal });
    }
  }
}
