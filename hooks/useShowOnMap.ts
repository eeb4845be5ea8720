import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { GeoPoint } from '@/domain/geo';

/** Returns a function that opens Map with a pin on `point`, closing any screen above the tabs. */
export function useShowOnMap(): (point: GeoPoint, label?: string) => void {
  const navigation = useNavigation();
  return useCallback(
    ({ lat, lon }, label) => {
      const params = { point: { lat, lon }, label };
      navigation.navigate('Tabs', { screen: 'Map', params }, { pop: true });
    },
    [navigation],
  );
}
