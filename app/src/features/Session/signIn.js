import {
  CodedError,
  isAcceptablePassword,
  loginText,
  normalizeEmail,
  PASSWORD_LENGTH,
} from '@protocol';
import { keystore } from '@/services/keystore';
import { accountsApi } from '@/services/relay/accounts';
import { callRelay } from '@/services/relay/relayApi';
import { beginSession } from '@/services/session';
import {
  createProfile,
  findProfileId,
  removeProfile,
  unlockProfile,
} from '@/services/vault/profiles';
import { selectLocale } from '../Settings/useLocale';
import { openWallet, unlockPrompt } from './session';

/** What is wrong with each typed field, in words. Empty when the form can be sent. */
export const credentialProblems = ({ email, password }, t) => ({
  ...(!normalizeEmail(email) && { email: t('errors.invalid_email') }),
  ...(!isAcceptablePassword(password) && { password: t('auth.passwordRule', PASSWORD_LENGTH) }),
});

export const signUp = (typed, signal) => async (dispatch, getState) => {
  const email = normalizeEmail(typed.email);
  const prompt = { title: selectLocale(getState()).t('auth.protectPrompt') };
  // After a lost reply the relay may hold the first attempt's key, so a second attempt keeps it.
  const knownId = await findProfileId(email);
  const keys = await (knownId ? unlockProfile(knownId, prompt) : createProfile(email, prompt));
  const { publicKey, id } = keys.profile.signingKey;
  const body = { email, password: typed.password, devicePublicKey: publicKey, deviceKeyId: id };
  try {
    await beginSession(keys, await dispatch(callRelay(accountsApi.signUp, body, signal)));
  } catch (error) {
    if (error.refused && error.code !== 'email_taken' && !knownId)
      await removeProfile(keys.profile);
    throw error;
  }
  await dispatch(openWallet());
};

export const signIn = (typed, signal) => async (dispatch, getState) => {
  const email = normalizeEmail(typed.email);
  const profileId = await findProfileId(email);
  if (!profileId) throw new CodedError('not_on_this_phone');
  const keys = await unlockProfile(profileId, unlockPrompt(getState()));
  const { challenge } = await dispatch(callRelay(accountsApi.challenge, undefined, signal));
  const prompt = { title: selectLocale(getState()).t('auth.signIn') };
  const signature = await keystore.sign(
    keys.profile.signingKey.alias,
    loginText(challenge),
    prompt,
  );
  const body = { email, password: typed.password, challenge, signature };
  await beginSession(keys, await dispatch(callRelay(accountsApi.signIn, body, signal)));
  await dispatch(openWallet());
};
