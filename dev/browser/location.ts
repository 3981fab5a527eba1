import { LOCATION_TIMEOUT_MS, type LocationProvider } from '@/services/device/types';

export const locationProvider: LocationProvider = {
  async getFix({ canPrompt }) {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    if (state !== 'granted' && !canPrompt) return { status: 'denied' };
    return new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({
            status: 'found',
            fix: { lat: coords.latitude, lng: coords.longitude, accuracyMetres: coords.accuracy },
          }),
        (error) => resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'noFix' }),
        { timeout: LOCATION_TIMEOUT_MS },
      ),
    );
  },
};
