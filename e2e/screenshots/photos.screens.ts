import { drawPhoto } from '../support/draw-photo.ts';
import { expect, test } from '../support/fixtures.ts';
import { openJobWithRemotePhoto } from '../support/job-photos.ts';
import { captureScreen } from './capture.ts';

test("another device's photo without a connection", async ({ phone, page }) => {
  await openJobWithRemotePhoto(phone, await drawPhoto(0));
  await phone.setOffline(true);
  await phone.tapButtons('View photo 1 of 1');
  await expect(phone.getText('Connect to see the full detail')).toBeVisible();
  await captureScreen(page, 'photo-viewer-offline');
  await phone.tapButtons('Close photo', 'Add photo');
  await captureScreen(page, 'photo-source-sheet');
});
