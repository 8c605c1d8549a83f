import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Every file under `folder`, as `{place, bytes}`. */
export const filesUnder = (folder) =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .map((place) => ({ place, bytes: readFileSync(place) }));

// Runs in the page. A database may compress its files, so their bytes alone would prove too little.
async function dumpStorage() {
  const done = (request) =>
    new Promise((resolve, reject) => {
      request.onsuccess = () => resolve(request.result);
      request.onerror = () => reject(request.error);
    });
  const found = [];
  async function collect(place, value) {
    if (value instanceof Blob) return collect(place, await value.arrayBuffer());
    if (ArrayBuffer.isView(value)) return collect(place, value.buffer);
    if (value instanceof ArrayBuffer) return found.push([place, [...new Uint8Array(value)]]);
    if (Object(value) !== value) return found.push([place, String(value)]);
    for (const part of Object.entries(value).flat()) await collect(place, part);
  }
  await collect('localStorage', { ...localStorage });
  await collect('sessionStorage', { ...sessionStorage });
  await collect('cookies', document.cookie);
  for (const { name } of await indexedDB.databases()) {
    const database = await done(indexedDB.open(name));
    for (const storeName of database.objectStoreNames) {
      const store = database.transaction(storeName).objectStore(storeName);
      const entries = await Promise.all([done(store.getAllKeys()), done(store.getAll())]);
      await collect(`IndexedDB ${name}`, entries);
    }
    database.close();
  }
  return found;
}

/** Every key and value that the page's origin has stored, as `{place, bytes}`. */
export const storageOf = async (page) =>
  (await page.evaluate(dumpStorage)).map(([place, value]) => ({
    place,
    bytes: Buffer.from(value),
  }));

// Base64 spells a text in one of three ways, by where it starts; its ends mix with its neighbours.
const inBase64 = (text, alphabet) =>
  [0, 1, 2].map((skip) => {
    const bytes = Buffer.from(text).subarray(skip);
    return Buffer.from(bytes.subarray(0, bytes.length - (bytes.length % 3)).toString(alphabet));
  });

const spellingsOf = (text) => [
  Buffer.from(text),
  Buffer.from(text, 'utf16le'),
  Buffer.from(text, 'utf16le').swap16(),
  Buffer.from(Buffer.from(text).toString('hex')),
  ...inBase64(text, 'base64'),
  ...inBase64(text, 'base64url'),
];

/**
 * Where each value stands in UTF-8, UTF-16, hex or base64, as "value in place". Random bytes
 * would hold a value of fewer than eight characters by chance.
 */
export function findValues(sources, values) {
  const found = values.flatMap((value) => {
    const spellings = spellingsOf(value);
    return sources
      .filter(({ bytes }) => spellings.some((spelling) => bytes.includes(spelling)))
      .map(({ place }) => `${value} in ${place}`);
  });
  return [...new Set(found)];
}
