import { range, shuffle } from 'es-toolkit';
import getPort from 'get-port';

/**
 * Returns a free loopback port for a server that needs its URL before it listens. The port is below the ephemeral
 * range, from which the system could give it to another socket in the meantime.
 */
export function findFreePort(): Promise<number> {
  return getPort({ host: '127.0.0.1', port: shuffle(range(11_000, 32_000)) });
}
