import { randomUUID } from 'node:crypto';
import {
  buildItem,
  buildMaterial,
  insertClient,
  insertDoneVisits,
  insertJobWithItems,
  insertProject,
  insertReceipt,
  issueJobInvoice,
  issueVisitInvoice,
} from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { test } from '../../../../../dev/testing/server-test.ts';
import { findProjectDetail, listLinkableJobs } from './project-queries.ts';

test("a project adds its jobs' margins to its own expenses", async ({ owner, phone }) => {
  const projectId = await owner.write(async (context) => {
    const clientId = await insertClient(context);
    const id = await insertProject(context, clientId);
    const job = await insertJobWithItems(context, [buildMaterial(), buildItem({ qty: 5 })], {
      clientId,
      projectId: id,
    });
    await issueJobInvoice(context, job);
    await insertReceipt(context, { projectId: id, amountCents: 11_000, gstCents: 1000 });
    return id;
  });
  await phone.sync();

  const detail = await findProjectDetail(phone.account.database.reader, { projectId });

  expect(detail?.margin).toMatchObject({ incomeCents: 100_000, materialCents: 40_000, expenseCents: 10_000 });
});

test('a project gets only its own share of a monthly invoice', async ({ owner, phone }) => {
  const projectId = await owner.write(async (context) => {
    const clientId = await insertClient(context);
    const id = await insertProject(context, clientId);
    const projectSeries = await insertDoneVisits(context, [buildItem()], { clientId, projectId: id, doneCount: 2 });
    const otherSeries = await insertDoneVisits(context, [buildItem({ unitPriceCents: 7000 })], {
      clientId,
      doneCount: 1,
    });
    await issueVisitInvoice(context, [...projectSeries.jobVisits, ...otherSeries.jobVisits]);
    return id;
  });
  await phone.sync();

  const detail = await findProjectDetail(phone.account.database.reader, { projectId });

  expect(detail?.margin.incomeCents).toBe(20_000);
});

test("only the client's jobs outside a project can be linked", async ({ owner, phone }) => {
  const job = await owner.write(async (context) => {
    const clientId = await insertClient(context);
    await insertJobWithItems(context, [], { clientId, projectId: await insertProject(context, clientId) });
    await insertJobWithItems(context, []);
    return insertJobWithItems(context, [], { clientId });
  });
  await phone.sync();

  expect(await listLinkableJobs(phone.account.database.reader, { clientId: job.clientId, limit: 10 })).toEqual([job]);
});

test('milestones added on two offline phones are both kept', async ({ owner, phone, otherPhone }) => {
  const projectId = await owner.write(async (context) => insertProject(context, await insertClient(context)));
  await Promise.all([phone.sync(), otherPhone.sync()]);
  const milestone = { dueOn: null, isDone: false };

  await phone.mutate('addMilestone', { projectId, milestone: { ...milestone, id: randomUUID(), title: 'Rough-in' } });
  await otherPhone.mutate('addMilestone', {
    projectId,
    milestone: { ...milestone, id: randomUUID(), title: 'Fit-off' },
  });
  await phone.sync();
  await otherPhone.sync();

  const { milestones } = await owner.store.get('projects', projectId);
  expect(milestones.map(({ title }) => title)).toEqual(['Rough-in', 'Fit-off']);
});
