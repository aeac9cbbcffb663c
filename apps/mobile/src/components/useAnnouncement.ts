import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Makes a screen reader speak `message` when it changes. `aria-live` has no effect on iOS. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message !== null) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
