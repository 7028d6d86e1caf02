import { act, screen } from '@testing-library/react-native';
import {
  createTestDevice,
  pressByText,
  pressByLabel,
  renderApp,
  renderDemoApp,
  type TestDevice,
} from '../../../test/render-app.tsx';
import type { AuthProvider } from '../../services/services.ts';

function createDeviceWhoseFirstSignIn(signIn: AuthProvider['signIn']): TestDevice {
  const device = createTestDevice();
  device.services.authProviders = device.services.authProviders.map((provider) => ({
    ...provider,
    signIn: jest.fn((nonce: string) => provider.signIn(nonce)).mockImplementationOnce(signIn),
  }));
  return device;
}

test.each([
  ['is cancelled', () => Promise.resolve(null), /Sign-in was cancelled/],
  ['is refused by the server', () => Promise.resolve({ idToken: 'forged' }), /We couldn't sign you in/],
])('a sign-in that %s stays on the screen and can be retried', async (_name, signIn, message) => {
  await renderApp(createDeviceWhoseFirstSignIn(signIn));
  await pressByText('Continue with Google');
  await screen.findByText(message);

  await pressByText('Continue with Google');

  expect(await screen.findByText('Your business')).toBeOnTheScreen();
});

test('signing out with unsynced work warns first', async () => {
  const device = await renderDemoApp();
  await act(() => device.setOnline(false));
  await pressByText('Start');
  await screen.findByText('1 change will sync');

  await pressByLabel('Settings');
  await pressByText('Sign out');

  await screen.findByText('Continue with Google');
  expect(device.services.feedback.confirm).toHaveBeenCalledWith(
    expect.objectContaining({ title: '1 change not synced yet' }),
  );
});

test('an expired sign-in keeps unsynced work', async () => {
  const device = createTestDevice();
  const { fetch } = device.services;
  let isExpired = false;
  device.services.fetch = (url, options) =>
    fetch(url, isExpired ? { ...options, headers: { ...options.headers, authorization: 'Bearer expired' } } : options);
  await renderDemoApp(device);
  isExpired = true;
  await pressByText('Start');
  await screen.findByText(/Your sign-in has expired/);
  isExpired = false;

  await pressByText('Continue with Google');

  expect(await screen.findByText('In progress')).toBeOnTheScreen();
});
