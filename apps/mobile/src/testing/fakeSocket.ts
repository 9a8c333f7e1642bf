import type { LiveEvent } from '@seedha/api';

/** Every socket that the app has opened in this test, oldest first. */
export const sockets: FakeSocket[] = [];

/** Replaces `WebSocket`. It stays silent until a test speaks for the server. */
export class FakeSocket {
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  isClosed = false;

  constructor(
    readonly url: string,
    _protocols: unknown,
    readonly options: { headers: Record<string, string> },
  ) {
    sockets.push(this);
  }

  say(event: LiveEvent) {
    this.onmessage?.({ data: JSON.stringify(event) });
  }

  close(code = 1000) {
    this.isClosed = true;
    this.onclose?.({ code });
  }
}
