import { ownedBy, primaryKey, required } from '../../storage/columns.js';

export async function up({ schema }) {
  await schema
    .createTable('requests')
    .addColumn('id', 'text', primaryKey)
    .addColumn('siteId', 'text', ownedBy('sites.id'))
    .addColumn('terms', 'text', required)
    .addColumn('ticketHash', 'text', required)
    .addColumn('sealingKey', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('sealedResult', 'text')
    .addColumn('answerHash', 'text')
    .addColumn('expiresAt', 'bigint', required)
    .addColumn('purgeAt', 'bigint', required)
    .execute();
  await schema.createIndex('requestsByPurge').on('requests').column('purgeAt').execute();
}
