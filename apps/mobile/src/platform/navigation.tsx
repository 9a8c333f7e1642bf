import { appPaths } from '@seedha/api';
import { router, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import type { TouchableProps } from '@/ui';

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
export function openTab(path: string): void {
  router.dismissTo(appPaths.home);
  if (path !== appPaths.home) router.push(path);
}

type LinkProps = Omit<TouchableProps, 'children'>;

/** What makes a `Touchable` open a tab, and say when it is the current one. */
export function tabLink(path: string, isCurrent: boolean): LinkProps {
  return { role: 'link', 'aria-selected': isCurrent, onPress: () => openTab(path) };
}
