import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import { useIsOnline } from '@/lib/network/useIsOnline';
import type { Coordinate } from '@/lib/routes/types';
import { useServices } from '@/lib/services/context';

import { fetchPlaces, type Place } from './placesApi';

const MIN_QUERY_LENGTH = 2;
const DEBOUNCE_MS = 150;

type PlaceSearchState =
  | { status: 'idle' | 'offline' | 'loading' | 'empty' }
  | { status: 'failed'; error: unknown; retry: () => void }
  | { status: 'found'; places: Place[] };

/** The previous results stay on screen while those for a longer `text` load. */
export function usePlaceSearch(text: string, near: Coordinate | undefined): PlaceSearchState {
  const { api } = useServices();
  const isOnline = useIsOnline();
  const query = text.trim();
  const [debouncedQuery] = useDebounce(query, DEBOUNCE_MS);
  const {
    data: places,
    error,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['places', debouncedQuery, near],
    queryFn: ({ signal }) => fetchPlaces(api, debouncedQuery, near, signal),
    enabled: isOnline && debouncedQuery.length >= MIN_QUERY_LENGTH,
    placeholderData: keepPreviousData,
  });

  if (!isOnline) return { status: 'offline' };
  if (query.length < MIN_QUERY_LENGTH) return { status: 'idle' };
  if (places && places.length > 0) return { status: 'found', places };
  if (isFetching || query !== debouncedQuery) return { status: 'loading' };
  if (error) return { status: 'failed', error, retry: () => void refetch() };
  return { status: 'empty' };
}
