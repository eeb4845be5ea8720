import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

const ANNOUNCEMENT_DEBOUNCE_MS = 500;

/** Has the screen reader speak `message` once it stops changing. Null announces nothing. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message === null) return undefined;
    const timer = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(message),
      ANNOUNCEMENT_DEBOUNCE_MS,
    );
    return () => clearTimeout(timer);
  }, [message]);
}
