import { addProtocol, setWorkerUrl, type RequestTransformFunction } from 'maplibre-gl';

import { fetchTileResource } from './tileRequests';

const PROTOCOL = 'lacet-tile';
const URL_PREFIX = `${PROTOCOL}://`;

async function loadTile(url: string, signal: AbortSignal): Promise<Response> {
  try {
    return await fetchTileResource(url, signal);
  } catch (error) {
    const packResponse = await caches.match(url);
    if (!packResponse) throw error;
    return packResponse;
  }
}

setWorkerUrl('/maplibre-gl-worker.mjs');
addProtocol(PROTOCOL, async ({ url }, { signal }) => {
  const response = await loadTile(url.slice(URL_PREFIX.length), signal);
  return { data: await response.arrayBuffer() };
});

/** Gives tile requests the bearer header, and the offline packs when the API is unreachable. */
export const transformTileRequest: RequestTransformFunction = (url, resourceType) => ({
  url: resourceType === 'Tile' ? `${URL_PREFIX}${url}` : url,
});
