import * as SecureStore from 'expo-secure-store';
import { secureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const OPTIONS = { keychainAccessible: 'afterFirstUnlockThisDeviceOnly' };

it('stores a value that a backup cannot move to another phone', async () => {
  await secureStorage.setItem('tokens', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('tokens', 'secret', OPTIONS);
});

it('reads the stored value', async () => {
  jest.mocked(SecureStore.getItemAsync).mockImplementation(async (key) => (key === 'tokens' ? 'secret' : null));

  expect(await secureStorage.getItem('tokens')).toBe('secret');
});

it('deletes the stored value', async () => {
  await secureStorage.removeItem('tokens');

  expect(SecureStore.deleteItemAsync).toHaveBeenLastCalledWith('tokens', OPTIONS);
});
