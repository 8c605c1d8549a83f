import { CodedError } from '@protocol';
import { currentSession } from '@/services/session';

export const isCurrentVault = (vault) => currentSession()?.vault === vault;

/**
 * Makes a thunk of `work({vault, profile, dispatch, getState})`. Work that outlives its session
 * can finish its vault writes, but its `dispatch` goes dead: nothing personal re-enters the store.
 */
export const inSession = (work) => async (dispatch, getState) => {
  const session = currentSession();
  if (!session) throw new CodedError('cancelled');
  const { vault, profile } = session;
  const whileOpen = (action) => (isCurrentVault(vault) ? dispatch(action) : undefined);
  return work({ vault, profile, dispatch: whileOpen, getState });
};
