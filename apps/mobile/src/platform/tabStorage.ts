/** Lasts as long as the app runs. In a browser, as long as the tab: through reloads and redirects. */
export interface TabStorage {
  keys: () => string[];
  read: (key: string) => unknown;
  /** Null removes it. */
  write: (key: string, value: unknown) => void;
}

const values = new Map<string, unknown>();

export const tabStorage: TabStorage = {
  keys: () => [...values.keys()],
  read: (key) => values.get(key) ?? null,
  write: (key, value) => {
    if (value === null) values.delete(key);
    else values.set(key, value);
  },
};
