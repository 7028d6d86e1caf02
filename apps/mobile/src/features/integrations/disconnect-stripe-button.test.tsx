import { screen } from '@testing-library/react-native';
import { createTestDevice, pressByLabel, pressByText, renderDemoApp } from '../../../test/render-app.tsx';

jest.mock('@expo/ui/community/bottom-sheet', () => jest.requireActual<object>('../../../test/mock-bottom-sheet.tsx'));

test.each([
  ['Disconnect for now', true],
  ['Remove this account', false],
])('"%s" disconnects Stripe with shouldKeepAccount %s', async (label, shouldKeepAccount) => {
  const device = createTestDevice();
  const fetch = jest.spyOn(device.services, 'fetch');
  await renderDemoApp(device);
  await pressByLabel('Settings');
  await pressByText('Integrations', 'Connect Stripe', 'Disconnect');

  await pressByText(label);

  expect(await screen.findByText('Connect Stripe')).toBeOnTheScreen();
  expect(fetch).toHaveBeenCalledWith(
    `${device.services.serverUrl}/api/stripe/disconnect`,
    expect.objectContaining({ body: JSON.stringify({ shouldKeepAccount }) }),
  );
});
