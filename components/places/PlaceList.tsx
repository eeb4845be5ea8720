import type { ReactElement } from 'react';

import { getPlaceKey, type Place } from '@/domain/places';

import { PlaceRow } from './PlaceRow';
import { ListGroup } from '../ui/ListGroup';
import { SectionHeader } from '../ui/SectionHeader';

interface PlaceListProps {
  title: string;
  places: readonly Place[];
  onOpen: (place: Place) => void;
}

export function PlaceList({ title, places, onOpen }: PlaceListProps): ReactElement {
  return (
    <>
      <SectionHeader title={title} />
      <ListGroup>
        {places.map((place) => (
          <PlaceRow key={getPlaceKey(place)} place={place} onOpen={onOpen} />
        ))}
      </ListGroup>
    </>
  );
}
