import { createSlice } from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  // `status` is starting, signedOut, locked or unlocked.
  initialState: { status: 'starting', account: null, rejected: false },
  reducers: {
    walletOpened: (_, { payload }) => ({
      status: 'unlocked',
      account: payload.account,
      rejected: false,
    }),
    walletClosed: (_, { payload }) => ({ account: null, rejected: false, ...payload }),
  },
});

export const { walletOpened, walletClosed } = sessionSlice.actions;
