import { expect, test } from 'vitest';
import { parseInWorker } from './parse-in-worker.ts';

test('a file that exceeds timeoutMs is refused', async () => {
  const { errors } = await parseInWorker(Buffer.from('Name\nSam'), 1);

  expect(errors).toMatchObject([{ rowNumber: null, message: expect.stringContaining('too long to read') as string }]);
});
