import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createRetryingTask } from './retrying-task.ts';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('a failing task is retried with a doubling delay', async () => {
  const work = vi.fn(() => Promise.reject(new Error('failed')));
  createRetryingTask(work, new AbortController().signal).request();

  await vi.advanceTimersByTimeAsync(1000 + 2000 + 4000 + 8000);

  expect(work).toHaveBeenCalledTimes(5);
});

test('aborting stops the retries', async () => {
  const work = vi.fn(() => Promise.reject(new Error('failed')));
  const controller = new AbortController();
  createRetryingTask(work, controller.signal).request();
  await vi.advanceTimersByTimeAsync(0);

  controller.abort();
  await vi.advanceTimersByTimeAsync(60_000);

  expect(work).toHaveBeenCalledTimes(1);
});

test('requests during a run share one later run', async () => {
  const work = vi.fn(() => new Promise<void>((resolve) => setTimeout(resolve, 100)));
  const task = createRetryingTask(work, new AbortController().signal);
  task.request();
  await vi.advanceTimersByTimeAsync(50);

  task.request();
  task.request();
  await vi.advanceTimersByTimeAsync(1000);

  expect(work).toHaveBeenCalledTimes(2);
});
