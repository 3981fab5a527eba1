import * as Location from 'expo-location';
import { LOCATION_TIMEOUT_MS, type LocationProvider, type LocationResult } from '../types';

async function hasPermission(canPrompt: boolean): Promise<boolean> {
  // On Android a request pauses the activity even when the permission is already granted.
  if ((await Location.getForegroundPermissionsAsync()).granted) return true;
  return canPrompt && (await Location.requestForegroundPermissionsAsync()).granted;
}

async function hasServices(canPrompt: boolean): Promise<boolean> {
  if (await Location.hasServicesEnabledAsync()) return true;
  if (!canPrompt) return false;
  // Android shows its "Turn on location" dialog and rejects if the user declines. iOS has no such dialog.
  return Location.enableNetworkProviderAsync().then(Location.hasServicesEnabledAsync, () => false);
}

/** expo-location has no timeout option. */
function waitForFix(): Promise<LocationResult> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve({ status: 'noFix' }), LOCATION_TIMEOUT_MS);
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false })
      .then(({ coords }) =>
        resolve({
          status: 'found',
          fix: { lat: coords.latitude, lng: coords.longitude, accuracyMetres: coords.accuracy },
        }),
      )
      .catch(() => resolve({ status: 'noFix' }))
      .finally(() => clearTimeout(timer));
  });
}

export const locationProvider: LocationProvider = {
  async getFix({ canPrompt }) {
    if (!(await hasPermission(canPrompt))) return { status: 'denied' };
    if (!(await hasServices(canPrompt))) return { status: 'servicesOff' };
    return waitForFix();
  },
};
