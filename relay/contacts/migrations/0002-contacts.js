import { ownedBy, primaryKey, required, unique } from '../../storage/columns.js';

export async function up({ schema }) {
  await schema
    .createTable('contacts')
    .addColumn('id', 'text', primaryKey)
    .addColumn('accountId', 'text', ownedBy('accounts.id'))
    .addColumn('kind', 'text', required)
    .addColumn('valueHash', 'text', unique)
    .addColumn('encryptedValue', 'text', required)
    .addColumn('verifiedAt', 'bigint', required)
    .execute();
  await schema.createIndex('contactsByAccount').on('contacts').column('accountId').execute();
}
