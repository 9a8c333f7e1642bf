import type { PushData } from '@seedha/api';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { api, client, useIsInForeground, useIsOnline } from '@/api';
import { useLanguage } from '@/i18n';
import { useStore } from '@/lib/store';
import { push } from '@/platform/push';
import { useOpenTarget } from '@/session';
import { permission, refreshPermission } from './permission';

function useRegistration(): void {
  const language = useLanguage();
  const isInForeground = useIsInForeground();
  const isOnline = useIsOnline();
  const isGranted = useStore(permission)?.isGranted;
  const registered = useRef<string>(undefined);

  // Permission changes in Settings, while the app is in the background.
  useEffect(() => {
    if (isInForeground) void refreshPermission();
  }, [isInForeground, language]);

  const isDue = isGranted && isOnline && isInForeground;
  useEffect(() => {
    if (!isDue) return;
    return push?.watchToken((token) => {
      if (token === registered.current) return;
      registered.current = token;
      // After a failure it goes again when the app or the connection next returns.
      client.PUT('/me/push-token', { body: { token } }).catch(() => {
        registered.current = undefined;
      });
    });
  }, [isDue]);
}

function useTaps(): void {
  const path = usePathname();
  const openTarget = useOpenTarget();
  const read = api.useMutation('post', '/notifications/{notificationId}/read', {
    meta: { quiet: true },
  });
  const open = useEffectEvent((data: PushData): void => {
    const { notificationId } = data;
    if (notificationId) read.mutate({ params: { path: { notificationId } } });
    if (data.targetPath !== path) openTarget(data);
  });
  useEffect(() => push?.watchTaps(open), []);

  // The screen in front already shows its own news.
  useEffect(() => push?.showWhileOpen((data) => data?.targetPath !== path), [path]);
}

/** Mounted once, by the shell, so a tap waits through a cold start, sign-in and setup. */
export function usePush(): void {
  useRegistration();
  useTaps();
}
