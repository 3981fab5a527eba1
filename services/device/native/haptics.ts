import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { Haptics } from '../types';

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export const haptics: Haptics = {
  // The screen shows the same result, so a phone that cannot vibrate loses nothing.
  playFeedback: (type) => void notificationAsync(FEEDBACK_TYPES[type]).catch(() => undefined),
};
