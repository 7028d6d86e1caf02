import { getAttachedPdf, readPdfText } from '../dev/testing/read-pdf-text.ts';
import { completeDepositJob } from './support/deposit-job.ts';
import { expect, test } from './support/fixtures.ts';
import type { PhoneDriver } from './support/phone-driver.ts';

/** Adds $44.06 with GST, which makes the job's total $1,975.39. */
async function addExtraCharge(phone: PhoneDriver): Promise<void> {
  await phone.pickSheetRow('Add extras');
  await phone.typeInFocusedField('Other charges ex GST', '40.05');
}

for (const depositStatus of ['sent', 'paid'] as const) {
  test(`an invoice with extras deducts a ${depositStatus} deposit once`, async ({ phone, server }) => {
    await completeDepositJob(phone, depositStatus);
    await addExtraCharge(phone);
    await expect(phone.getLabelled('Left to bill $1,475.39')).toBeVisible();

    await phone.tapButtons('Send invoice');

    await expect(phone.getText('INV-0002 sent')).toBeVisible();
    const pdfText = await readPdfText(getAttachedPdf(server.inbox.messages.at(-1)));
    expect(pdfText).toContain('GST $134.14 Total (AUD) $1,475.39');
  });
}

test('an invoice with extras does not deduct a draft deposit, and the page says so', async ({ phone, server }) => {
  await completeDepositJob(phone, 'draft');
  await addExtraCharge(phone);
  await expect(phone.getText("The $500.00 deposit is still a draft, so it isn't taken off.")).toBeVisible();

  await phone.tapButtons('Send invoice');

  await expect.poll(() => server.inbox.messages.at(-1)?.text).toContain('Amount due: $1,975.39');
});

test('the extras page says that the deposit is unpaid', async ({ phone }) => {
  await completeDepositJob(phone, 'sent');

  await addExtraCharge(phone);

  await expect(phone.getText('$500.00 invoiced earlier is also owing.')).toBeVisible();
});

test('cash for a job with extras and a deposit is for the rest only, offline', async ({ phone }) => {
  await completeDepositJob(phone, 'paid');
  await phone.setOffline(true);
  await addExtraCharge(phone);

  await phone.tapButtons('Paid in cash');

  await expect(phone.getText('$1,475.39 cash recorded')).toBeVisible();
});
