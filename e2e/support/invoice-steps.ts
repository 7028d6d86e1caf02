import { expect } from '@playwright/test';
import { getAttachedPdf, readPdfText } from '../../dev/testing/read-pdf-text.ts';
import type { PhoneDriver } from './phone-driver.ts';

/** Fills and submits the open bank details form, and waits for it to close. */
export async function saveBankDetails(phone: PhoneDriver, submitLabel = 'Save and continue'): Promise<void> {
  await phone.fillFields({ BSB: '062000', 'Account number': '12345678' });
  await phone.tapButtons(submitLabel);
  await expect(phone.getLabelled('BSB')).toBeHidden();
}

/** Waits for the email of the invoice `number`, and returns the text of its PDF. */
export async function readEmailedInvoice({ server }: PhoneDriver, number: string): Promise<string> {
  const { messages } = server.inbox;
  await expect.poll(() => messages.map(({ subject }) => subject)).toContainEqual(expect.stringContaining(number));
  return readPdfText(getAttachedPdf(messages.find(({ subject }) => subject?.includes(number))));
}
