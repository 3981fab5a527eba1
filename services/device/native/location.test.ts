import * as Location from 'expo-location';
import { locationProvider } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  enableNetworkProviderAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const location = jest.mocked(Location);

beforeEach(() => {
  Object.values(location)
    .filter(jest.isMockFunction)
    .forEach((mock) => mock.mockReset());
  location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  location.hasServicesEnabledAsync.mockResolvedValue(true);
  location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 23.28, longitude: 79.69, accuracy: 8 } });
});

it('returns the fix with its accuracy', async () => {
  expect(await locationProvider.getFix({ canPrompt: true })).toEqual({
    status: 'found',
    fix: { lat: 23.28, lng: 79.69, accuracyMetres: 8 },
  });
});

it('reports a denied permission', async () => {
  location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await locationProvider.getFix({ canPrompt: true })).toEqual({ status: 'denied' });
});

it('requests no permission when it may not prompt', async () => {
  location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  await locationProvider.getFix({ canPrompt: false });

  expect(location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

it('reports services that the user leaves switched off', async () => {
  location.hasServicesEnabledAsync.mockResolvedValue(false);
  location.enableNetworkProviderAsync.mockRejectedValue(new Error('Location settings are unsatisfied'));

  expect(await locationProvider.getFix({ canPrompt: true })).toEqual({ status: 'servicesOff' });
});

it('continues after the user switches services on', async () => {
  location.hasServicesEnabledAsync.mockResolvedValueOnce(false);
  location.enableNetworkProviderAsync.mockResolvedValue(undefined);

  expect((await locationProvider.getFix({ canPrompt: true })).status).toBe('found');
});

it('reports no fix when the provider fails', async () => {
  location.getCurrentPositionAsync.mockRejectedValue(new Error('Current location is unavailable'));

  expect(await locationProvider.getFix({ canPrompt: true })).toEqual({ status: 'noFix' });
});

it('times out after 15 seconds', async () => {
  jest.useFakeTimers();
  location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
  const onResult = jest.fn();

  void locationProvider.getFix({ canPrompt: true }).then(onResult);
  await jest.advanceTimersByTimeAsync(14_999);
  expect(onResult).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onResult).toHaveBeenCalledWith({ status: 'noFix' });
});
