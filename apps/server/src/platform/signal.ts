import type { Tx } from './database/database';

type Listener<Event> = (tx: Tx, event: Event) => Promise<void>;

/** How a later feature reacts to an earlier one: in the same transaction, so both happen or neither. */
export class Signal<Event> {
  private readonly listeners: Listener<Event>[] = [];

  listen(listener: Listener<Event>): void {
    this.listeners.push(listener);
  }

  async emit(tx: Tx, event: Event): Promise<void> {
    for (const listener of this.listeners) await listener(tx, event);
  }
}
