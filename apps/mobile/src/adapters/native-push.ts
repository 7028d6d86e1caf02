import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  getExpoPushTokenAsync,
  getLastNotificationResponse,
  getNotificationChannelAsync,
  getPermissionsAsync,
  PermissionStatus as NativePermissionStatus,
  requestPermissionsAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationPermissionsStatus,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';
import type { PermissionStatus, PushService } from '../services/services.ts';
import { toPermissionStatus } from './permission-status.ts';

const ANDROID_CHANNEL_ID = 'default';

export function createNativePush(): PushService {
  // Without a handler, a push that arrives while the app is open is not shown.
  setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
  });

  return {
    getPermission: async () => getEffectiveStatus(await getPermissionsAsync()),

    async requestPermission() {
      await createAndroidChannel();
      return getEffectiveStatus(await requestPermissionsAsync());
    },

    async getToken() {
      await createAndroidChannel();
      return (await getExpoPushTokenAsync()).data;
    },

    subscribeToTaps(listener) {
      const handleTap = ({ notification }: NotificationResponse): void => {
        clearLastNotificationResponse();
        listener(notification.request.content.data);
      };
      const launchingTap = getLastNotificationResponse();
      if (launchingTap) handleTap(launchingTap);
      const subscription = addNotificationResponseReceivedListener(handleTap);
      return () => subscription.remove();
    },
  };
}

/** Android reports `granted` even while the app's notifications, or their one channel, are turned off in Settings. */
async function getEffectiveStatus(response: NotificationPermissionsStatus): Promise<PermissionStatus> {
  if (Platform.OS !== 'android' || !response.granted) return toPermissionStatus(response);
  const channel = await getNotificationChannelAsync(ANDROID_CHANNEL_ID);
  const isTurnedOff =
    response.status === NativePermissionStatus.DENIED || channel?.importance === AndroidImportance.NONE;
  return isTurnedOff ? 'denied' : 'granted';
}

// Android 13 and later show the permission prompt only once a channel exists.
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Client activity',
    importance: AndroidImportance.HIGH,
  });
}
