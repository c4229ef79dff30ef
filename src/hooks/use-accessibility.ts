import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks `message` through the screen reader whenever it appears or changes. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

export function useIsVoiceOverRunning(): boolean {
  const [isRunning, setIsRunning] = useState(false);
  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    void AccessibilityInfo.isScreenReaderEnabled().then(setIsRunning);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setIsRunning);
    return () => subscription.remove();
  }, []);
  return isRunning;
}
