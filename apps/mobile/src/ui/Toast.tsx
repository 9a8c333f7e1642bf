import { useEffect, useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore } from '@/lib/store';
import { Text } from './Text';
import { inverseOf, radius, space, touchTarget, useScheme } from './theme';
import { Touchable } from './Touchable';
import { useIsWide } from './useIsWide';

interface Toast {
  message: string;
  onRetry?: () => void;
}

const current = createStore<Toast | null>(null);

// A sheet covers the page, so each has its own host, and only the newest one draws.
const hosts = createStore<readonly string[]>([]);

export function showToast(message: string, options: Pick<Toast, 'onRetry'> = {}): void {
  current.set({ message, ...options });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  current.set(null);
}

function useIsTopHost(): boolean {
  const id = useId();
  useEffect(() => {
    hosts.set([...hosts.get(), id]);
    return (): void => hosts.set(hosts.get().filter((other) => other !== id));
  }, [id]);
  return useStore(hosts).at(-1) === id;
}

export function ToastHost(): ReactNode {
  const { t } = useTranslation();
  const toast = useStore(current);
  const isTop = useIsTopHost();
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const inverse = inverseOf(useScheme());

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.onRetry ? 10_000 : 4_000);
    return (): void => clearTimeout(timer);
  }, [toast]);

  if (!toast || !isTop) return null;
  const retry = (): void => {
    hideToast();
    toast.onRetry?.();
  };
  // On a phone it sits at the top, clear of the keyboard, the tabs and the pinned action.
  const place = isWide ? { bottom: 96 } : { top: insets.top + space.sm };
  return (
    <View style={[styles.layer, place]}>
      <View
        role="alert"
        style={[
          styles.toast,
          { backgroundColor: inverse.surface, pointerEvents: toast.onRetry ? 'auto' : 'none' },
        ]}
      >
        <Text variant="small" style={[styles.message, { color: inverse.ink }]}>
          {toast.message}
        </Text>
        {toast.onRetry && (
          <Touchable onPress={retry} style={styles.action}>
            <Text variant="label" style={{ color: inverse.primary }}>
              {t('retry')}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 480,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.md,
  },
  message: { flex: 1, paddingHorizontal: space.lg, paddingVertical: space.md },
  action: {
    minHeight: touchTarget,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: radius.md,
  },
});
