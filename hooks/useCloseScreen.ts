import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Like `goBack`, but the second press of a double tap does not also close the screen underneath. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);
}
