import { useSyncExternalStore } from 'react';

/** A value that code outside React can change, and components can watch. */
export interface Store<T> {
  get: () => T;
  set: (value: T) => void;
  subscribe: (listener: () => void) => () => void;
}

export function createStore<T>(initial: T): Store<T> {
  let current = initial;
  const listeners = new Set<() => void>();
  return {
    get: () => current,
    set: (value): void => {
      current = value;
      listeners.forEach((listener) => listener());
    },
    subscribe: (listener): (() => void) => {
      listeners.add(listener);
      return (): void => void listeners.delete(listener);
    },
  };
}

export function useStore<T>(store: Store<T>): T {
  return useSyncExternalStore(store.subscribe, store.get);
}
