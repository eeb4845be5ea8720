import type { ReactElement } from 'react';

import { formatDms } from '@/domain/geo';
import { getAddressLines, isProviderPlace, type Place } from '@/domain/places';
import { useAppSelector } from '@/stores/hooks';
import { selectIsFavoritePlace } from '@/stores/placesSlice';

import { ListRow } from '../ui/ListRow';

interface PlaceRowProps {
  place: Place;
  /** Omits the street. */
  isCompact?: boolean;
  onOpen: (place: Place) => void;
}

function formatSubtitle(place: Place, isCompact?: boolean): string | undefined {
  // The hemisphere letters distinguish the two readings of an ambiguous pair.
  if (!isProviderPlace(place)) return formatDms(place);
  return isCompact ? getAddressLines(place).at(-1) : place.addressLine;
}

export function PlaceRow({ place, isCompact, onOpen }: PlaceRowProps): ReactElement {
  const isFavorite = useAppSelector((state) => selectIsFavoritePlace(state, place));
  return (
    <ListRow
      icon={isFavorite ? 'star' : 'location-outline'}
      iconTone={isFavorite ? 'accent' : 'neutral'}
      title={place.name}
      subtitle={formatSubtitle(place, isCompact)}
      aria-label={[place.name, ...getAddressLines(place), isFavorite && 'favorite']
        .filter(Boolean)
        .join(', ')}
      onPress={() => onOpen(place)}
    />
  );
}
