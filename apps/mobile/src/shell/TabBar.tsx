import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { tabLink } from '@/platform/navigation';
import { CountBadge, Icon, radius, space, Text, Touchable, useColors } from '@/ui';
import { useTabs } from './useTabs';

/** Below this, five names do not fit at their usual size. */
const NARROW_WIDTH = 360;

export function TabBar(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const path = usePathname();
  const tabs = useTabs().filter((tab) => !tab.railOnly);
  const isNarrow = useWindowDimensions().width < NARROW_WIDTH;
  return (
    <View
      role="navigation"
      aria-label={t('nav.label')}
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderColor: colors.hairline, paddingBottom: bottom },
      ]}
    >
      {tabs.map((tab) => {
        const isCurrent = tab.path === path;
        const tone = isCurrent ? 'primary' : 'muted';
        return (
          <Touchable
            key={tab.path}
            aria-label={tab.fullName}
            {...tabLink(tab.path, isCurrent)}
            style={styles.tab}
          >
            <View style={[styles.pill, isCurrent && { backgroundColor: colors.primarySoft }]}>
              <Icon icon={tab.icon} size={22} tone={tone} />
            </View>
            <Text
              variant="caption"
              tone={tone}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={isNarrow && styles.narrowName}
            >
              {tab.name}
            </Text>
            <View style={styles.count}>
              <CountBadge count={tab.count} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: space.sm, paddingBottom: 6 },
  count: { position: 'absolute', top: space.xs, left: '50%', marginLeft: space.xs },
  narrowName: { fontSize: 10.5 },
  pill: {
    width: 56,
    height: 32,
    borderRadius: radius.lg,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
