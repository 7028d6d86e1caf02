import { EventEmitter } from 'node:events';
import pg from 'pg';
import type { Logger } from 'pino';

export const CHANGE_CHANNEL = 'business_changed';

const RECONNECT_DELAY_MS = 1000;

export interface ChangeListener {
  /** Calls `listener` when the business may have changed, in any server process. Returns the unsubscribe function. */
  subscribe(businessId: string, listener: () => void): () => void;
  stop(): Promise<void>;
}

export async function startChangeListener(databaseUrl: string, logger: Logger): Promise<ChangeListener> {
  const emitter = new EventEmitter().setMaxListeners(0);
  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isStopped = false;

  const logError = (error: unknown): void => logger.warn({ err: error }, 'Change listener connection failed');
  const notifyAll = (): void => emitter.eventNames().forEach((businessId) => emitter.emit(businessId));

  async function connectClient(): Promise<void> {
    client = new pg.Client({
      connectionString: databaseUrl,
      keepAlive: true,
      keepAliveInitialDelayMillis: 30_000,
      connectionTimeoutMillis: 10_000,
    });
    client.on('notification', ({ payload = '' }) => emitter.emit(payload));
    client.on('error', logError);
    client.once('end', () => {
      if (!isStopped) reconnectTimer = setTimeout(() => void connectClient().catch(logError), RECONNECT_DELAY_MS);
    });
    await client.connect();
    await client.query(`listen ${CHANGE_CHANNEL}`);
    // Notifications sent while disconnected are lost.
    notifyAll();
  }
  await connectClient();

  return {
    subscribe(businessId, listener) {
      // A poll that was still authenticating at `stop` would otherwise outlast the shutdown's grace period.
      if (isStopped) listener();
      emitter.on(businessId, listener);
      return () => emitter.off(businessId, listener);
    },

    async stop() {
      isStopped = true;
      clearTimeout(reconnectTimer);
      notifyAll();
      await client.end();
    },
  };
}
