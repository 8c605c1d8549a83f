import { equalBytes } from '@noble/curves/utils.js';
import { certificateCountry } from './data/countries.js';
import { documentFields, parseDg1 } from './data/dg1.js';
import { parseDg2 } from './data/dg2.js';
import { verdict } from './passive/verdicts.js';
import { verifySecurityObject } from './passive/verifySecurityObject.js';

const READ_GROUPS = [1, 2];
/** The keys for chip and active authentication, with which a chip proves that it is no copy. */
const COPY_CHECK_GROUPS = [14, 15];

function judge(files, zone, sod) {
  if (!sod.hashes) return sod;
  const isListed = (group) =>
    sod.hashes.has(group) && equalBytes(sod.hashes.get(group), sod.hash(files[`dg${group}`]));
  if (!READ_GROUPS.every(isListed)) return verdict('data_changed');
  if (sod.status !== 'passed') return sod;
  const country = certificateCountry(zone.issuingCountry);
  if (!country || sod.country !== country) return verdict('wrong_country');
  // The signed list decides this, since a copy could hide the files themselves.
  if (COPY_CHECK_GROUPS.some((group) => sod.hashes.has(group))) {
    return verdict('copy_check_unavailable');
  }
  return sod;
}

/**
 * Passive authentication of what `readChip` returned. Gives `{fields, photo, chipAuth, reason}`;
 * the fields are the issuer's word only when `chipAuth` is `passed`.
 */
export async function checkDocument({ files }, { trustAnchors, now, birthYear }) {
  const zone = parseDg1(files.dg1);
  const sod = await verifySecurityObject(files.sod, { trustAnchors, now });
  const { status, reason } = judge(files, zone, sod);
  return {
    fields: documentFields(zone, { now, birthYear }),
    photo: parseDg2(files.dg2),
    chipAuth: status,
    reason,
  };
}
