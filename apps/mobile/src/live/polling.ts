import { refreshChats, refreshFor } from './refresh';

const chatsEveryMs = 4_000;
const restEveryTicks = 4;

/** Stands in for the socket. Returns its stop. */
export function poll(): () => void {
  let ticks = 0;
  const timer = setInterval(() => {
    if (++ticks % restEveryTicks === 0) refreshFor({ type: 'sync' });
    else refreshChats();
  }, chatsEveryMs);
  return (): void => clearInterval(timer);
}
