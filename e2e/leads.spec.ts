import { expect, test } from './support/fixtures.ts';
import { saveJob } from './support/record-steps.ts';

test.beforeEach(({ phone }) => phone.signInToDemo());

test('a lead is quoted with nothing typed twice, and is won when the client accepts', async ({ phone }) => {
  await phone.tapButtons('New lead: Jack Wu', 'Create quote');
  await expect(phone.getButton('Add item')).toBeVisible();
  await expect(phone.getText(/27 Station St/)).toBeVisible();
  await phone.addItem({ description: 'Hot water repair', price: '320' });
  await phone.sendDocument('Email');

  const clientPage = await phone.openLatestLink();
  await clientPage.getByRole('button', { name: /^Accept/ }).click();

  await phone.tapButtons('Back');
  await expect(phone.getButton('Status: Won')).toBeVisible();
  expect(phone.server.inbox.messages[0]?.to).toBe('jack@example.com');
});

test("a lead with a client's phone is offered that client, and is quoted at its own address", async ({ phone }) => {
  await phone.tapButtons('New lead: Thomas Nguyen', 'Create quote');

  await phone.pickSheetRow('Tom Nguyen');

  await expect(phone.getButton('Add item')).toBeVisible();
  await expect(phone.getText('Tom Nguyen')).toBeVisible();
  await expect(phone.getText(/5\/60 Marion St/)).toBeVisible();
});

test('a call-out is booked from a lead with its address and message, which wins the lead', async ({ phone }) => {
  await phone.tapButtons('New lead: Jack Wu', 'Book a job');
  await phone.fillFields({ Title: 'No hot water' });

  await saveJob(phone);

  await expect(phone.getText(/27 Station St/)).toBeVisible();
  await expect(phone.getText(/^No hot water since last night/)).toBeVisible();
  await phone.tapButtons('Back');
  await expect(phone.getButton('Status: Won')).toBeVisible();
});

test('a booked lead opens its job', async ({ phone }) => {
  await phone.tapButtons('New lead: Jack Wu', 'Book a job');
  await phone.fillFields({ Title: 'No hot water' });
  await saveJob(phone);

  await phone.tapButtons('Back', 'Open job');

  await expect(phone.page.getByRole('heading', { name: 'No hot water' })).toBeVisible();
});

test('a lead is added and converted offline', async ({ phone }) => {
  await phone.setOffline(true);
  await phone.tapButtons('Create');
  await phone.pickSheetRow('Lead');
  await phone.fillFields({ Name: 'Nora Bell', Phone: '0491 574 118' });

  await phone.tapButtons('Save lead', 'Convert to client');
  await phone.setOffline(false);

  const { database } = phone.server.dependencies;
  const query = database.selectFrom('clients').select('phone').where('name', '=', 'Nora Bell');
  await expect.poll(() => query.execute()).toEqual([{ phone: '+61491574118' }]);
});

test('a lead marked lost leaves the open list', async ({ phone }) => {
  await phone.openTab('Work');
  await phone.chooseOption('Leads');

  await phone.tapButtons('Ruby Walsh', 'Status: Contacted');
  await phone.pickSheetRow('Lost');

  await phone.tapButtons('Back');
  await expect(phone.getText('Open 2')).toBeVisible();
  await phone.chooseOption('Lost');
  await expect(phone.getText('Ruby Walsh')).toBeVisible();
});
