import type { ReactElement } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { PlaceSearch } from '@/hooks/usePlaceSearch';

import { Attribution } from './Attribution';
import { FailureState } from './FailureState';
import { SEARCH_FAILURE_TEXTS } from './failureTexts';
import { PlaceList } from './PlaceList';
import { SkeletonRows } from './SkeletonRows';
import { UnconfiguredState } from './UnconfiguredState';
import { Button } from '../ui/Button';

function formatResultCount(resultCount: number): string {
  return resultCount === 1 ? '1 result' : `${resultCount} results`;
}

export interface SearchResultsProps {
  search: PlaceSearch;
  onNewSearch: () => void;
}

export function SearchResults({ search, onNewSearch }: SearchResultsProps): ReactElement {
  const { requestState: state, openResult } = search;
  useAnnouncement(state.status === 'ok' ? formatResultCount(state.places.length) : null);

  switch (state.status) {
    case 'unconfigured':
      return <UnconfiguredState />;
    case 'idle':
    case 'loading':
      return <SkeletonRows title="Searching…" rowCount={4} />;
    case 'error':
      return (
        <FailureState failure={state} texts={SEARCH_FAILURE_TEXTS}>
          <Button label="New search" icon="search" onPress={onNewSearch} />
        </FailureState>
      );
    case 'ok':
      return (
        <>
          <PlaceList
            title={formatResultCount(state.places.length)}
            places={state.places}
            onOpen={openResult}
          />
          <Attribution places={state.places} />
        </>
      );
  }
}
