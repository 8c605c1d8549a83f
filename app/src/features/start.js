import { onForeground } from '@/services/foreground';
import { onLink } from '@/services/links';
import { receiveLink } from './Consent/openRequest';
import { purgeResults } from './Consent/results';
import { restoreSession } from './Session/session';
import { loadSettings } from './Settings/settingsSlice';
import { toastError } from './toast';

async function launch(dispatch) {
  await dispatch(loadSettings());
  await dispatch(restoreSession());
  await purgeResults();
}

/** Everything that begins at launch. Returns the way to stop listening. */
export const start = () => (dispatch) => {
  const launched = launch(dispatch);
  const takeLink = (text) =>
    launched
      .then(() => dispatch(receiveLink(text, 'link')))
      .catch((error) => dispatch(toastError(error)));
  const stops = [onLink(takeLink), onForeground(purgeResults)];
  return () => stops.forEach((stop) => stop());
};
