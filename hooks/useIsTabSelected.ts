import { useNavigationState, useRoute } from '@react-navigation/native';

/** Unlike `useIsFocused`, stays true while a dialog or a pushed screen covers the tab. */
export function useIsTabSelected(): boolean {
  const { key } = useRoute();
  return useNavigationState((state) => state.routes[state.index]?.key === key);
}
