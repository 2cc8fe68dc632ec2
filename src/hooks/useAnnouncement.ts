import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has the screen reader speak each new `message`. `aria-live` works only on Android, and
 * `role="alert"` announces nothing on either platform.
 */
export function useAnnouncement(message: string | undefined) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
