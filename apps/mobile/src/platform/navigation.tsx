import { router, Stack } from 'expo-router';
import type { ReactNode } from 'react';

/** `instant` names the routes that appear without sliding in: the tabs. */
export function Navigator({ instant = [] }: { instant?: readonly string[] }): ReactNode {
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        animation: instant.includes(`/${route.name}`.replace(/\/index$/, '') || '/')
          ? 'none'
          : 'default',
      })}
    />
  );
}

/** Home stays under the other tabs, so Android's back button leads there and then out. */
export function openTab(path: string, homePath: string): void {
  router.dismissTo(homePath);
  if (path !== homePath) router.push(path);
}
