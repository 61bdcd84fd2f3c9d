import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Makes VoiceOver read each new `errorText`. iOS has no live regions; Android uses `aria-live`. */
export function useErrorAnnouncement(errorText: string | undefined): void {
  useEffect(() => {
    if (!errorText || Platform.OS !== 'ios') return;
    AccessibilityInfo.announceForAccessibilityWithOptions(errorText, { queue: true });
  }, [errorText]);
}
