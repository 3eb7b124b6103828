import type { FakeAccount, FakeDatabase } from './FakeDatabase';

export interface FakeStream {
  body: ReadableStream<Uint8Array>;
  sendHeartbeat(): void;
  close(): void;
}

/** Returns null for a token that the server refuses. Tests send the heartbeats themselves. */
export function openFakeStream(
  database: FakeDatabase,
  token: string | null,
  onClose: () => void,
): FakeStream | null {
  const findAccount = () => database.accountsByToken.get(token ?? '');
  const isAuthorized = () => findAccount()?.isDeleted === false;
  if (!isAuthorized()) return null;

  let controller: ReadableStreamDefaultController<Uint8Array>;
  const body = new ReadableStream<Uint8Array>({
    start(streamController) {
      controller = streamController;
    },
  });
  const sendText = (text: string) => controller.enqueue(new TextEncoder().encode(text));
  const sendHeartbeat = () => sendText(': heartbeat\n\n');

  function handleChange(account: FakeAccount): void {
    if (!isAuthorized()) {
      close();
    } else if (account === findAccount()) {
      sendText('event: routes-changed\ndata: {}\n\n');
    }
  }

  function close(): void {
    if (!database.changeListeners.delete(handleChange)) return;
    controller.close();
    onClose();
  }

  database.changeListeners.add(handleChange);
  sendHeartbeat();
  return { body, sendHeartbeat, close };
}
