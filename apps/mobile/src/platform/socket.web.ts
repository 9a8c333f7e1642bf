import { serverUrl } from './server';

/** A browser signs it with the cookie. */
export function openSocket(path: string): WebSocket {
  return new WebSocket(serverUrl(path).replace(/^http/, 'ws'));
}
