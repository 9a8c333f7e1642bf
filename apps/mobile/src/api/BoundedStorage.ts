import AsyncStorage from '@react-native-async-storage/async-storage';

interface Bounds {
  /** Only keys that start with this are its own. */
  prefix: string;
  maxCharacters: number;
  /** The key that stays however old it is. */
  pinned: string;
  /** Orders what an earlier run left. */
  savedAtOf: (value: string) => number;
}

/** A corner of the device's storage that drops its oldest entries to stay within a size. */
export class BoundedStorage {
  /** Oldest first. */
  private held = new Map<string, string>();

  constructor(private readonly bounds: Bounds) {}

  async entries(): Promise<[string, string][]> {
    const { prefix, savedAtOf } = this.bounds;
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
    const saved = (await AsyncStorage.multiGet(keys))
      .flatMap(([key, value]) => (value ? [{ key, value, savedAt: savedAtOf(value) }] : []))
      .sort((a, b) => a.savedAt - b.savedAt);
    this.held = new Map(saved.map(({ key, value }) => [key, value]));
    return [...this.held];
  }

  getItem(key: string): string | undefined {
    return this.held.get(key);
  }

  async setItem(key: string, value: string): Promise<void> {
    // One huge reply must not push out all the rest, nor pass the 2 MB that Android can read back.
    if (value.length > this.bounds.maxCharacters / 2) return this.removeItem(key);
    this.held.delete(key);
    this.held.set(key, value);
    await Promise.all([...this.evict(), AsyncStorage.setItem(key, value)]);
  }

  removeItem(key: string): Promise<void> {
    this.held.delete(key);
    return AsyncStorage.removeItem(key);
  }

  private *evict(): Generator<Promise<void>> {
    let size = [...this.held.values()].reduce((sum, value) => sum + value.length, 0);
    for (const [key, value] of this.held) {
      if (size <= this.bounds.maxCharacters) return;
      if (key === this.bounds.pinned) continue;
      size -= value.length;
      yield this.removeItem(key);
    }
  }
}
