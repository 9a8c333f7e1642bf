import type { TabStorage } from './tabStorage';

/** A browser may block storage or have it full. The app then merely forgets more. */
function attempt<Result>(work: (storage: Storage) => Result): Result | null {
  try {
    return work(window.sessionStorage);
  } catch {
    return null;
  }
}

export const tabStorage: TabStorage = {
  keys: () => attempt((storage) => Object.keys(storage)) ?? [],
  read: (key) => attempt<unknown>((storage) => JSON.parse(storage.getItem(key) ?? 'null')),
  write: (key, value) =>
    void attempt((storage) =>
      value === null ? storage.removeItem(key) : storage.setItem(key, JSON.stringify(value)),
    ),
};
