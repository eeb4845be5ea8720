import type { ReactElement } from 'react';

import { formatInlineAddress, type Place } from '@/domain/places';
import { useAppSelector } from '@/stores/hooks';
import { selectIsFavoritePlace } from '@/stores/placesSlice';

import { ListRow } from '../ui/ListRow';

interface PlaceRowProps {
  place: Place;
  onOpen: (place: Place) => void;
}

export function PlaceRow({ place, onOpen }: PlaceRowProps): ReactElement {
  const isFavorite = useAppSelector((state) => selectIsFavoritePlace(state, place));
  const address = formatInlineAddress(place);
  return (
    <ListRow
      icon={isFavorite ? 'star' : 'location-outline'}
      iconTone={isFavorite ? 'accent' : 'neutral'}
      title={place.name}
      subtitle={address}
      aria-label={[place.name, address, isFavorite && 'favorite'].filter(Boolean).join(', ')}
      onPress={() => onOpen(place)}
    />
  );
}
