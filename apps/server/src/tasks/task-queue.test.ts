import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { PgBoss } from 'pg-boss';
import { pino } from 'pino';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../../../dev/server/databases.ts';
import { connectDatabase } from '../database/connect-database.ts';
import { startTaskQueue } from './task-queue.ts';

const logger = pino({ level: 'error' });
const databaseUrl = await createTemporaryDatabase();
const database = connectDatabase(databaseUrl, logger);
const taskQueue = await startTaskQueue(databaseUrl, logger);

afterAll(async () => {
  await taskQueue.stop();
  await database.destroy();
  await dropDatabase(databaseUrl);
});

test("one business's slow tasks do not delay another's", async () => {
  const [slowBusinessId, otherBusinessId] = [randomUUID(), randomUUID()];
  for (let index = 0; index < 10; index++) await taskQueue.enqueue(database, slowBusinessId, { name: 'syncXero' });
  await taskQueue.enqueue(database, otherBusinessId, { name: 'syncXero' });
  const slowResponse = Promise.withResolvers<void>();
  onTestFinished(() => slowResponse.resolve());
  const finishedBusinessIds: string[] = [];

  await taskQueue.startWorker('syncXero', async ({ businessId }) => {
    if (businessId === slowBusinessId) await slowResponse.promise;
    finishedBusinessIds.push(businessId);
  });

  await expect.poll(() => finishedBusinessIds).toEqual([otherBusinessId]);
});

test('a task that a killed process left active for a minute is queued again', async () => {
  await taskQueue.enqueue(database, randomUUID(), { name: 'sendDueReminders' });
  const otherProcess = await new PgBoss({ connectionString: databaseUrl, supervise: false, schedule: false }).start();
  onTestFinished(() => otherProcess.stop());
  const [task] = await otherProcess.fetch('sendDueReminders');
  await sql`update pgboss.job set heartbeat_on = now() - interval '1 minute' where id = ${task?.id}`.execute(database);

  await otherProcess.supervise('sendDueReminders');

  expect(await otherProcess.findJobs('sendDueReminders')).toMatchObject([{ state: 'retry' }]);
});
