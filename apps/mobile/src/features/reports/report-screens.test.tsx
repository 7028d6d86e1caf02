import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createTestDevice, pressByText, pressByLabel, renderDemoApp } from '../../../test/render-app.tsx';
import type { FileDownload } from '../../services/file-transfer.ts';

jest.mock('@expo/ui/community/bottom-sheet', () => jest.requireActual<object>('../../../test/mock-bottom-sheet.tsx'));

/** Opens Export on a phone whose download is halfway, and finishes when `finishDownload` is called. */
async function startExport() {
  const device = createTestDevice();
  device.services.fileSharer.share = jest.fn(() => Promise.resolve());
  const started = new Promise<{ download: FileDownload; finishDownload: (uri: string) => void }>((resolveStarted) => {
    device.services.fileDownloader.download = (download) =>
      new Promise((finishDownload, failDownload) => {
        download.signal.addEventListener('abort', () => failDownload(new Error('signal was aborted')));
        resolveStarted({ download, finishDownload });
      });
  });
  await renderDemoApp(device);
  await pressByLabel('Settings');
  await pressByText('Export', 'Export everything');
  await screen.findByText('Downloading');
  return { device, ...(await started) };
}

test('a figure opens the records behind it', async () => {
  await renderDemoApp();
  await pressByText('Money', 'Reports', 'Year', 'GST on sales');

  expect(await screen.findByText('1A · Jul 2026 – Jun 2027')).toBeOnTheScreen();
  expect(await screen.findAllByText(/INV-\d+ · Payment$/)).not.toEqual([]);
});

test("a month in the chart's sheet becomes the report's period", async () => {
  await renderDemoApp();
  await pressByText('Money', 'Reports');

  await pressByLabel('Income and expenses by month');
  await pressByText('December 2026');

  expect(await screen.findByRole('heading', { name: 'December 2026' })).toBeOnTheScreen();
});

test('a link to overdue invoices leaves Reports', async () => {
  await renderDemoApp();
  await pressByText('Money', 'Reports');
  await screen.findByText('Who owes you');

  await act(() => router.navigate('/money?status=overdue'));

  expect(await screen.findByText('Owed to you')).toBeOnTheScreen();
});

test('a finished export opens the share sheet', async () => {
  const { device, finishDownload } = await startExport();

  await act(() => finishDownload('file:///export.zip'));

  await waitFor(() => expect(device.services.fileSharer.share).toHaveBeenCalledWith('file:///export.zip', 'zip'));
});

test('Cancel aborts the download', async () => {
  const { download } = await startExport();

  await pressByText('Cancel');

  expect(download.signal.aborted).toBe(true);
});
