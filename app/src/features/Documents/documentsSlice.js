import { createSlice } from '@reduxjs/toolkit';
import { inSession } from '../Session/inSession';
import { walletOpened } from '../Session/sessionSlice';

const newestFirst = (documents) =>
  [...documents].sort((a, b) => (a.verifiedAt < b.verifiedAt ? 1 : -1));

export const documentsSlice = createSlice({
  name: 'documents',
  initialState: [],
  reducers: {
    saved: (documents, { payload }) =>
      newestFirst([payload, ...documents.filter(({ id }) => id !== payload.id)]),
  },
  extraReducers: (builder) =>
    builder.addCase(walletOpened, (_, { payload }) => newestFirst(payload.documents)),
});

/** The photo has an entry of its own, so that it is read only where it is shown or compared. */
export const saveDocument = (document, photo) =>
  inSession(async ({ vault, dispatch }) => {
    if (photo) await vault.put('photos', document.id, photo);
    await vault.put('documents', document.id, document);
    dispatch(documentsSlice.actions.saved(document));
  });
