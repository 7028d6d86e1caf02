import { range } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';
import { createWorkerThread, type ThreadCall } from './worker-thread.ts';

const workerThread = createWorkerThread();
afterAll(() => workerThread.stop());

function buildCall(functionSource: string, ...parameters: unknown[]): ThreadCall {
  const moduleSource = `export default ${functionSource}`;
  return { moduleUrl: `data:text/javascript,${encodeURIComponent(moduleSource)}`, exportName: 'default', parameters };
}

const emptyCall = buildCall('() => null');
const infiniteCall = { ...buildCall('() => { for (;;); }'), timeoutMs: 1 };

test('a Buffer reaches the thread as a Buffer', async () => {
  const call = buildCall("({ logo }) => logo.toString('hex')", { logo: Buffer.from([1, 255]) });

  expect(await workerThread.run('business', call)).toBe('01ff');
});

test('a Buffer returns from the thread as a Buffer', async () => {
  const call = buildCall('() => Buffer.from([1, 255])');

  expect(await workerThread.run('business', call)).toStrictEqual(Buffer.from([1, 255]));
});

test("a business's call does not wait for another's backlog", async () => {
  const businessIds = [...range(5).map(() => 'backlogged'), 'other'];
  const finishedIds: string[] = [];

  await Promise.all(businessIds.map((id) => workerThread.run(id, emptyCall).then(() => finishedIds.push(id))));

  expect(finishedIds).toEqual(['backlogged', 'other', 'backlogged', 'backlogged', 'backlogged', 'backlogged']);
});

test.for([
  ['crash', buildCall('() => process.exit(1)')],
  ['timeout', infiniteCall],
] as const)('a %s fails only the call that caused it', async ([, call]) => {
  const results = await Promise.allSettled([workerThread.run('first', call), workerThread.run('second', emptyCall)]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});

test('timeoutMs excludes the wait for an earlier call', async () => {
  const slowCall = buildCall("() => new Promise((resolve) => setTimeout(resolve, 50, 'slow result'))");
  const runs = [workerThread.run('first', slowCall), workerThread.run('second', infiniteCall)];

  expect(await Promise.race(runs)).toBe('slow result');
});
