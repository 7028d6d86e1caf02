import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { pushGeneratedMutations } from '../dev/testing/generated-input/push-generated-mutations.ts';
import { sendGeneratedRequests } from '../dev/testing/generated-input/send-generated-requests.ts';
import { test } from '../dev/testing/server-test.ts';
import { TestOwner } from '../dev/testing/test-owner.ts';
import { phoneMutations } from '@trade-service/domain';

test('no generated input makes a mutation, or the export of what it wrote, fail', async ({ server }) => {
  const failures: string[] = [];
  const appliedNames: string[] = [];

  for (const seed of range(20)) {
    const owner = await TestOwner.create(server);
    const report = await pushGeneratedMutations(owner, { seed, inputCount: 10 });
    failures.push(...report.failures);
    appliedNames.push(...report.appliedNames);
    // The archive renders every PDF and CSV of the business. A failure part of the way through cuts the body short.
    const archive = await owner.request('GET', '/api/exports/archive?scope=everything');
    await archive.arrayBuffer();
    if (!archive.ok) failures.push(`seed ${seed}: the archive has status ${archive.status}`);
  }

  const neverApplied = Object.keys(phoneMutations).filter((name) => !appliedNames.includes(name));
  console.info(`${appliedNames.length} inputs were applied. Always rejected: ${neverApplied.join(', ')}`);
  expect(failures).toEqual([]);
});

test('no generated request gets a 5xx', async ({ server }) => {
  const failures: string[] = [];
  const statuses: number[] = [];

  for (const seed of range(5)) {
    const report = await sendGeneratedRequests(await TestOwner.create(server), { seed, inputCount: 40 });
    failures.push(...report.failures);
    statuses.push(...report.statuses);
  }

  console.info(`${statuses.length} requests, of which ${statuses.filter((status) => status < 400).length} succeeded`);
  expect(failures).toEqual([]);
});
