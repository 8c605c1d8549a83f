import { holderRoutes } from './holderRoutes.js';
import * as requests from './migrations/0004-requests.js';
import { siteRoutes } from './siteRoutes.js';
import { createRequestStore } from './store.js';

export default {
  name: 'requests',
  migrations: { '0004-requests': requests },
  createStore: createRequestStore,
  routes: [holderRoutes, siteRoutes],
};
