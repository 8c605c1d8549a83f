import * as accounts from './migrations/0001-accounts.js';
import { accountRoutes } from './routes.js';
import { createAccountStore } from './store.js';

export default {
  name: 'accounts',
  migrations: { '0001-accounts': accounts },
  createStore: createAccountStore,
  routes: [accountRoutes],
};
