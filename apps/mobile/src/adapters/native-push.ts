import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  getExpoPushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushService } from '../services/services.ts';
import { toPermissionStatus } from './permission-status.ts';

export function createNativePush(): PushService {
  // Without a handler, a push that arrives while the app is open is not shown.
  setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
  });

  return {
    getPermission: async () => toPermissionStatus(await getPermissionsAsync()),

    async requestPermission() {
      await createAndroidChannel();
      return toPermissionStatus(await requestPermissionsAsync());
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

// Android 13 and later show the permission prompt only once a channel exists.
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync('default', { name: 'Client activity', importance: AndroidImportance.HIGH });
}
