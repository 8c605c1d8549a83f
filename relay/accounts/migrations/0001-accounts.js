import { ownedBy, primaryKey, required, unique } from '../../storage/columns.js';

export async function up({ schema }) {
  await schema
    .createTable('accounts')
    .addColumn('id', 'text', primaryKey)
    .addColumn('emailHash', 'text', unique)
    .addColumn('encryptedEmail', 'text', required)
    .addColumn('passwordHash', 'text')
    .addColumn('encryptedDeviceKey', 'text', required)
    .addColumn('assurance', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();

  await schema
    .createTable('sessions')
    .addColumn('tokenHash', 'text', primaryKey)
    .addColumn('accountId', 'text', ownedBy('accounts.id'))
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await schema.createIndex('sessionsByAccount').on('sessions').column('accountId').execute();
  await schema.createIndex('sessionsByExpiry').on('sessions').column('expiresAt').execute();

  await schema
    .createTable('challenges')
    .addColumn('challengeHash', 'text', primaryKey)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
}
