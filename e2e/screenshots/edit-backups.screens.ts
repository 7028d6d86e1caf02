import { endInBackground } from '../support/end-in-background.ts';
import { expect, test } from '../support/fixtures.ts';
import { captureLargeText, captureScreen } from './capture.ts';

test('a restored form', async ({ phone, page }) => {
  await phone.signInToDemo();
  await phone.startRecord('Client');
  await phone.fillFields({ Name: 'Sam Lee', Phone: '0491 57', 'Access notes': 'Side gate, and mind the' });
  await endInBackground(phone);
  await phone.startRecord('Client');
  await expect(phone.getButton('Discard')).toBeVisible();
  await captureLargeText(page, 'restored-form');
  await captureScreen(page, 'restored-form');
});
