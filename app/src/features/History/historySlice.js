import { createSlice, original } from '@reduxjs/toolkit';
import { inSession } from '../Session/inSession';
import { toastError } from '../toast';

// Entries are sealed a page at a time, so that a write costs the same however long History is.
const PAGE_SIZE = 100;
const PAGES_KEPT = 100;
const COLLECTION = 'history';

const pageOf = (entry) => Math.floor(entry.number / PAGE_SIZE);
const pageId = (page) => String(page).padStart(8, '0');

function withEntry(entries, entry) {
  const index = entries.findLastIndex(({ id }) => id === entry.id);
  return index < 0
    ? [...entries, entry]
    : entries.map((other, at) => (at === index ? entry : other));
}

export const historySlice = createSlice({
  name: 'history',
  // `entries` is oldest first, and null until it has been read from the vault.
  initialState: { entries: null, sending: {} },
  reducers: {
    loaded(state, { payload }) {
      state.entries ??= payload;
    },
    entrySaved(state, { payload }) {
      state.entries = withEntry(original(state).entries, payload);
    },
    sendingChanged(state, { payload: { id, sending } }) {
      state.sending[id] = sending;
    },
  },
});

export const { entrySaved, sendingChanged } = historySlice.actions;

/** An outcome is sent, unconfirmed (it may have been delivered), declined, expired or failed. */
export const mayBeWithSite = ({ outcome }) => outcome === 'sent' || outcome === 'unconfirmed';

export const selectEntry = (state, id) =>
  state.history.entries?.findLast((entry) => entry.id === id);
export const nextEntryNumber = (state) => (state.history.entries.at(-1)?.number ?? -1) + 1;
export const selectLastUsed = (state, requesterId) =>
  state.history.entries.findLast(
    (entry) => entry.requesterId === requesterId && mayBeWithSite(entry),
  )?.at;

export const loadHistory = () =>
  inSession(async ({ vault, dispatch, getState }) => {
    if (getState().history.entries) return;
    dispatch(historySlice.actions.loaded((await vault.list(COLLECTION)).flat()));
  });

export async function writeEntry(vault, entry) {
  const page = pageOf(entry);
  const startsPage = entry.number % PAGE_SIZE === 0;
  if (startsPage && page > PAGES_KEPT)
    await vault.remove(COLLECTION, pageId(page - PAGES_KEPT - 1));
  await vault.update(COLLECTION, pageId(page), (entries = []) => withEntry(entries, entry));
}

/** Shows the entry at once; a full store must not keep the holder from declining. */
export const settleEntry = (entry) =>
  inSession(({ vault, dispatch }) => {
    dispatch(entrySaved(entry));
    return writeEntry(vault, entry).catch((error) => dispatch(toastError(error)));
  });
