import type { TileAuthorization } from '@/platform/map';

let tileAuthorization: TileAuthorization | null = null;

export function setTileAuthorization(authorization: TileAuthorization | null): void {
  tileAuthorization = authorization;
}

/** Rejects unless the response is a success. */
export async function fetchTileResource(url: string, signal: AbortSignal): Promise<Response> {
  const headers = new Headers();
  if (tileAuthorization && url.startsWith(tileAuthorization.urlPrefix)) {
    headers.set('Authorization', tileAuthorization.headerValue);
  }
  const response = await fetch(url, { headers, signal });
  if (!response.ok) throw new Error(`GET ${url} returned ${response.status}`);
  return response;
}
