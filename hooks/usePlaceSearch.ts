import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';

import { hasQueryPrefix, parseSearchInput, type Place, type SearchInput } from '@/domain/places';
import type { RecentEntry } from '@/stores/placesSlice';

import { useOpenPlace } from './useOpenPlace';
import { type PlaceRequestState, usePlaceRequest } from './usePlaceRequest';
import { useSearchRecorder } from './useSearchRecorder';

export interface PlaceSearch {
  text: string;
  input: SearchInput;
  requestState: PlaceRequestState;
  /** The query of the visible results, which lags behind `text` while a search is pending. */
  resultsQuery: string | null;
  changeText: (text: string) => void;
  submitText: () => void;
  endTypingSession: () => void;
  openResult: (place: Place) => void;
  openRecentEntry: (entry: RecentEntry) => void;
}

/** The state and the actions of the Places tab's search field. */
export function usePlaceSearch(): PlaceSearch {
  const openPlace = useOpenPlace();
  const { recordQuery, endTypingSession } = useSearchRecorder();
  const [{ text, isSubmitted }, setField] = useState({ text: '', isSubmitted: false });

  const input = parseSearchInput(text, isSubmitted);
  const query = input.kind === 'query' ? input.query : null;
  const request = useMemo(() => (query ? ({ kind: 'search', query } as const) : null), [query]);
  const requestState = usePlaceRequest(request);
  const resultsQuery = requestState.status === 'ok' ? requestState.request.query : null;

  const previousResultsQueryRef = useRef('');
  const recordResultsQuery = useEffectEvent(recordQuery);
  useEffect(() => {
    // Erasing "Lisbon" one character at a time must not record "Lisb" and "Lis".
    if (resultsQuery !== null && !hasQueryPrefix(previousResultsQueryRef.current, resultsQuery)) {
      recordResultsQuery(resultsQuery);
    }
    previousResultsQueryRef.current = resultsQuery ?? '';
  }, [resultsQuery]);

  return {
    text,
    input,
    requestState,
    resultsQuery,
    endTypingSession,
    changeText(nextText) {
      const { kind } = parseSearchInput(nextText);
      if (kind === 'empty' || kind === 'too-short') endTypingSession();
      setField({ text: nextText, isSubmitted: false });
    },
    submitText() {
      setField({ text, isSubmitted: true });
      if (requestState.status === 'error') requestState.retryRequest?.();
    },
    openResult(place) {
      if (resultsQuery !== null) recordQuery(resultsQuery, place);
      openPlace(place);
    },
    openRecentEntry({ search, place }) {
      if (place) {
        recordQuery(search.query, place);
        openPlace(place);
      } else {
        setField({ text: search.query, isSubmitted: true });
      }
    },
  };
}
