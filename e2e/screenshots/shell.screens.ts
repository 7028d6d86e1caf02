import { crashScreen } from '../support/crash-screen.ts';
import { test } from '../support/fixtures.ts';
import { captureScreen } from './capture.ts';

test('a screen that throws', async ({ phone, page }) => {
  await crashScreen(phone);
  await captureScreen(page, 'crash');
});
