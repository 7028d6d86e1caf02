import { renderReceipt, SAMPLE_RECEIPT } from '../../dev/testing/render-receipt.ts';
import type { PhoneDriver } from './phone-driver.ts';

/** Runs `openPicker`, and gives `images` to the preview's camera or gallery that it opens. */
export async function chooseImages(
  { page }: PhoneDriver,
  images: Buffer[],
  openPicker: () => Promise<void>,
): Promise<void> {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
  await fileChooser.setFiles(images.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })));
}

/** Taps `buttonName`, which opens the camera, and photographs a receipt for $70.40. */
export async function scanSampleReceipt(phone: PhoneDriver, buttonName: string): Promise<void> {
  await chooseImages(phone, [await renderReceipt(SAMPLE_RECEIPT)], () => phone.tapButtons(buttonName));
  await phone.getText('Read from your receipt. Check before saving.').waitFor();
}

export function denyCamera({ page }: PhoneDriver): Promise<void> {
  return page.evaluate("localStorage.setItem('cameraPermission', 'denied')");
}
