import { openLink } from '@/services/links';
import { toastError } from '../toast';

export const backToSite = () => (dispatch, getState) =>
  openLink(getState().consent.returnUrl).catch((error) => dispatch(toastError(error)));
