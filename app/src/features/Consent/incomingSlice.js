import { createSlice } from '@reduxjs/toolkit';

const initialState = { link: null, choices: {}, settled: false };

/**
 * The request that the holder is dealing with, as ids alone, so that it can outlast the lock
 * and a sign-in. `link` is `{id, via}`, and `via` is `scanner` or `link`.
 */
export const incomingSlice = createSlice({
  name: 'incoming',
  initialState,
  reducers: {
    linkArrived: (_, { payload }) => ({ ...initialState, link: payload }),
    sourceChosen(state, { payload: { kind, id } }) {
      state.choices[kind] = id;
    },
    optionalSwitched(state, { payload: { name, on } }) {
      state.choices.optional = { ...state.choices.optional, [name]: on };
    },
    linkSettled(state) {
      state.settled = true;
    },
    consentClosed: () => initialState,
  },
});

export const { linkArrived, sourceChosen, optionalSwitched, linkSettled, consentClosed } =
  incomingSlice.actions;
