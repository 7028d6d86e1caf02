import { buildImage } from '../dev/testing/build-image.ts';
import { chooseImages } from './support/choose-images.ts';
import { expect, test } from './support/fixtures.ts';
import { openJobWithRemotePhoto } from './support/job-photos.ts';

test("another device's photo is downloaded as a thumbnail, and in full when it is opened", async ({ phone, page }) => {
  await openJobWithRemotePhoto(phone, await buildImage(1600, 1200).jpeg().toBuffer());
  await expect(phone.getButton('View photo 1 of 1').locator('img')).toHaveJSProperty('naturalWidth', 384);

  await phone.tapButtons('View photo 1 of 1');

  await expect(page.getByAltText('Photo 1 of 1')).toHaveJSProperty('naturalWidth', 1600);
});

test('moving to the next photo ends the zoom of the last', async ({ phone, page }) => {
  const image = await buildImage().jpeg().toBuffer();
  await openJobWithRemotePhoto(phone, image);
  await phone.tapButtons('Add photo');
  await chooseImages(phone, [image], () => phone.pickSheetRow('Choose from gallery'));
  await phone.tapButtons('View photo 1 of 2');
  const photo = page.getByAltText('Photo 1 of 2');
  const getScale = async (): Promise<number> =>
    Number((await photo.boundingBox())?.width) / Number(page.viewportSize()?.width);
  await photo.dblclick();
  await expect.poll(getScale).toBeCloseTo(2.5);

  await phone.tapButtons('Next photo', 'Previous photo');

  await expect.poll(getScale).toBeCloseTo(1);
});
