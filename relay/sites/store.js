import { CodedError } from '../../protocol/index.js';
import { randomId, randomSecret, secretHash } from '../crypto/tokens.js';
import { prepareRow } from '../storage/prepare.js';
import { checkSiteDomain, checkSiteName } from './identity.js';

export function createSiteStore({ db, clock }) {
  const selectByKey = prepareRow(db, ($) =>
    db
      .selectFrom('sites')
      .select(['id', 'name', 'domain', 'verified'])
      .where('apiKeyHash', '=', $.apiKeyHash),
  );
  const selectVerified = prepareRow(db, ($) =>
    db.selectFrom('sites').select('id').where('domain', '=', $.domain).where('verified', '=', 1),
  );

  /** Throws when an unverified site names the domain of a verified one. */
  async function checkMayUseDomain({ domain, verified }) {
    if (!verified && (await selectVerified({ domain }))) {
      throw new CodedError('domain_taken', `${domain} belongs to a verified site.`);
    }
  }

  return {
    checkMayUseDomain,

    async add({ name, domain, verified = false }) {
      const site = {
        id: randomId(),
        name: checkSiteName(name),
        domain: checkSiteDomain(domain),
        verified: verified ? 1 : 0,
      };
      await checkMayUseDomain(site);
      const apiKey = `idv_${randomSecret()}`;
      await db
        .insertInto('sites')
        .values({ ...site, apiKeyHash: secretHash(apiKey), createdAt: clock.now() })
        .execute();
      return { id: site.id, apiKey };
    },

    async findByApiKey(apiKey) {
      const row = await selectByKey({ apiKeyHash: secretHash(apiKey) });
      return row && { ...row, verified: row.verified === 1 };
    },
  };
}
