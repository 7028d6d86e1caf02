import { afterAll, beforeAll, expect, test } from 'vitest';
import { defineFaultTests } from '../dev/testing/faults/define-fault-tests.ts';
import { startFaultySystem } from '../dev/testing/faults/faulty-system.ts';
import { runFaultRounds } from '../dev/testing/faults/run-fault-rounds.ts';
import { Workload } from '../dev/testing/faults/workload.ts';

// Covers the 2 minutes until a delivery expires, and then a retry.
const TASK_POLL_OPTIONS = { timeout: 5 * 60_000, interval: 2000 };

const system = await startFaultySystem();
afterAll(() => system.close());

const workload = new Workload(system);
beforeAll(() => runFaultRounds(system, workload, { seed: 2, roundCount: 200 }), 60 * 60_000);

defineFaultTests(system, workload);

async function queryRows(text: string): Promise<object[]> {
  return (await system.database.query<object>(text)).rows;
}

test('the faults interrupted every activity', () => {
  console.table(workload.interruptionCounts);

  expect(Object.values(workload.interruptionCounts)).not.toContain(0);
});

test('every queued task finishes', async () => {
  const listUnfinishedTasks = () =>
    queryRows("select name, state, output from pgboss.job where data ? 'businessId' and state <> 'completed'");

  await expect.poll(listUnfinishedTasks, TASK_POLL_OPTIONS).toEqual([]);

  console.table(await queryRows('select name, count(*), sum(retry_count) as retries from pgboss.job group by name'));
});

test('every delivery has an outcome', async () => {
  const listOpenDeliveries = () => queryRows("select id from deliveries where status = 'sending'");

  await expect.poll(listOpenDeliveries, TASK_POLL_OPTIONS).toEqual([]);

  console.table(await queryRows('select purpose, status, count(*) from deliveries group by purpose, status'));
});
