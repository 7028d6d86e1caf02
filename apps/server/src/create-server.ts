import type { Logger } from 'pino';
import { connectDatabase } from './database/connect-database.ts';
import { createKeyedMutex } from './database/keyed-mutex.ts';
import { migrateDatabase } from './database/migrate-database.ts';
import { createTokenCipher } from './database/token-cipher.ts';
import type { Dependencies, MapTiles } from './dependencies.ts';
import { ACCOUNT_CLEANUP_CRON, retryCleanups } from './features/account/account-cleanups.ts';
import { discardOrphanedFiles } from './features/account/discard-orphaned-files.ts';
import { emailBankDetailsChange } from './features/business/email-bank-details-change.ts';
import { closeStaleCheckouts } from './features/card-payments/reconcile-checkouts.ts';
import { expireDelivery } from './features/documents/finish-delivery.ts';
import { deleteUnusedFiles, enqueueFileDeletions, UNUSED_FILES_CRON } from './features/files/delete-unused-files.ts';
import { enqueueReminders, REMINDER_CRON, sendDueReminders } from './features/invoices/automatic-reminders.ts';
import { emailReceipt } from './features/invoices/send-follow-up.ts';
import { enqueueSeriesExtensions, EXTEND_SERIES_CRON, extendBusinessSeries } from './features/jobs/extend-series.ts';
import { checkPushReceipts, pushNotification } from './features/notifications/push-notifications.ts';
import { endTracking } from './features/visits/tracking-sessions.ts';
import { CHECK_DOMAINS_CRON, enqueueDomainChecks, runDomainCheck } from './features/website/domains/check-domain.ts';
import { routeCustomDomains } from './features/website/domains/route-custom-domains.ts';
import { enqueueXeroSyncs, syncXeroIfDue, XERO_SYNC_CRON } from './features/xero/schedule-syncs.ts';
import { createApp, type App } from './http/create-app.ts';
import { deleteExpiredRateLimits, RATE_LIMIT_CLEANUP_CRON } from './http/rate-limit.ts';
import { registerOpenApi } from './http/status-routes.ts';
import { registerRoutes } from './routes.ts';
import type { Services } from './services/services.ts';
import { startChangeListener } from './sync/change-listener.ts';
import { startTaskQueue } from './tasks/task-queue.ts';
import { createWorkerThread } from './worker/worker-thread.ts';

export interface ServerOptions {
  databaseUrl: string;
  publicUrl: string;
  trustedProxies: string[];
  signInRequestsPerMinute: number;
  mapTiles: MapTiles;
  tokenEncryptionKey: Uint8Array;
  logger: Logger;
  services: Services;
}

/** Migrates the database, starts the task workers and returns the app, not yet listening. Closing it stops them all. */
export async function createServer({
  databaseUrl,
  logger,
  services,
  tokenEncryptionKey,
  trustedProxies,
  ...settings
}: ServerOptions): Promise<{ app: App; dependencies: Dependencies }> {
  const database = connectDatabase(databaseUrl, logger);
  await migrateDatabase(database);
  const taskQueue = await startTaskQueue(databaseUrl, logger);
  const changeListener = await startChangeListener(databaseUrl, logger);
  const tokenCipher = createTokenCipher(tokenEncryptionKey);
  const fileStorage = discardOrphanedFiles(services.fileStorage, database);
  const dependencies = {
    ...services,
    ...settings,
    fileStorage,
    database,
    taskQueue,
    changeListener,
    rowLockMutex: createKeyedMutex(),
    workerThread: createWorkerThread(),
    tokenCipher,
    logger,
  };

  await taskQueue.startWorker('emailBankDetailsChange', (task) => emailBankDetailsChange(dependencies, task));
  await taskQueue.startWorker('expireDelivery', (task) => expireDelivery(dependencies, task));
  await taskQueue.startWorker('expireCheckouts', async (task) => void (await closeStaleCheckouts(dependencies, task)));
  await taskQueue.startWorker('emailReceipt', (task) => emailReceipt(dependencies, task));
  await taskQueue.startWorker('sendDueReminders', (task) => sendDueReminders(dependencies, task));
  await taskQueue.schedule('enqueueReminders', REMINDER_CRON, () => enqueueReminders(dependencies));
  await taskQueue.startWorker('syncXero', (task) => syncXeroIfDue(dependencies, task));
  await taskQueue.schedule('enqueueXeroSyncs', XERO_SYNC_CRON, () => enqueueXeroSyncs(dependencies));
  await taskQueue.startWorker('pushNotification', (task) => pushNotification(dependencies, task));
  await taskQueue.startWorker('checkPushReceipts', (task) => checkPushReceipts(dependencies, task));
  await taskQueue.startWorker('checkDomain', (task) => runDomainCheck(dependencies, task));
  await taskQueue.schedule('enqueueDomainChecks', CHECK_DOMAINS_CRON, () => enqueueDomainChecks(dependencies));
  await taskQueue.startWorker('endTracking', (task) => endTracking(dependencies, task));
  await taskQueue.startWorker('expireTracking', (task) => endTracking(dependencies, task));
  await taskQueue.startWorker('extendBusinessSeries', (task) => extendBusinessSeries(dependencies, task));
  await taskQueue.schedule('enqueueSeriesExtensions', EXTEND_SERIES_CRON, () => enqueueSeriesExtensions(dependencies));
  await taskQueue.startWorker('deleteUnusedFiles', (task) => deleteUnusedFiles(dependencies, task));
  await taskQueue.schedule('enqueueFileDeletions', UNUSED_FILES_CRON, () => enqueueFileDeletions(dependencies));
  await taskQueue.schedule('retryAccountCleanups', ACCOUNT_CLEANUP_CRON, () => retryCleanups(dependencies));
  await taskQueue.schedule('deleteExpiredRateLimits', RATE_LIMIT_CLEANUP_CRON, () =>
    deleteExpiredRateLimits(dependencies),
  );

  const app = createApp(logger, trustedProxies);
  await routeCustomDomains(app, createApp(logger, trustedProxies), dependencies);
  await registerOpenApi(app, dependencies);
  registerRoutes(app, dependencies);
  // Long polls end with the listener, and must end before the HTTP server can close.
  app.addHook('preClose', () => changeListener.stop());
  app.addHook('onClose', async () => {
    await taskQueue.stop();
    await dependencies.workerThread.stop();
    await database.destroy();
  });
  return { app, dependencies };
}
