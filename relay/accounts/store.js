import { CodedError, normalizeEmail } from '../../protocol/index.js';
import { randomId } from '../crypto/tokens.js';
import { createChallengeStore } from './challenges.js';
import { createSessionStore } from './sessions.js';

/** The address and the device key can both be disclosed, so neither is stored readable. */
export function createAccountStore({ db, keyring, clock }) {
  const emailHash = (email) => keyring.keyedHash('account email', email);
  const withDeviceKey = ({ encryptedDeviceKey, ...account }) =>
    Object.assign(account, JSON.parse(keyring.decrypt(encryptedDeviceKey)));
  const sessions = createSessionStore({ db, clock, withDeviceKey });
  const challenges = createChallengeStore({ db, clock });

  return {
    sessions,
    challenges,

    async add({ email, passwordHash, deviceKey, assurance = 'self_asserted' }) {
      const account = { id: randomId(), assurance, createdAt: clock.now() };
      const { numInsertedOrUpdatedRows: added } = await db
        .insertInto('accounts')
        .values({
          ...account,
          passwordHash,
          emailHash: emailHash(email),
          encryptedEmail: keyring.encrypt(email),
          encryptedDeviceKey: keyring.encrypt(JSON.stringify(deviceKey)),
        })
        .onConflict((conflict) => conflict.column('emailHash').doNothing())
        .executeTakeFirst();
      if (!added) throw new CodedError('email_taken', 'This address already has an account.');
      return { ...account, email, ...deviceKey };
    },

    async findByEmail(typed) {
      const email = normalizeEmail(typed);
      const row = await db
        .selectFrom('accounts')
        .select(['id', 'passwordHash', 'encryptedDeviceKey', 'assurance', 'createdAt'])
        .where('emailHash', '=', emailHash(email))
        .executeTakeFirst();
      return row && { ...withDeviceKey(row), email };
    },

    async setAssurance(id, assurance) {
      await db.updateTable('accounts').set({ assurance }).where('id', '=', id).execute();
    },

    async purge() {
      await sessions.purge();
      await challenges.purge();
    },
  };
}
