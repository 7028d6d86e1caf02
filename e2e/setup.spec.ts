import { buildImage } from '../dev/testing/build-image.ts';
import { expect, test } from './support/fixtures.ts';

test('acceptance check 1: setup rejects a changed ABN digit and completes with the valid ABN', async ({ phone }) => {
  await phone.signIn();
  await phone.fillFields({ 'Business name': 'Sunny Sparks', ABN: '51 824 753 557' });
  await phone.tapButtons('Continue');
  await expect(phone.getText("That ABN isn't valid. Check each digit.")).toBeVisible();

  await phone.fillFields({ ABN: '51 824 753 556' });
  await phone.tapButtons('Continue');
  await phone.fillFields({ Phone: '0491 570 006' });
  await phone.tapButtons('Start 7-day free trial');

  await expect(phone.getText('No visits today')).toBeVisible();
  await phone.tapButtons('Settings');
  await expect(phone.getText('7 days left')).toBeVisible();
});

test('a logo chosen in settings appears on the public page', async ({ phone, page }) => {
  await phone.signInToDemo();
  await phone.tapButtons('Settings', 'Harbour Plumbing');
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), phone.tapButtons('Change logo')]);
  const upload = page.waitForResponse((response) => response.request().method() === 'PUT');
  await fileChooser.setFiles({
    name: 'logo.webp',
    mimeType: 'image/webp',
    buffer: await buildImage(480, 240).webp().toBuffer(),
  });
  await expect(page.locator('img').last()).toHaveJSProperty('naturalHeight', 240);
  await phone.tapButtons('Save', 'Back', 'Send quote to Sam O’Brien');
  await phone.sendDocument('Email');
  await upload;

  const clientPage = await phone.openLatestLink();

  await expect(clientPage.locator('img.logo')).toHaveJSProperty('naturalHeight', 120);
});

test('a time zone picked in the profile is saved', async ({ phone }) => {
  await phone.signInToDemo();
  await phone.tapButtons('Settings', 'Harbour Plumbing', 'Time zone: Sydney, Canberra');

  await phone.pickSheetRow('Adelaide');
  await phone.tapButtons('Save', 'Harbour Plumbing');

  await expect(phone.getButton('Time zone: Adelaide')).toBeVisible();
});

test('a used invoice number is refused beside its field', async ({ phone }) => {
  await phone.signInToDemo();
  await phone.tapButtons('Settings', 'GST and invoicing');

  await phone.fillFields({ 'Next invoice number': '140' });
  await phone.tapButtons('Save');

  await expect(phone.getText('That number has already been used. Choose another.')).toBeVisible();
});

test('after signing out and in again, the business is back', async ({ phone }) => {
  await phone.signInToDemo();

  await phone.tapButtons('Settings', 'Sign out', 'Continue with Apple');

  await expect(phone.getText('Backflow test')).toBeVisible();
});
