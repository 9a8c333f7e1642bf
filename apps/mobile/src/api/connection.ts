import { backoffMs } from '@/lib/backoff';
import { createStore } from '@/lib/store';
import { watchConnection } from '@/platform/connection';
import { serverUrl } from '@/platform/server';

const timeoutMs = 30_000;
const suspectAfterMs = 5_000;
const checkTimeoutMs = 10_000;

/** A device can have a signal and still not get through, so this is the server's own word. */
const isReachable = createStore(true);
let hasNetwork = true;
let isChecking = false;
let failedChecks = 0;
let nextCheck: ReturnType<typeof setTimeout> | undefined;

/** A weak signal can leave a request hanging; it should fail, so that Retry appears. */
async function fetchWithin(ms: number, request: Request): Promise<Response> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const timer = setTimeout(abort, ms);
  request.signal.addEventListener('abort', abort);
  try {
    return await fetch(request, { signal: controller.signal });
  } finally {
    clearTimeout(timer);
  }
}

function report(reachable: boolean): void {
  clearTimeout(nextCheck);
  if (reachable) failedChecks = 0;
  else if (hasNetwork) nextCheck = setTimeout(() => void check(), backoffMs(failedChecks++));
  if (reachable !== isReachable.get()) isReachable.set(reachable);
}

/** One bad request proves little, so the banner waits for a second opinion. */
async function check(): Promise<void> {
  if (!hasNetwork) report(false);
  if (!hasNetwork || isChecking) return;
  isChecking = true;
  const reply = await fetchWithin(checkTimeoutMs, new Request(serverUrl('/healthz'))).catch(
    () => undefined,
  );
  isChecking = false;
  report(reply !== undefined && reply.status < 500);
}

/** Reports whether the server can be reached. Returns a function that stops watching. */
export function watchServer(onChange: (isOnline: boolean) => void): () => void {
  const unsubscribe = isReachable.subscribe(() => onChange(isReachable.get()));
  hasNetwork = true;
  report(true);
  onChange(true);
  const stopWatchingDevice = watchConnection((isConnected) => {
    if (isConnected === hasNetwork) return;
    hasNetwork = isConnected;
    report(isConnected);
  });
  return (): void => {
    stopWatchingDevice();
    unsubscribe();
    clearTimeout(nextCheck);
  };
}

/** The client's `fetch`. Offline, a write fails at once, while a read is one more try at the server. */
export async function fetchFromServer(request: Request): Promise<Response> {
  const wasOffline = !isReachable.get();
  if (wasOffline && request.method !== 'GET') {
    void check();
    throw new Error('The server cannot be reached');
  }
  const suspicion = setTimeout(() => void check(), suspectAfterMs);
  try {
    const response = await fetchWithin(timeoutMs, request);
    if (response.status >= 500) void check();
    else if (wasOffline) report(true);
    return response;
  } catch (error) {
    if (!request.signal.aborted) void check();
    throw error;
  } finally {
    clearTimeout(suspicion);
  }
}
