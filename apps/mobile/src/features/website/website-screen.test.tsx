import { act, screen, waitFor } from '@testing-library/react-native';
import { fillFields, pressByText, pressByLabel, renderDemoApp, type TestDevice } from '../../../test/render-app.tsx';

jest.mock('@expo/ui/community/bottom-sheet', () => jest.requireActual<object>('../../../test/mock-bottom-sheet.tsx'));

let device: TestDevice;

beforeEach(async () => {
  device = await renderDemoApp();
  await pressByLabel('Settings');
  await pressByText('Website');
});

async function editHeadline(headline: string): Promise<void> {
  await pressByText('Headline and about');
  await fillFields({ Headline: headline });
  await pressByText('Save');
}

test('an edit is published from the builder', async () => {
  await editHeadline('Taps fixed today');
  await screen.findAllByText('Changes to publish');

  await pressByText('Publish');

  expect(await screen.findByText('Copy link')).toBeOnTheScreen();
});

test('Preview opens a private link in the browser', async () => {
  await editHeadline('Taps fixed today');

  await pressByText('Preview');

  await waitFor(() =>
    expect(device.services.browser.open).toHaveBeenCalledWith(expect.stringMatching(/\/site-preview\/[\w-]{22}$/)),
  );
});

test('publishing offline says so', async () => {
  await act(() => device.setOnline(false));
  await editHeadline('Taps fixed today');

  await pressByText('Publish');

  await waitFor(() =>
    expect(device.services.feedback.showToast).toHaveBeenCalledWith(expect.stringContaining("You're offline"), 'error'),
  );
});

test('Undo restores a removed question', async () => {
  await pressByText('How do I book?', 'Remove question');
  await waitFor(() => expect(screen.queryByText('How do I book?')).toBeNull());

  await pressByText('Undo');

  expect(await screen.findByText('How do I book?')).toBeOnTheScreen();
});

test("a DNS record's name can be copied", async () => {
  await pressByText('Custom domain');
  await fillFields({ Domain: 'www.example.com.au' });
  await pressByText('Continue');

  await pressByLabel('Copy TXT name');

  expect(device.services.clipboard.copy).toHaveBeenCalledWith('_trade-service.www');
});

test('the service areas are edited as one text', async () => {
  await pressByText('Service areas');
  await fillFields({ 'Suburbs, towns or regions': 'Tempe\nMascot' });

  await pressByText('Save');

  expect(await screen.findByText('Tempe, Mascot')).toBeOnTheScreen();
});

test('the web address is changed', async () => {
  await pressByText('Web address');
  await fillFields({ 'End of the address': `Taps ${device.accountName}` });

  await pressByText('Save address');

  expect(await screen.findByText(`taps-${device.accountName}`)).toBeOnTheScreen();
});

test('the website is unpublished from its menu', async () => {
  await pressByLabel('More');

  await pressByText('Unpublish');

  expect(await screen.findByText('Only you can see it')).toBeOnTheScreen();
});

test('Change cover offers each photo', async () => {
  device.services.imagePicker.pickFromLibrary = () => Promise.resolve([new Uint8Array(1), new Uint8Array(2)]);
  await pressByLabel('Add photo');

  await pressByText('Choose from gallery', 'Change cover');

  expect(await screen.findAllByText(/^Photo \d$/)).toHaveLength(2);
});
