import type { Logger } from 'pino';
import type { Database } from './database/database-schema.ts';
import type { KeyedMutex } from './database/keyed-mutex.ts';
import type { TokenCipher } from './database/token-cipher.ts';
import type { Services } from './services/services.ts';
import type { ChangeListener } from './sync/change-listener.ts';
import type { TaskQueue } from './tasks/task-queue.ts';
import type { WorkerThread } from './worker/worker-thread.ts';

/** Everything that routes and task handlers use. `createServer` constructs it once. */
export interface Dependencies extends Services {
  database: Database;
  taskQueue: TaskQueue;
  changeListener: ChangeListener;
  rowLockMutex: KeyedMutex;
  workerThread: WorkerThread;
  tokenCipher: TokenCipher;
  logger: Logger;
  /** The origin of the links that clients receive. */
  publicUrl: string;
  mapTiles: MapTiles;
  /** Per IP address. */
  signInRequestsPerMinute: number;
}

export interface MapTiles {
  /** The URL of a raster tile, with `{z}`, `{x}` and `{y}` in its path. */
  urlTemplate: string;
  attribution: string;
}
