import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export interface HapticsService {
  signalSuccess(): void;
  signalError(): void;
}

function playFeedback(type: NotificationFeedbackType): void {
  // A device with no vibration motor rejects, which must not fail the action that asked for feedback.
  notificationAsync(type).catch(() => undefined);
}

export function createHapticsService(): HapticsService {
  return {
    signalSuccess: () => playFeedback(NotificationFeedbackType.Success),
    signalError: () => playFeedback(NotificationFeedbackType.Error),
  };
}
