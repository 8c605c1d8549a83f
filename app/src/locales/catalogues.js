import auth from './auth.json';
import common from './common.json';
import enrolment from './enrolment.json';
import home from './home.json';

/** One file an area, each with all four languages. */
export const CATALOGUES = [auth, common, enrolment, home];
