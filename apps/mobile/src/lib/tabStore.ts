import { tabStorage } from '@/platform/tabStorage';
import { createStore, type Store } from './store';

/** A store that keeps its value when a browser reloads the page. */
export function createTabStore<T>(key: string): Store<T | null> {
  const store = createStore(tabStorage.read(key) as T | null);
  store.subscribe(() => tabStorage.write(key, store.get()));
  return store;
}
