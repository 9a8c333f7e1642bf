import { LIVE_PATH, LIVE_PING_MS, LIVE_SIGNED_OUT, type LiveEvent } from '@seedha/api';
import { authHeaders, setSession } from '@/api/session';
import { backoffMs } from '@/lib/backoff';
import { openSocket } from '@/platform/socket';

const deadAfterMs = LIVE_PING_MS + 10_000;

interface Listeners {
  onEvent: (event: LiveEvent) => void;
  onDown: () => void;
}

/** Keeps one socket open, replacing it whenever it closes or falls silent. Returns its stop. */
export function keepSocketOpen({ onEvent, onDown }: Listeners): () => void {
  let socket: WebSocket;
  let timer: ReturnType<typeof setTimeout>;
  let failures = 0;

  function after(ms: number, step: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(step, ms);
  }

  function close(): void {
    clearTimeout(timer);
    socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function replace(): void {
    close();
    onDown();
    after(backoffMs(failures++), open);
  }

  function open(): void {
    socket = openSocket(LIVE_PATH, authHeaders());
    after(deadAfterMs, replace);
    socket.onmessage = ({ data }): void => {
      const event = JSON.parse(String(data)) as LiveEvent;
      // Only a socket that lasts until a ping counts as sound.
      if (event.type === 'ping') failures = 0;
      after(deadAfterMs, replace);
      onEvent(event);
    };
    socket.onclose = ({ code }): void => {
      if (code === LIVE_SIGNED_OUT) void setSession(null);
      else replace();
    };
  }

  open();
  return close;
}
