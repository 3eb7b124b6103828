import type { FetchStream } from '@/platform/device';
import { createDeferred } from '@test/support/createDeferred';

import { createAxiosAdapter } from './createAxiosAdapter';
import { createFakeServer, type FakeServer } from './createFakeServer';
import {
  buildErrorResponse,
  type ErrorCode,
  type FakeRequest,
  type FakeResponse,
  matchEndpoint,
  parseBearerToken,
} from './fakeHttp';
import { type FakeStream, openFakeStream } from './fakeStream';

/** With `lostResponse` the server handles the request; with the others it never sees it. */
export type RequestFailure = ErrorCode | 'lostRequest' | 'lostResponse';
export type FakeApi = ReturnType<typeof createFakeApi>;

interface Interceptor {
  endpoint: string;
  remainingCount: number;
  handleRequest(request: FakeRequest): Promise<FakeResponse | null>;
}

/**
 * One device's connection to `server`, with failures and latency. An `endpoint` looks like
 * `PUT /routes/:id`, or names one resource, like `PUT /routes/1234`.
 */
export function createFakeApi(server: FakeServer = createFakeServer()) {
  const requests: FakeRequest[] = [];
  const interceptors: Interceptor[] = [];
  const streams = new Set<FakeStream>();
  let isReachable = true;
  let isStreamBlocked = false;
  let latencyMs = 0;

  async function sendRequest(request: FakeRequest): Promise<FakeResponse | null> {
    requests.push(request);
    if (latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, latencyMs));
    if (!isReachable) return null;
    const interceptor = interceptors.find(
      ({ endpoint, remainingCount }) =>
        remainingCount > 0 && matchEndpoint(endpoint, request) !== null,
    );
    if (!interceptor) return server.handleRequest(request);
    interceptor.remainingCount -= 1;
    return interceptor.handleRequest(request);
  }

  function addFailure(
    endpoint: string,
    failure: RequestFailure,
    remainingCount: number,
  ): Interceptor {
    async function handleRequest(request: FakeRequest) {
      if (failure === 'lostResponse') server.handleRequest(request);
      return failure === 'lostRequest' || failure === 'lostResponse'
        ? null
        : buildErrorResponse(failure);
    }
    const interceptor = { endpoint, remainingCount, handleRequest };
    interceptors.push(interceptor);
    return interceptor;
  }

  const fetchStream: FetchStream = async (_url, { headers, signal }) => {
    if (!isReachable) throw new TypeError('Network request failed');
    if (isStreamBlocked) return { status: 503, body: null };
    const stream = openFakeStream(server.database, parseBearerToken(headers.Authorization), () => {
      if (stream) streams.delete(stream);
    });
    if (!stream) return { status: 401, body: null };
    streams.add(stream);
    signal.addEventListener('abort', stream.close);
    return { status: 200, body: stream.body };
  };

  return {
    server,
    httpAdapter: createAxiosAdapter(sendRequest),
    fetchStream,

    /** Includes the requests that failed. */
    listRequests: (endpoint: string) =>
      requests.filter((request) => matchEndpoint(endpoint, request) !== null),
    countOpenStreams: () => streams.size,
    sendHeartbeat: () => streams.forEach((stream) => stream.sendHeartbeat()),

    setLatencyMs(value: number): void {
      latencyMs = value;
    },

    setReachable(value: boolean): void {
      isReachable = value;
      if (!isReachable) streams.forEach((stream) => stream.close());
    },

    setStreamBlocked(value: boolean): void {
      isStreamBlocked = value;
      if (isStreamBlocked) streams.forEach((stream) => stream.close());
    },

    failNextRequest(endpoint: string, failure: RequestFailure): void {
      addFailure(endpoint, failure, 1);
    },

    /** Returns a function that ends the failures. */
    failRequests(endpoint: string, failure: RequestFailure): () => void {
      const interceptor = addFailure(endpoint, failure, Infinity);
      return () => {
        interceptor.remainingCount = 0;
      };
    },

    /** The server handles the next request at once, but its response waits for `release`. */
    holdNextResponse(endpoint: string): { requested: Promise<void>; release: () => void } {
      const requested = createDeferred();
      const released = createDeferred();
      async function handleRequest(request: FakeRequest) {
        const response = server.handleRequest(request);
        requested.resolve();
        await released.promise;
        return response;
      }
      interceptors.push({ endpoint, remainingCount: 1, handleRequest });
      return { requested: requested.promise, release: released.resolve };
    },
  };
}
