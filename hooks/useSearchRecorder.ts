import { useRef } from 'react';

import { isQueryEdit, type Place } from '@/domain/places';
import { createId } from '@/services/createId';
import { useAppDispatch } from '@/stores/hooks';
import { recordSearch } from '@/stores/placesSlice';

interface SearchRecorder {
  /** Passing `openedPlace` also ends the typing session. */
  recordQuery: (query: string, openedPlace?: Place) => void;
  endTypingSession: () => void;
}

/** Adds queries to Recent searches, keeping one entry for each typing session. */
export function useSearchRecorder(): SearchRecorder {
  const dispatch = useAppDispatch();
  const sessionSearchRef = useRef<{ id: string; query: string } | null>(null);

  function recordQuery(query: string, openedPlace?: Place): void {
    const previousSearch = sessionSearchRef.current;
    const isEdit = previousSearch !== null && isQueryEdit(previousSearch.query, query);
    const search = { id: createId(), query, searchedAt: new Date().toISOString() };
    dispatch(
      recordSearch({
        search,
        replacedId: isEdit ? previousSearch.id : undefined,
        openedPlace: openedPlace && { ...openedPlace, id: createId() },
      }),
    );
    sessionSearchRef.current = openedPlace ? null : search;
  }

  function endTypingSession(): void {
    sessionSearchRef.current = null;
  }

  return { recordQuery, endTypingSession };
}
