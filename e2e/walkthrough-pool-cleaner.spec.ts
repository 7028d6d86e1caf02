import { goOffline, goOnline } from './support/connection-steps.ts';
import { expect, test } from './support/fixtures.ts';
import { readEmailedInvoice, saveBankDetails } from './support/invoice-steps.ts';
import type { PhoneDriver } from './support/phone-driver.ts';
import { pickClient, saveJob } from './support/record-steps.ts';
import { subscribeAfterTrial } from './support/subscription.ts';

const TUESDAY_CLIENTS = ['Ana', 'Ben', 'Cara', 'Dev', 'Eve', 'Finn', 'Gus', 'Hana'];
const THURSDAY_CLIENTS = ['Ivy', 'Jack', 'Kim', 'Leo', 'Mia', 'Ned', 'Olga'];
/** For an action that runs once for each visit, message or invoice. */
const BATCH_TIMEOUT_MS = 60_000;

const getEmailAddress = (name: string): string => `${name.toLowerCase()}@example.com`;

async function saveClient(phone: PhoneDriver, name: string): Promise<void> {
  await phone.fillFields({ Name: name, Email: getEmailAddress(name) });
  await phone.tapButtons('Save client');
}

async function openSeries(phone: PhoneDriver, name: string): Promise<void> {
  await phone.openTab('Clients');
  await phone.tapButtons(name, 'Pool service');
  await expect(phone.getText('Billed monthly')).toBeVisible();
}

/** Completes every past visit from a Today that has no visits. */
async function completePastVisits(phone: PhoneDriver, visitCount: number): Promise<void> {
  const rowTitle = `${visitCount} visits not completed`;
  await expect(phone.getText('No visits today')).toBeVisible();
  await phone.tapButtons(rowTitle, `Complete ${visitCount} visits`);
  await expect(phone.getText(`${visitCount} visits completed`)).toBeVisible({ timeout: BATCH_TIMEOUT_MS });
  await expect(phone.getText('No visits today')).toBeVisible();
  await expect(phone.getText(rowTitle)).toBeHidden();
}

test("a pool cleaner's first month, from entering 15 clients to their invoices", async ({
  phone,
  page,
  server,
  restartAppAt,
}) => {
  test.slow();

  await test.step('Tue 12 Jan: set up, and enter the first weekly client offline', async () => {
    await phone.setUpBusiness();
    await goOffline(phone);
    await phone.startRecord('Job');
    await saveClient(phone, 'Ana');
    await phone.fillFields({ Title: 'Pool service' });
    await phone.chooseOption('Recurring');
    await phone.tapElement(page.getByRole('button', { name: /^Finish:/ }));
    await phone.chooseOption('30 min');
    await phone.tapButtons('Invoice: After each visit');
    await phone.pickSheetRow('Once a month');
    // With $6.24 GST, a visit is $68.59.
    await phone.addItem({ description: 'Pool service', price: '62.35' });
    await saveJob(phone);
  });

  await test.step('copy that job for the other 14 clients', async () => {
    for (const name of [...TUESDAY_CLIENTS.slice(1), ...THURSDAY_CLIENTS]) {
      // The profit card loads last, and moves the rows below it.
      await expect(phone.getText('Costs so far')).toBeVisible();
      await phone.tapButtons('Add the next client');
      await pickClient(phone, 'New client');
      await saveClient(phone, name);
      if (name === THURSDAY_CLIENTS[0]) {
        await phone.tapElement(page.getByRole('button', { name: /^From:/ }));
        await phone.chooseOption('In 2 days');
        await phone.tapElement(page.getByRole('button', { name: /^Start:/ }));
        await phone.chooseOption('8:00 am');
        await expect(phone.getButton('Start: 8:00 am')).toBeVisible();
      }
      await saveJob(phone);
    }
    await phone.tapButtons('Back');
    await expect(phone.getText('0 of 8 done')).toBeVisible();
  });

  await test.step("complete Ana's visit with extras, and reconnect", async () => {
    await phone.tapButtons('Add extras');
    // 2.5 × $8.95 = $22.38, with $2.24 GST.
    await phone.addItem({ description: 'Acid, per litre', qty: '2.5', price: '8.95' });
    await expect(phone.getLabelled('This visit, inc GST $93.21')).toBeVisible();
    await phone.tapButtons('Complete visit');

    await expect(phone.getText('1 of 8 done')).toBeVisible();
    await goOnline(phone);
  });

  await test.step('Thu 14 Jan: move the rained-out day offline, and tell its clients after reconnecting', async () => {
    await restartAppAt('2027-01-14T06:30:00+11:00');
    await phone.openTab('Calendar');
    await goOffline(phone);
    await phone.tapButtons('Move day', 'Move to Fri 15 Jan');
    await expect(phone.getText('7 visits moved to Fri 15 Jan')).toBeVisible();
    await phone.openTab('Today');
    await goOnline(phone);
    await phone.tapButtons('Tell 7 clients their new time');
    await phone.pickSheetRow('Send 7 messages');

    await expect(phone.getText('7 messages sent')).toBeVisible({ timeout: BATCH_TIMEOUT_MS });
    expect(server.inbox.messages).toMatchObject(
      THURSDAY_CLIENTS.map((name) => ({ to: getEmailAddress(name), text: expect.stringContaining('Fri 15 Jan') })),
    );
  });

  await test.step("Mon 18 Jan: complete last week's visits together from Today", async () => {
    await restartAppAt('2027-01-18T17:00:00+11:00');
    await completePastVisits(phone, 14);
  });

  await test.step("change Ben's weekday to Wednesday", async () => {
    await openSeries(phone, 'Ben');
    await phone.tapButtons('Edit');
    await phone.tapElement(page.getByRole('checkbox', { name: 'Wednesday' }));
    await phone.tapElement(page.getByRole('checkbox', { name: 'Tuesday' }));
    await saveJob(phone);

    await expect(phone.getButton('Wed 20 Jan, 10:30 am')).toBeVisible();
    await phone.tapButtons('Back');
    await expect(phone.getText('History')).toBeVisible();
    await phone.tapButtons('Back');
  });

  await test.step("end Cara's series, and tell her", async () => {
    await openSeries(phone, 'Cara');
    await phone.tapButtons('More');
    await phone.pickSheetRow('End series');
    await phone.confirmDialog('End series');
    await phone.pickSheetRow('Email');

    await expect.poll(() => server.inbox.messages.at(-1)?.subject).toContain('Your regular visits are ending');
  });

  await test.step('Mon 1 Feb: subscribe after the end of the trial, and complete the last two weeks', async () => {
    await restartAppAt('2027-02-01T08:00:00+11:00');
    await subscribeAfterTrial(phone);
    await completePastVisits(phone, 28);
  });

  await test.step("add bank details, and send January's invoices", async () => {
    await phone.tapButtons('Send monthly invoices', 'Add bank details first');
    await saveBankDetails(phone, 'Save');
    // 43 × $68.59, and $24.62 of acid.
    await expect(phone.getText('Total for 43 visits')).toBeVisible();
    await expect(phone.getText('$2,973.99')).toBeVisible();
    await phone.tapButtons('Send 15 invoices');
    await phone.confirmDialog('Send');

    await expect(phone.getText('15 of 15 sent')).toBeVisible({ timeout: BATCH_TIMEOUT_MS });
  });

  await test.step('each client gets one invoice, for their own visits', async () => {
    const invoiceMessages = server.inbox.messages.filter(({ subject }) => subject?.startsWith('Tax Invoice'));
    // Cara had one visit, and every other client had three.
    const exceptionalTotals: Record<string, string> = { Ana: '$230.39', Cara: '$68.59' };
    expect(invoiceMessages).toMatchObject(
      [...TUESDAY_CLIENTS, ...THURSDAY_CLIENTS].map((name) => ({
        to: getEmailAddress(name),
        text: expect.stringContaining(`Amount due: ${exceptionalTotals[name] ?? '$205.77'}`),
      })),
    );

    expect(await readEmailedInvoice(phone, 'INV-0001')).toMatch(
      /Ana.*Tue 12 Jan: Acid, per litre.*\$22\.38.*GST \$20\.96/s,
    );
    expect(await readEmailedInvoice(phone, 'INV-0002')).toMatch(/Ben.*Tue 12 Jan.*Wed 20 Jan.*Wed 27 Jan/s);
    expect(await readEmailedInvoice(phone, 'INV-0009')).toMatch(/Ivy.*Fri 15 Jan.*Thu 21 Jan.*Thu 28 Jan/s);
  });
});
