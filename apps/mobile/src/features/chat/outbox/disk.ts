import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Problem, Schemas } from '@seedha/api';
import { accountPrefix } from '@/lib/accountStorage';

export interface Draft {
  text: string;
  image: Schemas['Media'] | null;
  deal: Schemas['DealCard'] | null;
}

export interface Unsent extends Draft {
  id: string;
  threadId: string;
  queuedAt: number;
  /** Why the server said no. It then waits for the person. */
  refusal?: Problem;
}

/**
 * One account's unsent messages. Each has a key of its own, so two tabs never write over each
 * other's. Where storage is blocked or full, they still go while the app stays open.
 */
export class OutboxDisk {
  private readonly prefix: string;

  constructor(accountId: string) {
    this.prefix = accountPrefix('outbox', accountId);
  }

  async read(): Promise<Unsent[]> {
    const entries = await AsyncStorage.getAllKeys()
      .then((keys) => AsyncStorage.multiGet(keys.filter((key) => key.startsWith(this.prefix))))
      .catch(() => []);
    return entries.flatMap(([, saved]) => {
      try {
        return saved ? [JSON.parse(saved) as Unsent] : [];
      } catch {
        return [];
      }
    });
  }

  write(message: Unsent): Promise<void> {
    return AsyncStorage.setItem(this.prefix + message.id, JSON.stringify(message)).catch(
      () => undefined,
    );
  }

  remove(id: string): Promise<void> {
    return AsyncStorage.removeItem(this.prefix + id).catch(() => undefined);
  }
}
