import { base64 } from '@scure/base';
import { fetchSpecimenFile } from './specimens.web';

/** The issuers to trust, as DER certificates. The demo trusts its own test authority alone. */
export const loadTrustAnchors = async (signal) =>
  (await fetchSpecimenFile('anchors.json', signal)).map((anchor) => base64.decode(anchor));
