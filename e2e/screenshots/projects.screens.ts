import { randomUUID } from 'node:crypto';
import { expect, test } from '../support/fixtures.ts';
import { openProjects, signInWithRecords } from '../support/margin-records.ts';
import { writeRecords } from '../support/write-records.ts';
import { captureScreen } from './capture.ts';
import { addMilestone, createStageInvoice, issueInvoice } from '@trade-service/domain';
import {
  buildItem,
  buildMaterial,
  insertClient,
  insertJobWithItems,
  insertProject,
  insertReceipt,
  issueJobInvoice,
  TEST_TIMES,
} from '@trade-service/domain/testing';

test("a job's profit and materials", async ({ phone, page }) => {
  await signInWithRecords(phone, 'Hot water replacement', async (context, { jobId }) => {
    await issueJobInvoice(context, await context.store.get('jobs', jobId));
    await insertReceipt(context, { jobId, amountCents: 6380 });
    await insertReceipt(context, { jobId, supplier: 'City tip', category: 'other', amountCents: 7040 });
  });
  await phone.tapButtons('Hot water replacement');
  await expect(phone.getText('Counted twice?')).toBeVisible();
  await captureScreen(page, 'job-profit-match');
  await phone.tapButtons('Link Tempering valve to its receipt');
  await expect(phone.getText('Counted twice?')).toBeHidden();
  await captureScreen(page, 'job-profit');
  await phone.tapButtons('Profit $693.00, margin 42%');
  await captureScreen(page, 'job-profit-breakdown');
  await phone.tapButtons('Tempering valve');
  await captureScreen(page, 'material-receipt-sheet');
  await page.keyboard.press('Escape');
  await phone.tapButtons('Back');
  await phone.getText('Subtotal').scrollIntoViewIfNeeded();
  await captureScreen(page, 'job-items');
  await phone.tapButtons('Add material');
  await captureScreen(page, 'material-editor');
  await phone.fillFields({ 'Your cost each ex GST': 'lots' });
  await phone.tapButtons('Save material');
  await captureScreen(page, 'material-editor-invalid');
});

test('a job with nothing invoiced', async ({ phone, page }) => {
  await phone.signInToDemo();
  await openProjects(phone);
  await phone.tapButtons('Kitchen and ensuite renovation', 'Measure up ensuite');
  await captureScreen(page, 'job-not-invoiced');
  await page.getByRole('button', { name: /^No profit yet/ }).click();
  await captureScreen(page, 'job-profit-breakdown-empty');
  await phone.tapButtons('Back', 'Edit');
  await captureScreen(page, 'job-editor-project');
});

test('a three-week job with a deposit, for a business that is not registered for GST', async ({ phone, page }) => {
  await phone.setUpBusiness({ isGstRegistered: false });
  await writeRecords(phone, async (context) => {
    const items = [
      buildItem({ description: 'Labour, per day', qty: 15, unitPriceCents: 65_000 }),
      buildMaterial({ description: 'Sandstone pavers', qty: 40, unitPriceCents: 9500, unitCostCents: 6200 }),
    ];
    const job = await insertJobWithItems(context, items, {
      clientId: await insertClient(context, 'Helen Marsh'),
      schedule: { ...TEST_TIMES, scheduleType: 'multiday', rrule: null, dates: ['2027-01-12', '2027-01-29'] },
    });
    const invoiceId = randomUUID();
    await createStageInvoice(context, { invoiceId, jobId: job.id, stage: 'deposit', amountCents: 135_500 });
    await issueInvoice(context, { invoiceId, contentHash: null });
  });
  await phone.openJob('Hot water replacement');
  await expect(phone.getText('Profit so far')).toBeVisible();
  await captureScreen(page, 'job-forecast');
  await phone.tapButtons('Make it a project');
  await captureScreen(page, 'project-from-job');
  await phone.tapButtons('Save project', 'Add expense');
  await phone.fillFields({ Amount: '2480', Supplier: 'Stone Yard' });
  await phone.tapButtons('Save expense');
  await phone.getText('Counted twice?').scrollIntoViewIfNeeded();
  await captureScreen(page, 'project-receipt-match');
  await phone.tapButtons('More');
  await captureScreen(page, 'project-menu');
  await phone.pickSheetRow('Rename project');
  await captureScreen(page, 'project-rename');
});

test('projects', async ({ phone, page }) => {
  await phone.signInToDemo();
  await openProjects(phone);
  await captureScreen(page, 'projects');
  await phone.tapButtons('Kitchen and ensuite renovation');
  await captureScreen(page, 'project');
  await phone.getText('Add expense').scrollIntoViewIfNeeded();
  await captureScreen(page, 'project-jobs');
  await phone.tapButtons('Rough-in inspected');
  await captureScreen(page, 'milestone-editor');
  await phone.tapButtons('Cancel', 'Back', 'Plant room upgrade');
  await phone.setOffline(true);
  await page.getByRole('checkbox', { name: 'Handover to the building manager' }).click();
  await captureScreen(page, 'project-overdue-offline');
  await phone.tapButtons('Link an existing job');
  await captureScreen(page, 'project-link-job');
  await phone.tapButtons('Cancel', 'Bay Strata');
  await phone.getText('New project').scrollIntoViewIfNeeded();
  await captureScreen(page, 'client-projects');
});

test('a first project', async ({ phone, page, server }) => {
  await phone.setUpBusiness();
  await openProjects(phone);
  await captureScreen(page, 'projects-empty');
  await phone.tapButtons('Add a project');
  await phone.fillFields({ Name: 'Priya Raman' });
  await phone.tapButtons('Save client', 'Save project');
  await captureScreen(page, 'project-editor-invalid');
  await phone.fillFields({ 'Project name': 'Granny flat' });
  await phone.tapButtons('Save project');
  await captureScreen(page, 'project-empty');
  await page.goto(`${server.url}/projects/${randomUUID()}`);
  await expect(phone.getText('This project was deleted')).toBeVisible();
  await captureScreen(page, 'project-deleted');
});

test('a project with long names and a large loss', async ({ phone, page }) => {
  const name = 'Replacement of the hydronic heating and fire services across all four towers of the Rozelle estate';
  await signInWithRecords(phone, 'Backflow test', async (context, { clientId }) => {
    const projectId = await insertProject(context, clientId, name);
    await addMilestone(context, {
      projectId,
      milestone: { id: randomUUID(), title: name, dueOn: '2027-01-04', isDone: false },
    });
    const items = [buildMaterial({ description: name, unitPriceCents: 700_000_000, unitCostCents: 1_000_000_000 })];
    const job = await insertJobWithItems(context, items, { clientId, projectId });
    await issueJobInvoice(context, job);
    await insertReceipt(context, { projectId, amountCents: 123_456_789 });
  });
  await openProjects(phone);
  await phone.tapButtons(name);
  await captureScreen(page, 'project-long');
  await page.getByRole('button', { name: /^Profit -/ }).click();
  await captureScreen(page, 'project-profit-breakdown-long');
});

test('search across every kind of record', async ({ phone, page }) => {
  await phone.signInToDemo();
  await phone.tapButtons('Search');
  await phone.fillFields({ 'Search everything': 'ensuite' });
  await captureScreen(page, 'search-project');
  await phone.fillFields({ 'Search everything': 'evans' });
  await captureScreen(page, 'search-address');
  await phone.fillFields({ 'Search everything': 'example' });
  await phone.tapButtons('More clients');
  await expect(phone.getText('More clients')).toBeHidden();
  await captureScreen(page, 'search-more');
});
