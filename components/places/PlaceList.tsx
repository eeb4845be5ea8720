import type { ReactElement } from 'react';

import { getPlaceKey, type Place } from '@/domain/places';

import { PlaceRow } from './PlaceRow';
import { ListGroup } from '../ui/ListGroup';
import { SectionHeader } from '../ui/SectionHeader';

interface PlaceListProps {
  title: string;
  places: readonly Place[];
  isCompact?: boolean;
  onOpen: (place: Place) => void;
}

export function PlaceList({ title, places, isCompact, onOpen }: PlaceListProps): ReactElement {
  return (
    <>
      <SectionHeader title={title} />
      <ListGroup>
        {places.map((place) => (
          <PlaceRow key={getPlaceKey(place)} place={place} isCompact={isCompact} onOpen={onOpen} />
        ))}
      </ListGroup>
    </>
  );
}
