import { decodePayload } from '@protocol';
import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { Provider } from 'react-redux';
import { consentSlice } from '@/features/Consent/consentSlice';
import { buildDisclosure } from '@/features/Consent/disclosure';
import { linkArrived, sourceChosen } from '@/features/Consent/incomingSlice';
import { startRelayClock } from '@/features/Consent/relayClock';
import { historySlice } from '@/features/History/historySlice';
import { walletOpened } from '@/features/Session/sessionSlice';
import Review from '@/screens/Consent/Review';
import { keystore } from '@/services/keystore';
import { createStore } from '@/store/store';
import { mixes } from './support/mixes';

jest.mock('@/services/session', () => {
  const session = { vault: {}, profile: { signingKey: { alias: 'sign' } } };
  return { currentSession: () => session };
});
// The prompt never ends: this test is about the bytes that reach it.
jest.mock(
  '@/services/keystore',
  () => ({ keystore: { sign: jest.fn(() => new Promise(() => {})) } }),
  { virtual: true },
);
jest.mock('@/services/crypto', () => ({}), { virtual: true });
jest.mock('@/services/storage', () => ({}), { virtual: true });
jest.mock('@/services/secureStore', () => ({}), { virtual: true });
jest.mock('@/services/direction', () => ({}), { virtual: true });
jest.mock('@/services/relayUrl', () => ({}), { virtual: true });

function showConsent({ request, holder: { documents, contacts, ...account }, choices }) {
  const store = createStore();
  store.dispatch(walletOpened({ account, documents, contacts }));
  store.dispatch(historySlice.actions.loaded([]));
  store.dispatch(linkArrived({ id: request.id, via: 'scanner' }));
  for (const kind of ['document', 'email', 'phone'])
    store.dispatch(sourceChosen({ kind, id: choices[kind] }));
  store.dispatch(
    consentSlice.actions.loaded({ request, clock: startRelayClock(request.serverTime) }),
  );
  render(
    <Provider store={store}>
      <NavigationContainer>
        <Review />
      </NavigationContainer>
    </Provider>,
  );
}

const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));
const inWords = (value) => (typeof value === 'boolean' ? (value ? 'Yes' : 'No') : value);
const sendsSomething = (mix) => {
  const { canApprove, fields } = buildDisclosure(mix);
  return canApprove && fields.length > 0;
};

beforeAll(() => jest.useFakeTimers());

test('the rendered rows are the signed bytes', () => {
  for (const mix of fc.sample(mixes.filter(sendsSomething), { seed: 2, numRuns: 200 })) {
    keystore.sign.mockClear();
    showConsent(mix);
    expect(screen.queryAllByRole('switch', { checked: true })).toEqual([]);
    for (const name of mix.request.optionalFields.filter(
      (each) => mix.choices.optional[each] === true,
    )) {
      const withheld = screen.queryByTestId(`withheld-${name}`);
      if (withheld) fireEvent.press(withheld);
    }
    const shown = screen.getAllByTestId(/^value-/).map((row) => [row.props.testID, textOf(row)]);

    fireEvent.press(screen.getByText(/^Approve \d/));
    const [[, signedPayload]] = keystore.sign.mock.calls;
    const signed = decodePayload(signedPayload).fields.map(({ name, value }) => [
      `value-${name}`,
      inWords(value),
    ]);
    expect(shown.sort()).toEqual(signed.sort());
    screen.unmount();
  }
});
