import { freeze } from '@reduxjs/toolkit';
import { dateOf } from '../Documents/status';
import { chooseSource, sourceOf } from './sources';

/** What a site can tell from the answer beyond its values and its own ID for the holder. */
function alsoLearned(sentRows, request, holder) {
  const sends = (source) => sentRows.some((row) => row.source === source);
  return Object.entries({
    chip: sends('document') && !request.requireFaceMatch,
    chipAndFace: sends('document') && request.requireFaceMatch,
    documentType: sends('document') && request.documentTypes,
    contact: sends('email') || sends('phone'),
    deviceKey: sends('device'),
    attested: holder.assurance === 'attested',
    unattested: holder.assurance !== 'attested',
  }).flatMap(([fact, applies]) => (applies ? [fact] : []));
}

/**
 * The one frozen object that Consent draws and that the device key signs.
 *
 * `holder` is `{documents, contacts, deviceKeyId, assurance}`. `choices` is
 * `{document?, email?, phone?}` by id, with `optional` as `{[fieldName]: true}`.
 * `now` is the relay's time.
 */
export function buildDisclosure({ request, holder, choices, now }) {
  const asked =
    request.mode === 'disclose' ? [...request.requestedFields, ...request.optionalFields] : [];
  const context = { request, holder, choices, today: dateOf(now) };
  const sources = Object.fromEntries(
    [...new Set(asked.map(sourceOf))].map((kind) => [kind, chooseSource(kind, context)]),
  );

  const rows = [...new Set(asked)].map((name) => {
    const source = sourceOf(name);
    const { value = null, unavailable = null } = sources[source].answer(name);
    const optional = !request.requestedFields.includes(name);
    const sent = !unavailable && (!optional || choices.optional?.[name] === true);
    return { name, source, value, unavailable, optional, sent };
  });
  const sentRows = rows.filter(({ sent }) => sent);
  const missing = rows.filter(({ optional, sent }) => !optional && !sent).map(({ name }) => name);

  return freeze(
    {
      requestId: request.id,
      nonce: request.nonce,
      deviceKeyId: holder.deviceKeyId,
      rows,
      fields: sentRows.map(({ name, value }) => ({ name, value })),
      sources: Object.fromEntries(
        Object.entries(sources).map(([kind, { selectedId, options }]) => [
          kind,
          { selectedId, options },
        ]),
      ),
      alsoLearned: alsoLearned(sentRows, request, holder),
      missing,
      canApprove: missing.length === 0 && now < Date.parse(request.expiresAt),
    },
    true,
  );
}
