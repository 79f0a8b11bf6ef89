import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks the text of an `aria-live` element on iOS, which has no live regions. */
export function useLiveRegionAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (!message || Platform.OS !== 'ios') return;
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
