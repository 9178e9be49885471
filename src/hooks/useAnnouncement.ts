import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads `message` out once. A screen reader does not notice new content on the same screen. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
