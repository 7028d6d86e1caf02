import { expect } from 'vitest';
import { test } from '../../../../../dev/testing/server-test.ts';

test('the deletion page gives the steps without a session', async ({ server }) => {
  const response = await fetch(`${server.url}/delete-account`);

  expect(response.status).toBe(200);
  expect(await response.text()).toContain('Tap Delete my account, then Delete for good.');
});
