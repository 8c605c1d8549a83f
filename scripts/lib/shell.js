import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../../', import.meta.url));

/** Progress goes to standard error, which leaves standard output to `npm pack` and the like. */
export const say = (line) => console.error(`▸ ${line}`);

/** Runs a program in the checkout, showing its output. Throws when it fails. */
export function run(program, args, { cwd = ROOT, env, stdout = process.stderr } = {}) {
  const { status, signal, error } = spawnSync(program, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: ['ignore', stdout, 'inherit'],
  });
  if (status !== 0) {
    const command = [program, ...args].join(' ').slice(0, 160);
    throw new Error(`${command} failed (${error?.message ?? signal ?? `exit code ${status}`}).`);
  }
}

export const runNode = (args, options) => run(process.execPath, args, options);

/** Under `npm run` this is the same npm, which also spares Windows a shell for npm.cmd. */
export function runNpm(args, options) {
  const npm = process.env.npm_execpath;
  return npm ? runNode([npm, ...args], options) : run('npm', args, options);
}
