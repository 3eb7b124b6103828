import { QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 30_000;

/** For tracks: too large to compare, or to keep in memory once their screen has closed. */
export const READ_ONCE_QUERY_OPTIONS = { staleTime: Infinity, gcTime: 0, structuralSharing: false };

/** Queries fail at once instead of pausing or retrying, so that screens can say why. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        staleTime: STALE_TIME_MS,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
