import * as database from 'idb-keyval';

const store = database.createStore('id-wallet', 'storage');

export const storage = {
  get: async (key) => (await database.get(key, store)) ?? null,
  getMany: (keys) => database.getMany(keys, store),
  set: (key, text) => database.set(key, text, store),
  remove: (keys) => database.delMany(keys, store),
  keys: () => database.keys(store),
};
