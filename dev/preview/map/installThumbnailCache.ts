import { TILES_PATH } from '@/lib/map/tileSourceApi';

const CACHE_NAME = 'thumbnail-tiles';

/** Stands in for expo-image's disk cache, which serves tiles seen before when there is no network. */
export function installThumbnailCache(apiUrl: string): void {
  const fetchFromNetwork = window.fetch.bind(window);

  async function fetchThumbnailTile(url: string, init?: RequestInit): Promise<Response> {
    const cache = await caches.open(CACHE_NAME);
    // Not `url` itself, which the map looks up in every cache to find the offline packs.
    const cacheKey = `/${CACHE_NAME}/${encodeURIComponent(url)}`;
    try {
      const response = await fetchFromNetwork(url, init);
      if (response.ok) await cache.put(cacheKey, response.clone());
      return response;
    } catch (error) {
      const cachedResponse = await cache.match(cacheKey);
      if (!cachedResponse) throw error;
      return cachedResponse;
    }
  }

  window.fetch = (input: RequestInfo | URL, init?: RequestInit) => {
    // Of the callers that request tiles, only expo-image passes no abort signal.
    const isThumbnailTile =
      typeof input === 'string' && input.startsWith(apiUrl + TILES_PATH) && !init?.signal;
    return isThumbnailTile ? fetchThumbnailTile(input, init) : fetchFromNetwork(input, init);
  };
}
