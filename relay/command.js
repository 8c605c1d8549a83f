import { createRelay } from './index.js';
import { readSettings } from './settings.js';

/** `idv serve` */
export async function serve() {
  const { host, port, ...options } = readSettings();
  const relay = await createRelay({ ...options, logger: true });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => relay.close());
  await relay.listen({ host, port });
}
