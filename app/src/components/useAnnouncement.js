import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `text` on a phone whenever it changes. A browser speaks `role="alert"` instead. */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
