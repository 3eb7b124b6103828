import { createParser } from 'eventsource-parser';

import type { ApiClient } from '@/lib/api/client';
import type { FetchStream, Unsubscribe } from '@/platform/device';

import { computeBackoffDelayMs } from './backoff';

/** The server sends a heartbeat every 15 s; a dead connection can stay open without any error. */
const HEARTBEAT_TIMEOUT_MS = 35_000;

export interface RouteStreamOptions {
  api: Pick<ApiClient, 'buildUrl' | 'getAuthHeaders'>;
  fetchStream: FetchStream;
  onConnectionChange: (isConnected: boolean) => void;
  onRoutesChanged: () => void;
}

/** Resolves when the stream ends or is refused. */
async function readStream(
  options: RouteStreamOptions,
  signal: AbortSignal,
  onChunk: () => void,
): Promise<void> {
  const { api, fetchStream } = options;
  const headers = { ...api.getAuthHeaders(), Accept: 'text/event-stream' };
  const { status, body } = await fetchStream(api.buildUrl('/routes/stream'), { headers, signal });
  if (status !== 200 || !body) return;

  const reader = body.getReader();
  const decoder = new TextDecoder();
  const parser = createParser({
    onEvent({ event }) {
      if (event === 'routes-changed') options.onRoutesChanged();
    },
  });
  let chunk = await reader.read();
  while (!chunk.done && !signal.aborted) {
    onChunk();
    parser.feed(decoder.decode(chunk.value, { stream: true }));
    chunk = await reader.read();
  }
}

/** Keeps the event stream open, reconnecting with backoff, until the result is called. */
export function openRouteStream(options: RouteStreamOptions): Unsubscribe {
  let abortController: AbortController;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function replaceTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function connect(): void {
    abortController = new AbortController();
    const { signal } = abortController;
    let isConnected = false;

    function handleChunk(): void {
      replaceTimer(handleDisconnection, HEARTBEAT_TIMEOUT_MS);
      if (isConnected) {
        // Not on the first chunk: a stream that drops right after opening must keep backing off.
        failureCount = 0;
      } else {
        // Not on the response headers: a buffering proxy sends those, and never an event.
        isConnected = true;
        options.onConnectionChange(true);
      }
    }

    function handleDisconnection(): void {
      if (signal.aborted) return;
      abortController.abort();
      failureCount += 1;
      replaceTimer(connect, computeBackoffDelayMs(failureCount));
      if (isConnected) options.onConnectionChange(false);
    }

    replaceTimer(handleDisconnection, HEARTBEAT_TIMEOUT_MS);
    readStream(options, signal, handleChunk).then(handleDisconnection, handleDisconnection);
  }

  connect();
  return () => {
    abortController.abort();
    clearTimeout(timer);
  };
}
