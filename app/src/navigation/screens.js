import { lockedScreens, signedOutScreens } from '@/screens/Auth';
import { documentScreens } from '@/screens/Document';
import Consent from '@/screens/Consent/Consent';
import History from '@/screens/History/History';
import HistoryDetail from '@/screens/History/HistoryDetail';
import Home from '@/screens/Home/Home';
import Scanner from '@/screens/Scanner/Scanner';
import Settings from '@/screens/Settings/Settings';

/** The screens of each session status, by route name. The first is where it starts. */
export const SCREENS = {
  signedOut: signedOutScreens,
  locked: lockedScreens,
  unlocked: { Home, Scanner, Consent, History, HistoryDetail, Settings, ...documentScreens },
};
