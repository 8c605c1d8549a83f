import { createSlice } from '@reduxjs/toolkit';
import { walletOpened } from '../Session/sessionSlice';

/** The vault's copy of the account's contacts: `{id, kind, value, status, verifiedAt}`. */
export const contactsSlice = createSlice({
  name: 'contacts',
  initialState: [],
  reducers: {},
  extraReducers: (builder) => builder.addCase(walletOpened, (_, { payload }) => payload.contacts),
});
