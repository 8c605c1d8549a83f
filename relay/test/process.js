import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const IDV = fileURLToPath(new URL('../../bin/idv.js', import.meta.url));

/** Runs `idv` to its end with only these settings. */
export const idv = (args, env) => promisify(execFile)(process.execPath, [IDV, ...args], { env });

/** Starts a Node program and waits for output that matches `ready`, whose first group is `found`. */
export async function startNode(t, args, env, ready) {
  const child = spawn(process.execPath, args, { env, stdio: ['ignore', 'pipe', 'pipe', 'ipc'] });
  const closed = once(child, 'close');
  async function stop(signal) {
    child.kill(signal);
    return (await closed)[0];
  }
  t.after(() => stop('SIGKILL'));

  let output = '';
  const found = await new Promise((resolve, reject) => {
    function onData(chunk) {
      output += chunk;
      const match = ready.exec(output);
      if (match) resolve(match[1]);
    }
    child.stdout.on('data', onData);
    child.stderr.on('data', onData);
    closed.then(() => reject(new Error(`Ended before it was ready:\n${output}`)), reject);
  });
  return { found, child, stop, output: () => output };
}

export const LISTENING = /listening at (http:[^"]+)"/;

/** A real `idv serve` on a free port. */
export async function serve(t, env) {
  const { found: url, ...rest } = await startNode(
    t,
    [IDV, 'serve'],
    { PORT: 0, ...env },
    LISTENING,
  );
  return { url, ...rest };
}
