import { primaryKey, required, unique } from '../../storage/columns.js';

export async function up({ schema }) {
  await schema
    .createTable('sites')
    .addColumn('id', 'text', primaryKey)
    .addColumn('name', 'text', required)
    .addColumn('domain', 'text', required)
    .addColumn('verified', 'integer', required)
    .addColumn('apiKeyHash', 'text', unique)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await schema.createIndex('sitesByDomain').on('sites').column('domain').execute();
}
