import { useNavigation } from '@react-navigation/native';

import type { MapPin } from '@/domain/map';

/** Returns a function that opens Map with `pin`, closing any screen above the tabs. */
export function useShowOnMap(): (pin: MapPin) => void {
  const navigation = useNavigation();
  return (pin) => navigation.navigate('Tabs', { screen: 'Map', params: pin }, { pop: true });
}
