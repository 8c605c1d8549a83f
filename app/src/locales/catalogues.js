import auth from './auth.json';
import common from './common.json';
import consent from './consent.json';
import enrolment from './enrolment.json';
import history from './history.json';
import home from './home.json';
import scanner from './scanner.json';

/** One file an area, each with all four languages. */
export const CATALOGUES = [auth, common, consent, enrolment, history, home, scanner];
