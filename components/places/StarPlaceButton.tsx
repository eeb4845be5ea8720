import type { ReactElement } from 'react';

import type { Place } from '@/domain/places';
import { createId } from '@/services/createId';
import { useAppDispatch, useAppSelector } from '@/stores/hooks';
import { selectIsFavoritePlace, starPlace, unstarPlace } from '@/stores/placesSlice';

import { IconButton } from '../ui/IconButton';

export function StarPlaceButton({ place }: { place: Place }): ReactElement {
  const dispatch = useAppDispatch();
  const isFavorite = useAppSelector((state) => selectIsFavoritePlace(state, place));

  function toggleFavorite(): void {
    dispatch(
      isFavorite
        ? unstarPlace(place)
        : starPlace({ place: { ...place, id: createId() }, savedAt: new Date().toISOString() }),
    );
  }

  return (
    <IconButton
      icon={isFavorite ? 'star' : 'star-outline'}
      iconColor={isFavorite ? 'accent' : 'text'}
      label={`${isFavorite ? 'Unstar' : 'Star'} ${place.name}`}
      variant="surface"
      onPress={toggleFavorite}
    />
  );
}
