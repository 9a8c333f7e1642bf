import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { watchServer } from './connection';

/** Makes queries refresh when the app returns to the foreground or the network comes back. */
export function watchAppAndNetwork(): void {
  onlineManager.setEventListener(watchServer);
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active'),
    );
    return (): void => subscription.remove();
  });
}

const subscribe = (listener: () => void): (() => void) => onlineManager.subscribe(listener);

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribe, () => onlineManager.isOnline());
}

const subscribeToFocus = (listener: () => void): (() => void) => focusManager.subscribe(listener);

/** False while the app is in the background, or its tab is hidden. */
export function useIsInForeground(): boolean {
  return useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());
}
