import { once } from 'node:events';
import { LIVE_PATH } from '@seedha/api';
import { onTestFinished } from 'vitest';
import WebSocket from 'ws';

/** An open live socket, with every event that it has had. */
export async function listen(person, headers = { authorization: `Bearer ${person.token}` }) {
  const socket = new WebSocket(person.origin.replace('http', 'ws') + LIVE_PATH, { headers });
  const events = [];
  socket.on('message', (data) => events.push(JSON.parse(data)));
  await once(socket, 'open');
  onTestFinished(() => socket.terminate());
  return { events, closed: once(socket, 'close').then(([code]) => code) };
}
