import { accountsApi } from '@/services/relay/accounts';
import { callRelay } from '@/services/relay/relayApi';
import { currentSession, endSession, lockSession, resumeSession } from '@/services/session';
import { signedInProfileId, unlockProfile } from '@/services/vault/profiles';
import { selectLocale } from '../Settings/useLocale';
import { walletClosed, walletOpened } from './sessionSlice';

export const unlockPrompt = (state) => ({ title: selectLocale(state).t('auth.unlockPrompt') });

export const restoreSession = () => async (dispatch) => {
  dispatch(walletClosed({ status: (await signedInProfileId()) ? 'locked' : 'signedOut' }));
};

/** Reads what Home needs. History and photos are read when they are wanted. */
export const openWallet = () => async (dispatch) => {
  const { vault } = currentSession();
  try {
    const [account, documents, contacts] = await Promise.all([
      vault.get('account', 'self'),
      vault.list('documents'),
      vault.get('contacts', 'all'),
    ]);
    dispatch(walletOpened({ account, documents, contacts: contacts ?? [] }));
  } catch (error) {
    lockSession();
    throw error;
  }
};

export const unlock = () => async (dispatch, getState) => {
  await resumeSession(await unlockProfile(await signedInProfileId(), unlockPrompt(getState())));
  await dispatch(openWallet());
};

export const leaveSession =
  ({ rejected = false } = {}) =>
  (dispatch) => {
    const ended = endSession();
    dispatch(walletClosed({ status: 'signedOut', rejected }));
    return ended;
  };

/** Works offline too: the phone forgets the token whether or not the relay hears of it. */
export const signOut = (signal) => async (dispatch) => {
  await dispatch(callRelay(accountsApi.signOut, undefined, signal)).catch(() => {});
  await dispatch(leaveSession());
};
