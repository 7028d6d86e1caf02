import { expect, test } from './support/fixtures.ts';
import { openProjects, signInWithRecords } from './support/margin-records.ts';
import { pickClient } from './support/record-steps.ts';
import { buildItem, insertReceipt, issueJobInvoice } from '@trade-service/domain/testing';

test('offline, a $400 part added to a $1,000 job is linked to its receipt in one tap, for a margin of 60%', async ({
  phone,
}) => {
  await signInWithRecords(phone, 'Leaking tap', async (context, { jobId }) => {
    await issueJobInvoice(context, await context.store.get('jobs', jobId), { items: [buildItem({ qty: 10 })] });
    await insertReceipt(context, { jobId });
  });
  await phone.openJob('Leaking tap');
  await expect(phone.getLabelled('Profit $600.00, margin 60%')).toBeVisible();
  await phone.setOffline(true);

  await phone.tapButtons('Add material');
  await phone.fillFields({ Description: 'Pump', 'Price ex GST': '500', 'Your cost each ex GST': '400' });
  await phone.tapButtons('Save material');
  await expect(phone.getLabelled('Profit $200.00, margin 20%')).toBeVisible();
  await phone.tapButtons('Link Pump to its receipt');

  await phone.tapButtons('Profit $600.00, margin 60%');
  await expect(phone.getText('Counted in the Pipe & Valve Co receipt')).toBeVisible();
});

test("a receipt chosen in a material's form counts in place of its cost", async ({ phone }) => {
  await signInWithRecords(phone, 'Hot water replacement', (context, { jobId }) => insertReceipt(context, { jobId }));
  await phone.tapButtons('Hot water replacement', 'Tempering valve', 'Receipt: Not linked');

  await phone.pickSheetRow('Pipe & Valve Co · $440.00 · 12 Jan');
  await phone.tapButtons('Save item');

  await expect(phone.getText('Materials $820')).toBeVisible();
});

test('a material whose description and cost change on the invoice counts once, at the new cost', async ({
  phone,
  page,
}) => {
  await phone.signInToDemo();
  await phone.tapButtons('Hot water replacement', 'More');
  await phone.pickSheetRow('Create invoice');
  await phone.getButton('Preview PDF').waitFor();
  // The price book's row of the same name comes after the invoice's.
  await phone.tapElement(page.getByRole('button', { name: /^Tempering valve/ }).first());
  await phone.fillFields({ Description: 'Mixing valve, 20 mm', 'Your cost each ex GST': '70' });
  await phone.tapButtons('Save item');

  await phone.sendDocument('Email');
  await phone.getButton('Record payment').waitFor();
  await phone.tapButtons('Back');

  await expect(phone.getLabelled('Profit $745.00, margin 46%')).toBeVisible();
});

test("an invoice for extra work counts in its job's profit", async ({ phone }) => {
  await signInWithRecords(phone, 'Leaking tap', async (context, { jobId }) => {
    await issueJobInvoice(context, await context.store.get('jobs', jobId), { items: [buildItem({ qty: 10 })] });
  });
  await phone.openJob('Leaking tap');
  await phone.tapButtons('More');
  await phone.pickSheetRow('Invoice extra work');
  await phone.addItem({ description: 'Second tap', price: '200' });

  await phone.sendDocument('Text message');
  await phone.tapButtons('Back');

  await expect(phone.getLabelled('Profit $1,200.00, margin 100%')).toBeVisible();
});

test('a project made offline, with a milestone and two jobs, reaches the server', async ({ phone, page, server }) => {
  await phone.signInToDemo();
  await phone.setOffline(true);
  await phone.tapButtons('Create');
  await phone.pickSheetRow('Project');
  await pickClient(phone, 'Dev Patel');
  await phone.fillFields({ 'Project name': 'Backyard drainage' });
  await phone.tapButtons('Save project', 'Add milestone');
  await phone.fillFields({ Milestone: 'Trench dug' });
  await phone.tapButtons('Save milestone');
  await phone.tapElement(page.getByRole('checkbox', { name: 'Trench dug' }));
  await expect(phone.getText('1 of 1 milestone done')).toBeVisible();

  await phone.tapButtons('Link an existing job', 'Stormwater line');
  await expect(phone.getText('Invoiced $4,600')).toBeVisible();
  await phone.tapButtons('New job');
  await expect(phone.getLabelled('Project: Backyard drainage')).toBeVisible();
  await phone.fillFields({ Title: 'Lay ag pipe' });
  await phone.tapButtons('Save job');
  await phone.setOffline(false);

  const selectJobs = server.dependencies.database
    .selectFrom('jobs')
    .innerJoin('projects', 'projects.id', 'jobs.projectId')
    .select('jobs.title')
    .where('projects.name', '=', 'Backyard drainage')
    .orderBy('jobs.title');
  await expect.poll(() => selectJobs.execute()).toEqual([{ title: 'Lay ag pipe' }, { title: 'Stormwater line' }]);
});

test('deleting a project keeps its jobs', async ({ phone }) => {
  await phone.signInToDemo();
  await openProjects(phone);
  await phone.tapButtons('Kitchen and ensuite renovation', 'More');
  await phone.pickSheetRow('Delete project');
  await phone.confirmDialog('Delete');

  await expect(phone.getText('Plant room upgrade')).toBeVisible();
  await expect(phone.getText('Kitchen and ensuite renovation')).toBeHidden();
  await phone.chooseOption('Jobs');
  await expect(phone.getText('Measure up ensuite')).toBeVisible();
});
