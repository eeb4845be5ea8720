import { type ReactElement, useState } from 'react';

import { useToast } from '@/context/ToastContext';
import { getAddressLines, isSameQuery } from '@/domain/places';
import { useAppDispatch } from '@/stores/hooks';
import { clearRecentSearches, type RecentEntry, restoreRecentSearches } from '@/stores/placesSlice';

import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';

const COLLAPSED_ROW_COUNT = 5;

interface RecentSearchListProps {
  entries: RecentEntry[];
  onOpen: (entry: RecentEntry) => void;
}

/** Identifies the place that an entry opens, without repeating its query. */
function describeOpenedPlace({ search, place }: RecentEntry): string | undefined {
  if (!place) return undefined;
  return isSameQuery(search.query, place.name) ? getAddressLines(place).at(-1) : place.name;
}

export function RecentSearchList({ entries, onOpen }: RecentSearchListProps): ReactElement {
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleEntries = isExpanded ? entries : entries.slice(0, COLLAPSED_ROW_COUNT);

  function clearEntries(): void {
    dispatch(clearRecentSearches());
    showToast({
      message: 'Cleared recent searches',
      icon: 'trash-outline',
      onUndo: () => dispatch(restoreRecentSearches(entries)),
    });
  }

  return (
    <>
      <SectionHeader
        title="Recent searches"
        accessory={
          <Button
            label="Clear"
            aria-label="Clear recent searches"
            variant="link"
            onPress={clearEntries}
          />
        }
      />
      <ListGroup>
        {visibleEntries.map((entry) => (
          <ListRow
            key={entry.search.id}
            icon="time-outline"
            iconTone="neutral"
            title={entry.search.query}
            subtitle={describeOpenedPlace(entry)}
            trailingIcon={entry.place ? 'chevron-forward' : 'search'}
            accessibilityHint={entry.place ? 'Opens the place again' : 'Searches again'}
            onPress={() => onOpen(entry)}
          />
        ))}
        {entries.length > COLLAPSED_ROW_COUNT && (
          <Button
            label={isExpanded ? 'Show fewer' : 'Show all'}
            variant="link"
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </ListGroup>
    </>
  );
}
