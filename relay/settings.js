import { z } from 'zod';
import { CodedError } from '../protocol/index.js';

const PORT = 'must be a whole number from 0 to 65535';
const SCALE = 'must be a number above 0';

const Environment = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number(PORT).int(PORT).min(0, PORT).max(65535, PORT).default(3000),
  IDV_PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be an http or https address', abort: true })
    .transform((text) => new URL(text))
    .refine((url) => url.href === url.origin + url.pathname, 'must have no query or credentials')
    .transform((url) => url.href.replace(/\/+$/, ''))
    .optional(),
  IDV_DATA_DIR: z.string().default('.idv'),
  IDV_RATE_LIMIT_SCALE: z.coerce.number(SCALE).positive(SCALE).default(1),
  DATABASE_URL: z.never('is not supported: this relay stores its data in SQLite').optional(),
});

/** The relay's settings from environment variables. An empty variable counts as unset. */
export function readSettings(env = process.env) {
  const given = Object.keys(Environment.shape).map((name) => [
    name,
    env[name]?.trim() || undefined,
  ]);
  const { data, error } = Environment.safeParse(Object.fromEntries(given));
  if (error) {
    const problems = error.issues.map(({ path, message }) => `${path[0]} ${message}.`);
    throw new CodedError('invalid_settings', problems.join('\n'));
  }
  return {
    host: data.HOST,
    port: data.PORT,
    publicUrl: data.IDV_PUBLIC_URL,
    dataDir: data.IDV_DATA_DIR,
    rateLimitScale: data.IDV_RATE_LIMIT_SCALE,
  };
}
