import { restoreSession } from './Session/session';
import { loadSettings } from './Settings/settingsSlice';

/** Everything that happens once, at launch. */
export const start = () => async (dispatch) => {
  await dispatch(loadSettings());
  await dispatch(restoreSession());
};
