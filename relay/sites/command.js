import { openStorage } from '../index.js';
import { readSettings } from '../settings.js';

/** `idv site add` */
export async function addSite({ name, domain, verified, json }) {
  const { stores, close } = await openStorage(readSettings());
  try {
    const { id, apiKey } = await stores.sites.add({ name, domain, verified });
    console.log(
      json
        ? JSON.stringify({ id, apiKey })
        : `Site id: ${id}\nAPI key: ${apiKey}\nKeep the key now: it cannot be shown again.`,
    );
  } finally {
    await close();
  }
}
