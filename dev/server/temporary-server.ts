import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pino, type Logger } from 'pino';
import type { App } from '../../apps/server/src/http/create-app.ts';
import type { Clock } from '../../apps/server/src/services/services.ts';
import { createDevServer, type DevServer } from './create-dev-server.ts';
import { createTemporaryDatabase, dropDatabase } from './databases.ts';
import { findFreePort } from './find-free-port.ts';

export interface TemporaryServer extends DevServer {
  url: string;
  databaseUrl: string;
  storageDirectory: string;
  close: () => Promise<void>;
}

interface TemporaryServerOptions {
  clock: Clock;
  logger?: Logger;
  /** Fills the empty database before the server migrates it. */
  prepareDatabase?: (databaseUrl: string) => Promise<void>;
  /** Adds routes or hooks before the server listens. */
  configure?: (app: App) => void;
}

/** Starts the dev server on loopback, with a database and a storage directory that `close` removes. */
export async function startTemporaryServer({
  clock,
  logger = pino({ level: 'error' }),
  prepareDatabase,
  configure,
}: TemporaryServerOptions): Promise<TemporaryServer> {
  const databaseUrl = await createTemporaryDatabase();
  await prepareDatabase?.(databaseUrl);
  const storageDirectory = await mkdtemp(join(tmpdir(), 'trade-service-'));
  const host = '127.0.0.1';
  const port = await findFreePort();
  const url = `http://${host}:${port}`;

  const server = await createDevServer({ databaseUrl, storageDirectory, publicUrl: url, clock, logger });
  configure?.(server.app);
  await server.app.listen({ host, port });

  return {
    ...server,
    url,
    databaseUrl,
    storageDirectory,
    async close() {
      server.app.server.close().closeAllConnections();
      await server.app.close();
      await dropDatabase(databaseUrl);
      await rm(storageDirectory, { recursive: true });
    },
  };
}
