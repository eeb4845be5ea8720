import type { ReactElement } from 'react';

import { useOpenPlace } from '@/hooks/useOpenPlace';
import type { PlaceSearch } from '@/hooks/usePlaceSearch';
import { useAppSelector } from '@/stores/hooks';
import { selectFavoritePlaces, selectRecentEntries } from '@/stores/placesSlice';

import { Attribution } from './Attribution';
import { PlaceList } from './PlaceList';
import { RecentSearchList } from './RecentSearchList';
import { UnconfiguredState } from './UnconfiguredState';
import { EmptyState } from '../ui/EmptyState';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';

/** The content of Places while its search field is empty. */
export function RecentsAndFavorites({ search }: { search: PlaceSearch }): ReactElement {
  const openPlace = useOpenPlace();
  const entries = useAppSelector(selectRecentEntries);
  const favorites = useAppSelector(selectFavoritePlaces);

  if (entries.length === 0 && favorites.length === 0) {
    if (search.requestState.status === 'unconfigured') return <UnconfiguredState />;
    return (
      <EmptyState
        icon="location-outline"
        title="Find any place"
        message="Search by name or address, or paste coordinates. Your recent searches and favorites will be here."
      />
    );
  }
  return (
    <>
      {entries.length > 0 && <RecentSearchList entries={entries} onOpen={search.openRecentEntry} />}
      {favorites.length > 0 ? (
        <PlaceList title="Favorites" places={favorites} isCompact onOpen={openPlace} />
      ) : (
        <NoFavorites />
      )}
      <Attribution places={[...favorites, ...entries.flatMap(({ place }) => place ?? [])]} />
    </>
  );
}

function NoFavorites(): ReactElement {
  return (
    <>
      <SectionHeader title="Favorites" />
      <ListGroup>
        <ListRow
          icon="star-outline"
          title="No favorites yet"
          subtitle="Star a place to keep it, even offline."
        />
      </ListGroup>
    </>
  );
}
