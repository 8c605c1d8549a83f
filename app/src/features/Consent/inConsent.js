import { inSession, isCurrentVault } from '../Session/inSession';

/**
 * Like `inSession`, for the request on screen. `show` dispatches only while that request is
 * still the one on screen, so a slow step can never change a later request's Consent.
 */
export const inConsent = (work) =>
  inSession((session) => {
    const { link } = session.getState().incoming;
    const isCurrent = () =>
      isCurrentVault(session.vault) && session.getState().incoming.link === link;
    const show = (...actions) =>
      actions.forEach((action) => isCurrent() && session.dispatch(action));
    return work({ ...session, link, isCurrent, show });
  });
