import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useRuntime } from '@/screens/contexts/RuntimeContext';
import { describeFailure } from '@/services/commandErrors';
import { findPlaces } from '@/services/placeSearchService';
import type { Place } from '@/src/types/services';

type SearchState =
  | { status: 'idle' | 'searching' }
  | { status: 'found'; places: Place[] }
  | { status: 'failed'; message: string }
  | { status: 'selected'; place: Place };

export type PlaceSearch = {
  query: string;
  state: SearchState;
  changeQuery: (query: string) => void;
  submitQuery: () => void;
  selectPlace: (place: Place) => void;
  closeResults: () => void;
};

/** Searches on submit, because the device geocoder is rate-limited. A superseded response is ignored. */
export function usePlaceSearch(): PlaceSearch {
  const { services } = useRuntime();
  const [query, setQuery] = useState('');
  const [state, setState] = useState<SearchState>({ status: 'idle' });

  useFocusEffect(useCallback(() => () => setState({ status: 'idle' }), []));

  async function submitQuery(): Promise<void> {
    if (query.trim() === '') return;
    const pendingState: SearchState = { status: 'searching' };
    setState(pendingState);
    const response = await findPlaces(services, query).then(
      (places): SearchState =>
        places.length === 1 ? { status: 'selected', place: places[0] } : { status: 'found', places },
      (error: unknown): SearchState => ({ status: 'failed', message: describeFailure(error) }),
    );
    setState((current) => (current === pendingState ? response : current));
  }

  return {
    query,
    state,
    submitQuery,
    changeQuery(nextQuery) {
      setQuery(nextQuery);
      setState({ status: 'idle' });
    },
    selectPlace: (place) => setState({ status: 'selected', place }),
    closeResults: () => setState({ status: 'idle' }),
  };
}
