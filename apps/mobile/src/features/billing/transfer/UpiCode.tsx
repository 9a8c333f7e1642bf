import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';
import { openOutside, palettes, radius, Touchable } from '@/ui';

const side = 216;
const quietZone = 4;

// Scanners need dark on white, whatever the theme.
const { ink, surface } = palettes.light;

/** A UPI link as a QR code. Pressing it opens the same link. */
export function UpiCode({ link, label }: { link: string; label: string }): ReactNode {
  const { data, size } = encode(link, { ecc: 'M', border: quietZone });
  const squares = data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  const opening =
    Platform.OS === 'web' ? { href: link } : { onPress: (): void => openOutside(link) };
  return (
    <Touchable role="link" aria-label={label} {...opening} style={styles.frame}>
      <Svg width={side} height={side} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} fill={surface} />
        <Path d={squares.join('')} fill={ink} />
      </Svg>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', borderRadius: radius.md, overflow: 'hidden' },
});
