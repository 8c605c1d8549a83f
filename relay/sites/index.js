import * as sites from './migrations/0003-sites.js';
import { createSiteStore } from './store.js';

export default {
  name: 'sites',
  migrations: { '0003-sites': sites },
  createStore: createSiteStore,
};
