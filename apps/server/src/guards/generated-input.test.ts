import { expect } from 'vitest';
import { pushGeneratedMutations } from '../../../../dev/testing/generated-input/push-generated-mutations.ts';
import { sendGeneratedRequests } from '../../../../dev/testing/generated-input/send-generated-requests.ts';
import { test } from '../../../../dev/testing/server-test.ts';

test('no generated input makes a mutation fail', async ({ owner }) => {
  const { failures, appliedNames } = await pushGeneratedMutations(owner, { seed: 1, inputCount: 5 });

  expect(failures).toEqual([]);
  expect(new Set(appliedNames).size).toBeGreaterThan(30);
});

test('no generated request gets a 5xx', async ({ owner }) => {
  const { failures, statuses } = await sendGeneratedRequests(owner, { seed: 1, inputCount: 8 });

  expect(failures).toEqual([]);
  expect(statuses).toEqual(expect.arrayContaining([200, 303, 400, 404, 415]));
});
