import { TRACKING_DURATION_MINUTES, type Task } from '@trade-service/domain';
import { sql } from 'kysely';
import { fromKysely, PgBoss } from 'pg-boss';
import type { Logger } from 'pino';
import type { Database } from '../database/database-schema.ts';

type TaskName = Task['name'];
export type QueuedTask<Name extends TaskName> = Extract<Task, { name: Name }> & { businessId: string };

export interface TaskQueue {
  /** The task exists only if `transaction` commits. */
  enqueue(transaction: Database, businessId: string, task: Task): Promise<void>;
  /** A task whose handler throws is retried with backoff. */
  startWorker<Name extends TaskName>(name: Name, handle: (task: QueuedTask<Name>) => Promise<void>): Promise<void>;
  /** Runs `handle` at each time of `cron`, in UTC, in one of the server's processes. */
  schedule(name: string, cron: string, handle: () => Promise<void>): Promise<void>;
  /** Deletes the business's tasks in every state, if `transaction` commits. */
  deleteBusinessTasks(transaction: Database, businessId: string): Promise<void>;
  stop(): Promise<void>;
}

const queueOptions = {
  retryLimit: 12,
  retryDelay: 5,
  retryBackoff: true,
  // A task whose process was killed stops its heartbeat, and is retried at pg-boss's next check, within a minute.
  heartbeatSeconds: 30,
  // Only a handler that hangs in a live process reaches this. A first Xero sync can exceed the default of 15 minutes.
  expireInSeconds: 60 * 60,
};

// A business gets one of a queue's workers at a time, so its backlog or slow provider leaves the rest to the others.
const workerOptions = { localConcurrency: 4, localGroupConcurrency: 1, burstWhenBatchFull: true };

const startDelaySeconds: Record<TaskName, number> = {
  emailBankDetailsChange: 0,
  // Longer than a delivery can take, given the email and SMS timeouts.
  expireDelivery: 120,
  expireCheckouts: 0,
  emailReceipt: 0,
  sendDueReminders: 0,
  syncXero: 0,
  pushNotification: 0,
  // Expo advises this wait, for Apple and Google to answer.
  checkPushReceipts: 15 * 60,
  extendBusinessSeries: 0,
  checkDomain: 0,
  deleteUnusedFiles: 0,
  endTracking: 0,
  expireTracking: TRACKING_DURATION_MINUTES * 60 + 5,
};

export async function startTaskQueue(databaseUrl: string, logger: Logger): Promise<TaskQueue> {
  const boss = new PgBoss({ connectionString: databaseUrl, max: 3 });
  boss.on('error', (error) => logger.error({ err: error }, 'Task queue failed'));
  await boss.start();
  for (const name of Object.keys(startDelaySeconds)) await boss.createQueue(name, queueOptions);

  return {
    async enqueue(transaction, businessId, task) {
      const options = {
        startAfter: startDelaySeconds[task.name],
        group: { id: businessId },
        db: fromKysely(transaction.withoutPlugins()),
      };
      await boss.send(task.name, { ...task, businessId }, options);
    },

    async startWorker<Name extends TaskName>(name: Name, handle: (task: QueuedTask<Name>) => Promise<void>) {
      await boss.work<QueuedTask<Name>>(name, workerOptions, async (queuedTasks) => {
        for (const { data } of queuedTasks) await handle(data);
      });
    },

    async deleteBusinessTasks(transaction, businessId) {
      // pg-boss deletes by id or by queue only.
      await sql`delete from pgboss.job where data->>'businessId' = ${businessId}`.execute(transaction);
    },

    async schedule(name, cron, handle) {
      await boss.createQueue(name, queueOptions);
      await boss.schedule(name, cron);
      await boss.work(name, { pollingIntervalSeconds: 30 }, handle);
    },

    stop: () => boss.stop(),
  };
}
