import { useRoute } from 'expo-router';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const offsets = new Map<string, number>();

interface ScrollMemory {
  /** Where this visit to the screen was last scrolled to. */
  savedOffset: () => number;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** A browser unmounts the screen that was left, and Back should still return to the same place. */
export function useScrollMemory(): ScrollMemory {
  const { key } = useRoute();
  return {
    savedOffset: () => offsets.get(key) ?? 0,
    onScroll: (event) => void offsets.set(key, event.nativeEvent.contentOffset.y),
  };
}
