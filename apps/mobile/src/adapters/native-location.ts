import {
  Accuracy,
  ActivityType,
  geocodeAsync,
  getForegroundPermissionsAsync,
  hasStartedLocationUpdatesAsync,
  requestForegroundPermissionsAsync,
  startLocationUpdatesAsync,
  stopLocationUpdatesAsync,
  type LocationObject,
} from 'expo-location';
import { defineTask } from 'expo-task-manager';
import type { LocationService } from '../services/services.ts';
import { toPermissionStatus } from './permission-status.ts';

const TASK_NAME = 'report-position';
const INTERVAL_MS = 30_000;
const INTERVAL_TOLERANCE_MS = 2000;

// Updates that the user starts from the foreground go on in the background with "while using the app" permission alone.
export const nativeLocation: LocationService = {
  getPermission: async () => toPermissionStatus(await getForegroundPermissionsAsync()),
  requestPermission: async () => toPermissionStatus(await requestForegroundPermissionsAsync()),

  async geocode(address) {
    const [result] = await geocodeAsync(`${address}, Australia`);
    return result ? { lat: result.latitude, lng: result.longitude } : null;
  },

  setPositionHandler(handle) {
    let lastTimestamp = 0;
    defineTask<{ locations: LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
      const location = error ? undefined : data.locations.at(-1);
      // iOS ignores `timeInterval`, and reports about every second.
      if (!location || location.timestamp - lastTimestamp < INTERVAL_MS - INTERVAL_TOLERANCE_MS) return;
      lastTimestamp = location.timestamp;
      await handle({ lat: location.coords.latitude, lng: location.coords.longitude });
    });
  },

  startUpdates: () =>
    startLocationUpdatesAsync(TASK_NAME, {
      accuracy: Accuracy.High,
      timeInterval: INTERVAL_MS,
      distanceInterval: 0,
      activityType: ActivityType.AutomotiveNavigation,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: 'Sharing your location',
        notificationBody: 'Your client can see you on the way. This stops when you tap Start.',
      },
    }),

  async stopUpdates() {
    if (await hasStartedLocationUpdatesAsync(TASK_NAME)) await stopLocationUpdatesAsync(TASK_NAME);
  },
};
