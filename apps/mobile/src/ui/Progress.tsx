import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, useColors } from './theme';

/** `fraction` runs from 0 to 1. */
export function Progress({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const colors = useColors();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{
        height: 6,
        borderRadius: radius.pill,
        backgroundColor: colors.hairline,
        overflow: 'hidden',
      }}
    >
      <View style={{ width: `${percent}%`, height: '100%', backgroundColor: colors.primary }} />
    </View>
  );
}
