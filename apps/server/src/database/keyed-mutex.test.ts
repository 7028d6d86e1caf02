import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createKeyedMutex } from './keyed-mutex.ts';

test('callbacks with one key run in order, without overlap', async () => {
  const mutex = createKeyedMutex();
  const events: string[] = [];
  const recordRun = async (name: string): Promise<void> => {
    events.push(`start ${name}`);
    await setImmediate();
    events.push(`end ${name}`);
  };

  await Promise.all(['a', 'b', 'c'].map((name) => mutex.runExclusive('key', () => recordRun(name))));

  expect(events).toEqual(['start a', 'end a', 'start b', 'end b', 'start c', 'end c']);
});

test('a callback does not wait for one with another key', async () => {
  const mutex = createKeyedMutex();
  void mutex.runExclusive('first', () => Promise.withResolvers().promise);

  expect(await mutex.runExclusive('second', () => Promise.resolve('done'))).toBe('done');
});

test("a callback's rejection reaches only its own caller", async () => {
  const mutex = createKeyedMutex();

  const results = await Promise.allSettled([
    mutex.runExclusive('key', () => Promise.reject(new Error('Failed'))),
    mutex.runExclusive('key', () => Promise.resolve()),
  ]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});
