import { CodedError, MODES, plainLine } from '@protocol';
import { toASCII } from 'punycode/';

export const httpsOnly = (url) => (url?.startsWith('https://') ? url : null);
const isTime = (text) => !Number.isNaN(Date.parse(text));

/** The relay's reply, with everything that a site wrote made safe to draw. */
export function readRequest(id, reply) {
  if (!MODES.includes(reply.mode) || ![reply.expiresAt, reply.serverTime].every(isTime))
    throw new CodedError('unavailable');
  return {
    ...reply,
    id,
    requesterName: plainLine(reply.requesterName),
    requesterDomain: toASCII(plainLine(reply.requesterDomain).toLowerCase()),
    purpose: plainLine(reply.purpose),
    returnUrl: httpsOnly(reply.returnUrl),
  };
}
