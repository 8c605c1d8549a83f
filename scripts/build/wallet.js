import { copyFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { ROOT, runNode } from '../lib/shell.js';

const APP = join(ROOT, 'app');
const OUTPUT = join(ROOT, 'build/wallet');

const resolveFrom = (file, name) => createRequire(file).resolve(name);

/** Exports the app's web build, with the QR decoder that it would otherwise load from a CDN. */
export default async function buildWallet() {
  const manifest = join(APP, 'package.json');
  runNode(
    [resolveFrom(manifest, 'expo/bin/cli'), 'export', '--platform', 'web', '--output-dir', OUTPUT],
    { cwd: APP, env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production' } },
  );
  // The decoder must be of the very release that barcode-detector was built with.
  const detector = resolveFrom(manifest, 'barcode-detector/ponyfill');
  const decoder = resolveFrom(detector, 'zxing-wasm/reader/zxing_reader.wasm');
  copyFileSync(decoder, join(OUTPUT, 'zxing_reader.wasm'));
}
