import { accountPrefix } from '@/lib/accountStorage';
import { tabStorage } from '@/platform/tabStorage';
import { session } from './session';

function keyOf(name: string): string | undefined {
  const accountId = session.get()?.accountId;
  return accountId && accountPrefix('typed', accountId) + name;
}

/** Keeps what was typed but not sent, through a reload and until sign-out. Null forgets it. */
export function keepTyped(name: string, value: unknown): void {
  const key = keyOf(name);
  if (key) tabStorage.write(key, value);
}

export function readTyped(name: string): unknown {
  const key = keyOf(name);
  return key ? tabStorage.read(key) : null;
}
