import * as database from 'idb-keyval';

const store = database.createStore('id-wallet-secure', 'items');

export const secureStore = {
  get: async (key) => (await database.get(key, store)) ?? null,
  set: (key, text) => database.set(key, text, store),
  remove: (key) => database.del(key, store),
};
