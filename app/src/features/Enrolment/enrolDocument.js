import { checkDocument, readChip } from '@chip';
import { CodedError } from '@protocol';
import { base64 } from '@scure/base';
import { randomBytes } from '@/services/crypto';
import { withChip } from '@/services/nfc';
import { randomId } from '@/services/randomId';
import { loadTrustAnchors } from '@/services/trustAnchors';
import { saveDocument } from '../Documents/documentsSlice';
import { inSession } from '../Session/inSession';

const IDENTITY = ['type', 'issuingCountry', 'documentNumber', 'expiryDate'];

/** A match counts only against a photo that the issuer signed; scanning again clears no mismatch. */
const keptFaceMatch = (earlier) =>
  earlier?.chipAuth === 'passed' || earlier?.faceMatch === 'no_match'
    ? earlier.faceMatch
    : 'not_done';

async function readAndCheck(key, { signal, onProgress }) {
  try {
    const trustAnchors = await loadTrustAnchors(signal);
    const read = (transceive) => readChip(transceive, key, { onProgress, randomBytes });
    const reading = await withChip(read, signal);
    const now = new Date();
    const checked = await checkDocument(reading, { trustAnchors, now, birthYear: key.birthYear });
    if (!signal.aborted) return { ...checked, verifiedAt: now.toISOString() };
  } catch (error) {
    if (!signal.aborted) throw error;
  }
  throw new CodedError('cancelled');
}

/**
 * Reads the chip, checks it and saves the document; an unfinished read saves nothing.
 * Resolves to `{document, reason, keptEarlier}`: a scan that did not pass never replaces one that did.
 */
export const enrolDocument = (key, options) =>
  inSession(async ({ dispatch, getState }) => {
    const { fields, photo, chipAuth, reason, verifiedAt } = await readAndCheck(key, options);
    const earlier = getState().documents.find((saved) =>
      IDENTITY.every((name) => saved[name] === fields[name]),
    );
    const id = earlier?.id ?? randomId();
    const document = { id, ...fields, chipAuth, faceMatch: keptFaceMatch(earlier), verifiedAt };
    const keptEarlier = earlier?.chipAuth === 'passed' && chipAuth !== 'passed';
    if (!keptEarlier) {
      const stored = { format: photo.format, base64: base64.encode(photo.bytes) };
      await dispatch(saveDocument(document, stored));
    }
    return { document, reason, keptEarlier };
  });
