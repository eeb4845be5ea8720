import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

const ANNOUNCEMENT_DEBOUNCE_MS = 500;

/**
 * Has the screen reader speak `message` once it stops changing, unless the caller's screen is
 * hidden by then. Null announces nothing.
 */
export function useAnnouncement(message: string | null): void {
  // Undefined on the recovery screen, which replaces the navigator.
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    if (message === null) return undefined;
    const timer = setTimeout(() => {
      const isScreenVisible = navigation?.isFocused() ?? true;
      if (isScreenVisible) AccessibilityInfo.announceForAccessibility(message);
    }, ANNOUNCEMENT_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [message, navigation]);
}
