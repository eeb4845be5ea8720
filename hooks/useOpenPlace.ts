import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import type { Place } from '@/domain/places';

/** Returns a function that opens Place Detail. The route holds the place, stored or not. */
export function useOpenPlace(): (place: Place) => void {
  const navigation = useNavigation();
  return (place) => {
    Keyboard.dismiss();
    navigation.navigate('PlaceDetail', { place });
  };
}
