import { sha256 } from '@noble/hashes/sha2.js';
import { CodedError, deviceKeyIdOf, spkiToPem } from '@protocol';
import { hex, utf8 } from '@scure/base';
import { randomBytes } from '../crypto';
import { keystore } from '../keystore';
import { randomId } from '../randomId';
import { secureStore } from '../secureStore';
import { storage } from '../storage';
import { importKey, KEY_BYTES } from './seal';
import { vaultEntries } from './vault';

// A profile is one account's keys on this phone: `{version, id, signingKey, wrappedKey, sealedToken}`.
export const VAULT_VERSION = 1;

const INDEX = 'profiles';
const itemName = (id) => `profile.${id}`;
const wrappingAlias = (id) => `wrap.${id}`;
const emailHash = (id, email) => hex.encode(sha256(utf8.decode(`${id}:${email}`)));

const readIndex = async () =>
  JSON.parse(await storage.get(INDEX)) ?? { emails: {}, signedInId: null };
const changeIndex = async (change) => {
  const index = await readIndex();
  await storage.set(INDEX, JSON.stringify({ ...index, ...change(index) }));
};

async function readProfile(id) {
  const profile = JSON.parse(await secureStore.get(itemName(id)));
  if (!profile) throw new CodedError('keys_lost');
  if (profile.version !== VAULT_VERSION) throw new CodedError('vault_too_new');
  return profile;
}

export const saveProfile = (profile) =>
  secureStore.set(itemName(profile.id), JSON.stringify(profile));

export const signedInProfileId = async () => (await readIndex()).signedInId;
export const setSignedInProfileId = (signedInId) => changeIndex(() => ({ signedInId }));

export async function findProfileId(email) {
  const { emails } = await readIndex();
  return Object.keys(emails).find((id) => emails[id] === emailHash(id, email)) ?? null;
}

/** Makes the keys of a new, empty vault. Returns `{profile, key}`. */
export async function createProfile(email, prompt) {
  const id = randomId();
  const alias = `sign.${id}`;
  const keyBytes = randomBytes(KEY_BYTES);
  try {
    const { spki } = await keystore.createSigningKey(alias);
    await keystore.createWrappingKey(wrappingAlias(id));
    const profile = {
      version: VAULT_VERSION,
      id,
      signingKey: { alias, id: deviceKeyIdOf(spki), publicKey: spkiToPem(spki) },
      wrappedKey: await keystore.wrap(wrappingAlias(id), keyBytes, prompt),
      sealedToken: null,
    };
    await saveProfile(profile);
    await changeIndex(({ emails }) => ({ emails: { ...emails, [id]: emailHash(id, email) } }));
    return { profile, key: await importKey(keyBytes) };
  } catch (error) {
    await Promise.all([alias, wrappingAlias(id)].map(keystore.remove));
    throw error;
  }
}

/** Prompts, then returns `{profile, key}`. */
export async function unlockProfile(id, prompt) {
  const profile = await readProfile(id);
  return {
    profile,
    key: await importKey(await keystore.unwrap(wrappingAlias(id), profile.wrappedKey, prompt)),
  };
}

/** Removes the keys first: whatever an interruption leaves behind is then unreadable. */
export async function removeProfile({ id, signingKey }) {
  await Promise.all([signingKey.alias, wrappingAlias(id)].map(keystore.remove));
  const entries = (await vaultEntries()).filter(({ profileId }) => profileId === id);
  await storage.remove(entries.map(({ name }) => name));
  await secureStore.remove(itemName(id));
  await changeIndex(({ emails, signedInId }) => ({
    emails: { ...emails, [id]: undefined },
    signedInId: signedInId === id ? null : signedInId,
  }));
}
