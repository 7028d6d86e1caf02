import type { Logger } from 'pino';
import { connectDatabase } from './database/connect-database.ts';
import { migrateDatabase } from './database/migrate-database.ts';
import type { Dependencies } from './dependencies.ts';
import { emailBankDetailsChange } from './features/business/email-bank-details-change.ts';
import { expireDelivery } from './features/documents/finish-delivery.ts';
import { createApp, type App } from './http/create-app.ts';
import { registerRoutes } from './routes.ts';
import type { Services } from './services/services.ts';
import { startChangeListener } from './sync/change-listener.ts';
import { startTaskQueue } from './tasks/task-queue.ts';

export interface ServerOptions {
  databaseUrl: string;
  publicUrl: string;
  logger: Logger;
  services: Services;
}

/** Migrates the database, starts the task workers and returns the app, not yet listening. Closing it stops them all. */
export async function createServer({
  databaseUrl,
  publicUrl,
  logger,
  services,
}: ServerOptions): Promise<{ app: App; dependencies: Dependencies }> {
  const database = connectDatabase(databaseUrl, logger);
  await migrateDatabase(database);
  const taskQueue = await startTaskQueue(databaseUrl, logger);
  const changeListener = await startChangeListener(databaseUrl, logger);
  const dependencies = { ...services, database, taskQueue, changeListener, logger, publicUrl };

  await taskQueue.startWorker('emailBankDetailsChange', (task) => emailBankDetailsChange(dependencies, task));
  await taskQueue.startWorker('expireDelivery', (task) => expireDelivery(dependencies, task));

  const app = createApp(logger);
  registerRoutes(app, dependencies);
  // Long polls end with the listener, and must end before the HTTP server can close.
  app.addHook('preClose', () => changeListener.stop());
  app.addHook('onClose', async () => {
    await taskQueue.stop();
    await database.destroy();
  });
  return { app, dependencies };
}
