import { crashScreen } from '../support/crash-screen.ts';
import { test } from '../support/fixtures.ts';
import { captureScreen } from './capture.ts';

test('a screen that throws', async ({ phone, page }) => {
  await crashScreen(phone);
  await captureScreen(page, 'crash');
});

test('scrolled records', async ({ phone, page }) => {
  await phone.signInToDemo();
  await phone.tapButtons('Hot water replacement');
  await phone.getButton('Add material').scrollIntoViewIfNeeded();
  await captureScreen(page, 'job-scrolled');

  await phone.tapButtons('Priya Raman');
  await phone.getButton('New job').scrollIntoViewIfNeeded();
  await page.mouse.wheel(0, 200);
  await captureScreen(page, 'client-scrolled');
});
