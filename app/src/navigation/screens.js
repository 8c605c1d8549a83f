import { lockedScreens, signedOutScreens } from '@/screens/Auth';
import { documentScreens } from '@/screens/Document';
import Home from '@/screens/Home/Home';

/** The screens of each session status, by route name. The first is where it starts. */
export const SCREENS = {
  signedOut: signedOutScreens,
  locked: lockedScreens,
  unlocked: { Home, ...documentScreens },
};
