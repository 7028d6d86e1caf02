import { scanSampleReceipt } from './support/choose-images.ts';
import { goOffline, goOnline } from './support/connection-steps.ts';
import { expect, test } from './support/fixtures.ts';
import { readEmailedInvoice, saveBankDetails } from './support/invoice-steps.ts';
import { saveJob } from './support/record-steps.ts';
import { subscribeAfterTrial } from './support/subscription.ts';

const TITLE = 'Backyard makeover';

test("an unregistered landscaper's three-week project, from quote to final invoice", async ({
  phone,
  page,
  restartAppAt,
}) => {
  test.slow();

  await test.step('set up without GST, and write a quote offline', async () => {
    await phone.setUpBusiness({ isGstRegistered: false });
    await goOffline(phone);
    await phone.startRecord('Quote');
    await phone.fillFields({ Name: 'Dev Patel', Email: 'dev@example.com', Address: '4 Hill St, Leura NSW 2780' });
    await phone.tapButtons('Save client');
    await phone.fillFields({ Title: TITLE });
    // $3,750.00 + $5,029.88 + $1,195.43. The last two round up from half a cent.
    await phone.addItem({ description: 'Excavation, per day', qty: '3', price: '1250' });
    await phone.addItem({ description: 'Sandstone paving, per m²', qty: '42.5', price: '118.35' });
    await phone.addItem({ description: 'Turf, per m²', qty: '63.25', price: '18.90' });

    await expect(phone.getLabelled('Total $9,975.31')).toBeVisible();
  });

  await test.step('reconnect and send the quote, which the client accepts', async () => {
    await goOnline(phone);
    await phone.sendDocument('Email');

    const clientPage = await phone.openLatestLink();
    await expect(clientPage.getByRole('main')).toContainText('Total (AUD)$9,975.31');
    await clientPage.getByRole('button', { name: 'Accept quote' }).click();
  });

  await test.step('schedule every weekday for three weeks', async () => {
    await phone.tapButtons('Schedule job');
    await phone.chooseOption('Multi-day');
    await phone.chooseOption('3 weeks');
    await expect(phone.getText('15 days, until 1 Feb')).toBeVisible();
    await saveJob(phone);
  });

  await test.step('make it a project with a milestone', async () => {
    await expect(phone.getText('Costs so far')).toBeVisible();
    await phone.tapButtons('Make it a project', 'Save project', 'Add milestone');
    await phone.fillFields({ Milestone: 'Paving laid' });
    await phone.tapButtons('Save milestone');

    await expect(phone.getText('0 of 1 milestone done')).toBeVisible();
    await phone.tapButtons('Back');
    await expect(phone.getButton('Start visit')).toBeVisible();
  });

  await test.step('send a 10% deposit, and record its payment', async () => {
    await phone.tapButtons('More');
    await phone.pickSheetRow('Deposit or progress invoice');
    await expect(phone.getText('That leaves $8,977.78 for the final invoice.')).toBeVisible();
    await phone.tapButtons('Create invoice', 'Send');
    await phone.pickSheetRow('Add bank details first');
    await saveBankDetails(phone);
    await phone.pickSheetRow('Email');
    await phone.tapButtons('Record payment', 'Save payment');

    await expect(phone.getText('Paid in full')).toBeVisible();
    expect(await readEmailedInvoice(phone, 'INV-0001')).toMatch(/Total \(AUD\) \$997\.53.*No GST has been charged/s);
  });

  await test.step('on the last day, subscribe after the end of the trial', async () => {
    await restartAppAt('2027-02-01T14:30:00+11:00');
    await subscribeAfterTrial(phone);
  });

  await test.step('offline, record a receipt and complete the job with extras', async () => {
    await goOffline(phone);
    await phone.tapButtons(TITLE);
    await scanSampleReceipt(phone, 'Receipt');
    await phone.tapButtons('Save expense');
    await expect(phone.getButton('Pipe & Valve Co')).toContainText('$70.40');
    await phone.tapButtons('Complete');
    await phone.confirmDialog('Complete job');
    await expect(phone.getText('Done. $8,977.78 to bill')).toBeVisible();
    await phone.pickSheetRow('Add extras');
    await phone.typeInFocusedField('Other charges', '385.50');

    await expect(phone.getLabelled('Left to bill $9,363.28')).toBeVisible();
    await phone.tapButtons('Send invoice');
    await expect(page.getByRole('status')).toContainText("Not sent. You're offline");
    await phone.tapButtons('Back');
  });

  await test.step('reconnect, and send the final invoice from Today', async () => {
    await goOnline(phone);
    await phone.tapButtons('Send invoice to Dev Patel');
    await phone.sendDocument('Email');

    await expect(phone.getText('INV-0002 sent')).toBeVisible();
    const pdfText = await readEmailedInvoice(phone, 'INV-0002');
    expect(pdfText).toMatch(/\$385\.50.*INV-0001.*\$997\.53.*Total \(AUD\) \$9,363\.28.*No GST has been charged/s);
    expect(pdfText).not.toContain('Tax Invoice');
    await phone.tapButtons('Back');
  });

  await test.step("read the project's profit", async () => {
    await phone.openTab('Work');
    await phone.chooseOption('Projects');
    await phone.tapButtons(TITLE);
    await phone.tapElement(page.getByRole('checkbox', { name: 'Paving laid' }));

    await expect(phone.getText('1 of 1 milestone done')).toBeVisible();
    // $9,975.31 + $385.50, less the receipt's $70.40 with its GST.
    await expect(phone.getLabelled('Profit $10,290.41, margin 99%')).toBeVisible();
  });
});
