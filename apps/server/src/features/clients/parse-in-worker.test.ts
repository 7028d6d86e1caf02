import { expect, test } from 'vitest';
import { createWorkerParser } from './parse-in-worker.ts';

const file = Buffer.from('Name\nSam');
const TIMEOUT_MS = 30_000;
const refusal = { rowNumber: null, message: expect.stringContaining('too long to read') as string };

test('a file that exceeds timeoutMs is refused', async () => {
  const parseFile = createWorkerParser();

  expect((await parseFile(file, 1)).errors).toMatchObject([refusal]);
});

test('the timeout of one file does not fail the file that waits behind it', async () => {
  const parseFile = createWorkerParser();

  const [, second] = await Promise.all([parseFile(file, 1), parseFile(file, TIMEOUT_MS)]);

  expect(second.clients).toMatchObject([{ name: 'Sam' }]);
});

test('the timeout of a waiting file does not fail the file that is being parsed', async () => {
  const parseFile = createWorkerParser();

  const results = await Promise.all([parseFile(file, TIMEOUT_MS), parseFile(file, 1)]);

  expect(results).toMatchObject([{ clients: [{ name: 'Sam' }] }, { errors: [refusal] }]);
});
