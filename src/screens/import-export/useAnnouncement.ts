import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** A screen reader does not notice that a stage replaced the content of the same screen. */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
