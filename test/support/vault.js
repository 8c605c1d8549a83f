import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const folder = (path) => fileURLToPath(new URL(`../../${path}`, import.meta.url));

// The app has no back door. This is a second copy of its own services, run in the same page, so it
// reaches the vault as the app does: through the keystore and a prompt, which it answers itself.
const OPEN_VAULT = `
  import { promptStandIn } from './promptStandIn';
  import { signedInProfileId, unlockProfile } from './vault/profiles';
  import { openVault } from './vault/vault';

  promptStandIn.subscribe(() => promptStandIn.current()?.confirm());
  globalThis.openVaultForTest = async () => {
    const { profile, key } = await unlockProfile(await signedInProfileId(), {});
    return openVault(profile.id, key);
  };
`;

let bundling;
const bundle = () =>
  (bundling ??= build({
    stdin: { contents: OPEN_VAULT, resolveDir: folder('app/src/services') },
    alias: { '@': folder('app/src'), '@protocol': folder('protocol'), '@chip': folder('chip') },
    resolveExtensions: ['.web.js', '.js'],
    bundle: true,
    write: false,
  }).then(({ outputFiles }) => outputFiles[0].text));

/** The signed-in account's vault: `get`, `list`, `put` and `remove`, as in the app. */
export function vaultOf(page) {
  const method =
    (name) =>
    async (...args) => {
      await page.evaluate(await bundle());
      return page.evaluate(
        async (call) => (await globalThis.openVaultForTest())[call.name](...call.args),
        { name, args },
      );
    };
  return Object.fromEntries(['get', 'list', 'put', 'remove'].map((name) => [name, method(name)]));
}
