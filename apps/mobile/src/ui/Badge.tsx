import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconType } from './Icon';
import { Text } from './Text';
import { radius, space, tintOf, useColors, type Tint, type Tone } from './theme';

interface BadgeProps {
  label: string;
  tone?: Tone;
  tint?: Tint;
  icon?: IconType;
}

/** A status in a word or two. */
export function Badge({ label, tone = 'muted', tint, icon }: BadgeProps): ReactNode {
  const colors = useColors();
  const { ink, fill } = tint ?? tintOf(colors, tone);
  // The outer row keeps the pill as wide as its text in a column, and centred in a row.
  return (
    <View style={styles.frame}>
      <View style={[styles.pill, { backgroundColor: fill }]}>
        {icon && <Icon icon={icon} size={14} color={ink} />}
        <Text variant="caption" style={{ color: ink }}>
          {label}
        </Text>
      </View>
    </View>
  );
}

export function CountBadge({ count }: { count: number }): ReactNode {
  const colors = useColors();
  if (count <= 0) return null;
  return (
    <View style={[styles.count, { backgroundColor: colors.primary }]}>
      <Text
        variant="caption"
        align="center"
        maxFontSizeMultiplier={1.3}
        style={{ color: colors.onPrimary }}
      >
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.md,
  },
  count: { minWidth: 18, paddingHorizontal: 5, borderRadius: radius.pill },
});
