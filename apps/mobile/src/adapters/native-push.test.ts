import { expect, test, vi } from 'vitest';
import { createNativePush } from './native-push.ts';

const notifications = vi.hoisted(() => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  PermissionStatus: { DENIED: 'denied' },
  setNotificationHandler: vi.fn(),
  getPermissionsAsync: vi.fn(),
  getNotificationChannelAsync: vi.fn(),
}));
vi.mock('expo-notifications', () => notifications);
vi.mock('react-native', () => ({ Platform: { OS: 'android' } }));

const { NONE, HIGH } = notifications.AndroidImportance;

test.each([
  ['everything is on', 'granted', { granted: true, status: 'granted' }, HIGH],
  ['the prompt has not been shown', 'undetermined', { granted: false, status: 'denied' }, HIGH],
  ["the app's notifications are off", 'denied', { granted: true, status: 'denied' }, HIGH],
  ['the channel is off', 'denied', { granted: true, status: 'granted' }, NONE],
])('on Android, when %s, getPermission returns %s', async (_title, expectedStatus, response, importance) => {
  notifications.getPermissionsAsync.mockResolvedValue({ ...response, canAskAgain: true });
  notifications.getNotificationChannelAsync.mockResolvedValue({ importance });

  expect(await createNativePush().getPermission()).toBe(expectedStatus);
});
