import { expect, onTestFinished, test } from 'vitest';
import { createWorkerThread } from '../../worker/worker-thread.ts';
import { parseCsvInThread } from './parse-csv-in-thread.ts';

test('a file that exceeds timeoutMs is refused', async () => {
  const workerThread = createWorkerThread();
  onTestFinished(() => workerThread.stop());

  const result = await parseCsvInThread(workerThread, 'business', { bytes: Buffer.from('Name\nSam'), timeoutMs: 1 });

  expect(result.errors).toMatchObject([
    { rowNumber: null, message: expect.stringContaining('too long to read') as string },
  ]);
});
