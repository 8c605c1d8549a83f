import { saveProfile, setSignedInProfileId } from './vault/profiles';
import { sealJson, unsealJson } from './vault/seal';
import { openVault } from './vault/vault';

const TOKEN_LABEL = 'token';

// The only place that holds the vault key and the token. Neither enters the store.
let open = null;

/** `{profile, vault, token}` while the wallet is unlocked, else null. */
export const currentSession = () => open;

/** Starts a session with a token that the relay has just issued. */
export async function beginSession({ profile, key }, { token, account }) {
  const vault = openVault(profile.id, key);
  await vault.put('account', 'self', account);
  await saveProfile({ ...profile, sealedToken: await sealJson(key, token, TOKEN_LABEL) });
  await setSignedInProfileId(profile.id);
  open = { profile, vault, token };
}

export async function resumeSession({ profile, key }) {
  const token = await unsealJson(key, profile.sealedToken, TOKEN_LABEL);
  open = { profile, vault: openVault(profile.id, key), token };
}

export function lockSession() {
  open = null;
}

/** Forgets the token. The vault stays for the next sign-in. */
export async function endSession() {
  const profile = open?.profile;
  lockSession();
  await setSignedInProfileId(null);
  if (profile) await saveProfile({ ...profile, sealedToken: null });
}
