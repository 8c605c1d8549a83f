import { ageOverYears, fieldSource, isFieldValue } from '@protocol';
import { isExpired } from '../Documents/status';
import { isAgeOver } from './age';

/** Where a field's value comes from: `document`, `email`, `phone` or `device`; null if unknown. */
export const sourceOf = (name) => (fieldSource(name) === 'contact' ? name : fieldSource(name));

// From furthest to nearest to usable, so that the default document has the easiest remedy.
const DOCUMENT_PROBLEMS = Object.entries({
  wrong_document_type: ({ type }, { documentTypes }) =>
    documentTypes && !documentTypes.includes(type),
  chip_not_verified: ({ chipAuth }) => chipAuth !== 'passed',
  document_expired: (document, _, today) => isExpired(document, today),
  face_mismatch: ({ faceMatch }) => faceMatch === 'no_match',
  face_check_needed: ({ faceMatch }, { requireFaceMatch }) =>
    requireFaceMatch && faceMatch !== 'match',
});

function documentValue(document, name, today) {
  const years = ageOverYears(name);
  if (years) return isAgeOver(document.birthDate, years, today);
  if (name === 'name') return [document.givenNames, document.surname].filter(Boolean).join(' ');
  return document[name === 'documentType' ? 'type' : name];
}

function describeDocument(document, request, today) {
  const found = DOCUMENT_PROBLEMS.findIndex(([, applies]) => applies(document, request, today));
  const problem = DOCUMENT_PROBLEMS[found]?.[0] ?? null;
  const answer = (name) => {
    if (problem) return { unavailable: problem };
    const value = documentValue(document, name, today);
    return isFieldValue(name, value) ? { value } : { unavailable: 'not_in_document' };
  };
  const answered = (names) =>
    names.filter((name) => sourceOf(name) === 'document' && !answer(name).unavailable).length;
  const { id, type, issuingCountry, documentNumber } = document;
  return {
    option: { id, type, issuingCountry, documentNumber, problem },
    answer,
    rank: [
      answered(request.requestedFields),
      answered(request.optionalFields),
      problem ? found : DOCUMENT_PROBLEMS.length,
    ],
  };
}

const bestFirst = (a, b) => a.rank.map((mark, index) => b.rank[index] - mark).find(Boolean) ?? 0;

const unavailable = (reason) => ({
  selectedId: null,
  options: [],
  answer: () => ({ unavailable: reason }),
});

function documentSource({ request, holder, choices, today }) {
  if (holder.assurance !== 'attested' && !request.acceptUnattested)
    return unavailable('device_not_attested');
  if (holder.documents.length === 0) return unavailable('no_document');
  const documents = holder.documents.map((document) => describeDocument(document, request, today));
  const selected =
    documents.find(({ option }) => option.id === choices.document) ??
    [...documents].sort(bestFirst)[0];
  return {
    selectedId: selected.option.id,
    options: documents.map(({ option }) => option),
    answer: selected.answer,
  };
}

function contactSource({ holder, choices }, wanted) {
  const options = holder.contacts
    .filter(
      ({ kind, status, value }) =>
        kind === wanted && status === 'verified' && isFieldValue(kind, value),
    )
    .map(({ id, value }) => ({ id, value }));
  const selected = options.find(({ id }) => id === choices[wanted]) ?? options[0];
  if (!selected) return unavailable(`no_${wanted}`);
  return { selectedId: selected.id, options, answer: () => ({ value: selected.value }) };
}

/** The one item of a kind that answers: `{selectedId, options, answer(name)}`. */
export function chooseSource(kind, context) {
  if (kind === 'document') return documentSource(context);
  if (kind === 'email' || kind === 'phone') return contactSource(context, kind);
  if (kind === 'device')
    return { selectedId: null, options: [], answer: () => ({ value: context.holder.deviceKeyId }) };
  return unavailable('unknown_field');
}
