import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useIsScreenVisible } from './useIsScreenVisible';

/** Announces `message` to screen readers while its screen is visible. iOS has no live regions. */
export function useAnnouncement(message: string | null | undefined): void {
  const isScreenVisible = useIsScreenVisible();
  useEffect(() => {
    if (message && isScreenVisible) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [isScreenVisible, message]);
}
