import type { ReactElement } from 'react';

import { getAddressLines, type Place } from '@/domain/places';
import { useAppSelector } from '@/stores/hooks';
import { selectIsFavoritePlace } from '@/stores/placesSlice';

import { ListRow } from '../ui/ListRow';

interface PlaceRowProps {
  place: Place;
  /** Omits the street. */
  isCompact?: boolean;
  onOpen: (place: Place) => void;
}

export function PlaceRow({ place, isCompact, onOpen }: PlaceRowProps): ReactElement {
  const isFavorite = useAppSelector((state) => selectIsFavoritePlace(state, place));
  const addressLines = getAddressLines(place);
  return (
    <ListRow
      icon={isFavorite ? 'star' : 'location-outline'}
      iconTone={isFavorite ? 'accent' : 'neutral'}
      title={place.name}
      subtitle={isCompact ? addressLines.at(-1) : place.addressLine}
      aria-label={[place.name, ...addressLines, isFavorite && 'favorite']
        .filter(Boolean)
        .join(', ')}
      onPress={() => onOpen(place)}
    />
  );
}
