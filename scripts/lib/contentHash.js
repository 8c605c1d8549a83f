import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const NEVER_INPUT = /^(node_modules|test|\..*)$/;

function* filesAt(root, path, except) {
  const stats = statSync(join(root, path), { throwIfNoEntry: false });
  if (!stats || except.includes(path)) return;
  if (!stats.isDirectory()) return yield path;
  for (const name of readdirSync(join(root, path)).sort()) {
    if (!NEVER_INPUT.test(name)) yield* filesAt(root, `${path}/${name}`, except);
  }
}

/** One hash of the names and contents of the files at `inputs`, leaving out tests and `except`. */
export function contentHash(root, { inputs, except = [] }) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap((input) => [...filesAt(root, input, except)])) {
    const content = readFileSync(join(root, file));
    hash.update(`${file}\0${content.length}\0`).update(content);
  }
  return hash.digest('hex');
}
