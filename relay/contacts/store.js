import { randomUUID } from 'node:crypto';
import { CodedError, fieldSource, isFieldValue } from '../../protocol/index.js';
import { prepareRow } from '../storage/prepare.js';

/** Verified contacts. `kind` is the field's name, and `value` has that field's form. */
export function createContactStore({ db, keyring, clock }) {
  // The account is hashed in, so the table does not show that two accounts share a contact.
  const valueHash = (accountId, { kind, value }) =>
    keyring.keyedHash('contact', accountId, kind, value);
  const selectByHash = prepareRow(db, ($) =>
    db.selectFrom('contacts').select('id').where('valueHash', '=', $.valueHash),
  );

  return {
    async addVerified(accountId, { kind, value }) {
      if (fieldSource(kind) !== 'contact' || !isFieldValue(kind, value)) {
        throw new CodedError('invalid_request', 'Give a lower-case address or an E.164 number.');
      }
      const verifiedAt = clock.now();
      const { id } = await db
        .insertInto('contacts')
        .values({
          id: randomUUID(),
          accountId,
          kind,
          valueHash: valueHash(accountId, { kind, value }),
          encryptedValue: keyring.encrypt(value),
          verifiedAt,
        })
        .onConflict((conflict) => conflict.column('valueHash').doUpdateSet({ verifiedAt }))
        .returning('id')
        .executeTakeFirstOrThrow();
      return { id, kind, value, verifiedAt };
    },

    isVerified: async (accountId, contact) =>
      Boolean(await selectByHash({ valueHash: valueHash(accountId, contact) })),
  };
}
