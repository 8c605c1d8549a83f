import SignIn from './SignIn';
import SignUp from './SignUp';
import Unlock from './Unlock';
import Welcome from './Welcome';

export const signedOutScreens = { Welcome, SignUp, SignIn };
export const lockedScreens = { Unlock };
