import { serverUrl } from './server';

type SocketWithHeaders = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket;

/** React Native's sockets take headers, which the standard's types do not know. */
export function openSocket(path: string, headers: Record<string, string>): WebSocket {
  const url = serverUrl(path).replace(/^http/, 'ws');
  return new (WebSocket as SocketWithHeaders)(url, undefined, { headers });
}
