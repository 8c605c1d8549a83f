import { randomSecret, secretHash } from '../crypto/tokens.js';
import { prepareRow } from '../storage/prepare.js';

export const SESSION_LIFETIME_MS = 90 * 24 * 60 * 60_000;

/** Using a session writes nothing, so there is no trace of when a holder was active. */
export function createSessionStore({ db, clock, withDeviceKey }) {
  const selectAccount = prepareRow(db, ($) =>
    db
      .selectFrom('sessions')
      .innerJoin('accounts', 'accounts.id', 'sessions.accountId')
      .select(['id', 'encryptedDeviceKey', 'assurance', 'tokenHash as sessionId'])
      .where('tokenHash', '=', $.tokenHash)
      .where('expiresAt', '>', $.now),
  );

  return {
    async start(accountId) {
      const token = randomSecret();
      const expiresAt = clock.now() + SESSION_LIFETIME_MS;
      await db
        .insertInto('sessions')
        .values({ tokenHash: secretHash(token), accountId, expiresAt })
        .execute();
      return token;
    },

    /** `{id, devicePublicKey, deviceKeyId, assurance, sessionId}`, or undefined. */
    async findAccount(token) {
      const row = await selectAccount({ tokenHash: secretHash(token), now: clock.now() });
      return row && withDeviceKey(row);
    },

    end: (sessionId) => db.deleteFrom('sessions').where('tokenHash', '=', sessionId).execute(),

    purge: () => db.deleteFrom('sessions').where('expiresAt', '<=', clock.now()).execute(),
  };
}
