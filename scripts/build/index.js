import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { contentHash } from '../lib/contentHash.js';
import { ROOT, say } from '../lib/shell.js';

const SHARED = {
  inputs: ['package-lock.json', 'protocol', 'chip', 'demo'],
  except: ['demo/command.js', 'demo/server', 'demo/site', 'demo/testing'],
};

// The step `name` is the default export of ./<name>.js, and writes build/<name>/.
const STEPS = [
  { name: 'specimens', doing: 'Making the test authority and the specimen documents' },
  {
    name: 'wallet',
    doing: 'Building the browser wallet, which takes about a minute',
    inputs: ['app', 'vision'],
    except: ['app/android', 'app/ios'],
  },
];

async function buildIfStale({ name, doing, inputs = [], except = [] }) {
  const output = join(ROOT, 'build', name);
  const stamp = `${output}.sha256`;
  const hash = contentHash(ROOT, {
    inputs: [`scripts/build/${name}.js`, ...SHARED.inputs, ...inputs],
    except: [...SHARED.except, ...except],
  });
  if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === hash) return;

  say(doing);
  rmSync(stamp, { force: true });
  const { default: build } = await import(`./${name}.js`);
  await build();
  writeFileSync(stamp, hash);
}

/** Runs the steps whose inputs changed: all of them, or those in `names`. */
export async function buildStaleSteps(names = []) {
  const known = STEPS.map(({ name }) => name);
  const unknown = names.filter((name) => !known.includes(name));
  if (unknown.length) {
    throw new Error(`No build step is called ${unknown.join(', ')}. Steps: ${known.join(', ')}.`);
  }
  for (const step of STEPS) {
    if (!names.length || names.includes(step.name)) await buildIfStale(step);
  }
}
