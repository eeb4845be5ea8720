import type { ReactElement } from 'react';

import { MIN_QUERY_LENGTH } from '@/domain/places';

import { PlaceList } from './PlaceList';
import { RecentsAndFavorites } from './RecentsAndFavorites';
import { SearchResults, type SearchResultsProps } from './SearchResults';
import { PASTE_ERROR_TEXTS } from '../coordinates/pasteErrorTexts';
import { EmptyState } from '../ui/EmptyState';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';

/** Everything below the search field of Places. */
export function SearchContent({ search, onNewSearch }: SearchResultsProps): ReactElement {
  const { input } = search;
  switch (input.kind) {
    case 'empty':
      return <RecentsAndFavorites search={search} />;
    case 'too-short':
      return (
        <>
          <SectionHeader title="Keep typing" />
          <ListGroup>
            <ListRow
              icon="search"
              iconTone="neutral"
              title={`Search for “${search.text.trim()}”`}
              subtitle={`Suggestions start at ${MIN_QUERY_LENGTH} characters.`}
              onPress={search.submitText}
            />
          </ListGroup>
        </>
      );
    case 'query':
      return <SearchResults search={search} onNewSearch={onNewSearch} />;
    case 'coordinates':
      return (
        <PlaceList
          title={input.places.length === 1 ? 'Go to coordinates' : 'Which point do you mean?'}
          places={input.places}
          onOpen={search.openResult}
        />
      );
    case 'invalid-coordinates':
      return (
        <EmptyState
          icon="compass-outline"
          title="Check the coordinates"
          message={PASTE_ERROR_TEXTS[input.reason]}
        />
      );
  }
}
