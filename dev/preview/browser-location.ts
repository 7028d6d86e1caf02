import type { Coordinates } from '@trade-service/domain';
import type { LocationService, PermissionStatus } from '@trade-service/mobile/src/services/services.ts';

/** A browser has no geocoder, so every address is in Newtown. */
const STAND_IN_ADDRESS: Coordinates = { lat: -33.8975, lng: 151.179 };

export function createBrowserLocation(): LocationService {
  let handlePosition: (position: Coordinates) => Promise<void> = () => Promise.resolve();
  let watchId = 0;

  async function getPermission(): Promise<PermissionStatus> {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'prompt' ? 'undetermined' : state;
  }

  return {
    getPermission,
    async requestPermission() {
      if ((await getPermission()) !== 'undetermined') return getPermission();
      await new Promise((resolve) =>
        navigator.geolocation.getCurrentPosition(resolve, resolve, { maximumAge: Infinity, timeout: 2000 }),
      );
      return getPermission();
    },
    geocode: () => Promise.resolve(STAND_IN_ADDRESS),
    setPositionHandler(handle) {
      handlePosition = handle;
    },
    startUpdates() {
      navigator.geolocation.clearWatch(watchId);
      watchId = navigator.geolocation.watchPosition(
        ({ coords }) => void handlePosition({ lat: coords.latitude, lng: coords.longitude }),
      );
      return Promise.resolve();
    },
    stopUpdates: () => Promise.resolve(navigator.geolocation.clearWatch(watchId)),
  };
}
