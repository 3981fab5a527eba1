import { notificationAsync } from 'expo-haptics';
import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'successPattern', Warning: 'warningPattern', Error: 'errorPattern' },
  notificationAsync: jest.fn(async () => undefined),
}));

it.each([
  ['success', 'successPattern'],
  ['warning', 'warningPattern'],
  ['error', 'errorPattern'],
])('plays %s feedback', (type, expectedPattern) => {
  haptics.playFeedback(type);

  expect(notificationAsync).toHaveBeenLastCalledWith(expectedPattern);
});
