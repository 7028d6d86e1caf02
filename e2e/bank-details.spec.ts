import { getAttachedPdf, readPdfText } from '../dev/testing/read-pdf-text.ts';
import { completeDepositJob } from './support/deposit-job.ts';
import { expect, test } from './support/fixtures.ts';
import { saveBankDetails } from './support/invoice-steps.ts';
import type { PhoneDriver } from './support/phone-driver.ts';

const ADD_BANK_DETAILS = 'Add bank details first';

/** The inbox also gets the owner's email about the change of bank details. */
async function readSentInvoice(phone: PhoneDriver): Promise<string> {
  await expect(phone.getText(/^INV-\d+ sent$/)).toBeVisible();
  const message = phone.server.inbox.messages.findLast(({ subject }) => subject?.startsWith('Tax Invoice'));
  return readPdfText(getAttachedPdf(message));
}

test.describe('from the sheet of a completed visit', () => {
  test.beforeEach(async ({ phone }) => {
    await completeDepositJob(phone, 'paid');
    await phone.pickSheetRow(ADD_BANK_DETAILS);
  });

  test('saving returns to the sheet, which sends the invoice with them', async ({ phone }) => {
    await saveBankDetails(phone);

    await phone.pickSheetRow('Send invoice');

    expect(await readSentInvoice(phone)).toContain('062-000');
  });

  test('Cancel returns to the sheet', async ({ phone }) => {
    await phone.tapButtons('Cancel');

    await expect(phone.getText('Done. $1,431.33 to bill')).toBeVisible();
    await expect(phone.getText(ADD_BANK_DETAILS)).toBeVisible();
  });
});

test.describe("from a draft invoice's send sheet", () => {
  test.beforeEach(async ({ phone }) => {
    await completeDepositJob(phone, 'paid');
    await phone.pickSheetRow('Edit invoice first');
    await phone.tapButtons('Send');
    await phone.pickSheetRow(ADD_BANK_DETAILS);
  });

  test('saving returns to the sheet, which sends the invoice with them', async ({ phone }) => {
    await saveBankDetails(phone);

    await phone.pickSheetRow('Email');

    expect(await readSentInvoice(phone)).toContain('062-000');
  });

  test('Cancel returns to the sheet', async ({ phone }) => {
    await phone.tapButtons('Cancel');

    await expect(phone.getText('Share PDF')).toBeVisible();
    await expect(phone.getText(ADD_BANK_DETAILS)).toBeVisible();
  });
});

test('saving from the price page returns to it with the typed price', async ({ phone }) => {
  await phone.setUpBusiness();
  await phone.bookUnpricedJob();
  await phone.tapButtons('Start', 'Complete');
  await phone.typeInFocusedField('Price', '180');
  await phone.tapButtons(ADD_BANK_DETAILS);
  await saveBankDetails(phone);

  await phone.tapButtons('Send invoice');

  expect(await readSentInvoice(phone)).toMatch(/Total \(AUD\) \$198\.00.*062-000/s);
});
