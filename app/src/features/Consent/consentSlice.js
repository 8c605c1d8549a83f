import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { consentClosed, linkArrived } from './incomingSlice';

const initialState = {
  // loading, then review, then signing, then ended. A cancelled prompt goes back to review.
  phase: 'loading',
  request: null,
  clock: null,
  approved: null,
  // Once ended: the History entry that tells the outcome, or the error that kept the request shut.
  entryId: null,
  error: null,
};

export const consentSlice = createSlice({
  name: 'consent',
  initialState,
  reducers: {
    openAgain: () => initialState,
    loaded: (_, { payload: { request, clock } }) => ({
      ...initialState,
      phase: 'review',
      request,
      clock,
    }),
    signing: (state, { payload }) => ({
      ...state,
      phase: 'signing',
      approved: payload,
      error: null,
    }),
    notSigned: (state, { payload }) => ({
      ...state,
      phase: 'review',
      approved: null,
      error: payload,
    }),
    ended: (state, { payload: { entryId = null, error = null } }) => ({
      ...state,
      phase: 'ended',
      approved: null,
      entryId,
      error,
    }),
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(linkArrived, consentClosed), () => initialState),
});

export const { openAgain } = consentSlice.actions;
