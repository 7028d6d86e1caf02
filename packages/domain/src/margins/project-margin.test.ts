import { expect, test } from 'vitest';
import { insertProject } from '../testing/margin-fixtures.ts';
import { getJobMargin, setUpLinkedPumpJob } from '../testing/margin-scenarios.ts';
import { calculateProjectMargin } from './project-margin.ts';

test.for([
  ['on both the job and the project', true],
  ['moved from the job to the project', false],
] as const)('a linked receipt %s counts once', async ([, isOnJob]) => {
  const { context, job, expense } = await setUpLinkedPumpJob();
  const projectId = await insertProject(context, job.clientId);
  await context.store.update('expenses', expense.id, { projectId, jobId: isOnJob ? job.id : null });

  const expenses = await context.store.list('expenses', 'projectId', projectId);
  const margin = calculateProjectMargin([await getJobMargin(context, job)], expenses);

  expect(margin).toMatchObject({ incomeCents: 100_000, costCents: 40_000 });
});
