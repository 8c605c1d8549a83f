import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { consentSlice } from '@/features/Consent/consentSlice';
import { incomingSlice } from '@/features/Consent/incomingSlice';
import { contactsSlice } from '@/features/Contacts/contactsSlice';
import { documentsSlice } from '@/features/Documents/documentsSlice';
import { historySlice } from '@/features/History/historySlice';
import { leaveSession } from '@/features/Session/session';
import { sessionSlice, walletClosed } from '@/features/Session/sessionSlice';
import { settingsSlice } from '@/features/Settings/settingsSlice';
import { relayApi, sessionRejected } from '@/services/relay/relayApi';

const slices = combineSlices(
  consentSlice,
  contactsSlice,
  documentsSlice,
  historySlice,
  incomingSlice,
  relayApi,
  sessionSlice,
  settingsSlice,
);

// What is not named here leaves memory when the wallet locks or signs out.
const impersonal = ({ settings, incoming }) => ({
  settings,
  ...(!incoming.settled && { incoming }),
});
const reducer = (state, action) =>
  slices(walletClosed.match(action) ? impersonal(state) : state, action);

export function createStore() {
  const listener = createListenerMiddleware();
  listener.startListening({
    actionCreator: sessionRejected,
    effect: (_, { dispatch }) => dispatch(leaveSession({ rejected: true })),
  });
  return configureStore({
    reducer,
    // A debugger's action log would keep personal values after the lock.
    devTools: false,
    middleware: (defaults) => defaults().prepend(listener.middleware).concat(relayApi.middleware),
  });
}
