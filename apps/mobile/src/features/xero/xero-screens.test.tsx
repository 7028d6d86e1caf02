import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressByText, pressByLabel, renderDemoApp, type TestDevice } from '../../../test/render-app.tsx';

declare const nodeFetch: (url: string, request: object) => Promise<{ text(): Promise<string> }>;

/** Taps Connect Xero, and allows every organisation on the consent page that the browser was given. */
async function allowAccess({ services }: TestDevice): Promise<void> {
  await pressByText('Connect Xero');
  await waitFor(() => expect(services.browser.open).toHaveBeenCalled());
  const consentUrl = String(jest.mocked(services.browser.open).mock.lastCall?.[0]);
  const { signal } = new AbortController();
  const choice = /value="([^"]+)">Allow all/.exec(await (await nodeFetch(consentUrl, { signal })).text())?.[1];
  const headers = { 'content-type': 'application/x-www-form-urlencoded' };
  await (await nodeFetch(consentUrl, { method: 'POST', signal, headers, body: `choice=${choice}` })).text();
}

beforeEach(async () => {
  const device = await renderDemoApp();
  await pressByLabel('Settings');
  await pressByText('Integrations');
  await allowAccess(device);
});

test('setup preselects the accounts of the chosen organisation', async () => {
  await pressByText('Set up Xero', 'Family Trust');

  expect(await screen.findByLabelText('Sales: 200 · Sales')).toBeOnTheScreen();
  expect(screen.getByLabelText('Fuel: 449 · Motor Vehicle Expenses')).toBeOnTheScreen();
});

test('finishing setup without expenses starts the sync', async () => {
  await pressByText('Set up Xero', 'Family Trust');
  await fireEvent(await screen.findByLabelText('Send expenses'), 'valueChange', false);

  await pressByText('Start syncing', 'Sync log and settings');

  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  expect(screen.getByText('Nothing sent yet')).toBeOnTheScreen();
});

test('disconnecting offers to connect again', async () => {
  await pressByLabel('Disconnect Xero');

  expect(await screen.findByText('Connect Xero')).toBeOnTheScreen();
});
