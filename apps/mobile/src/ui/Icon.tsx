import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { tintOf, useColors, type Tint, type Tone } from './theme';

/** Import each one alone, as `lucide-react-native/icons/bell`: the barrel ships them all. */
export type IconType = LucideIcon;

interface IconProps {
  icon: IconType;
  size?: number;
  tone?: Tone | 'ink';
  color?: string;
}

/** Decoration: the text or label beside it carries the meaning. */
export function Icon({ icon: Glyph, size = 20, tone = 'ink', color }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={color ?? colors[tone]} />
    </View>
  );
}

interface IconTileProps {
  icon: IconType;
  size?: number;
  tone?: Tone;
  tint?: Tint;
}

/** An icon on a soft square, to lead a row or an empty state. */
export function IconTile({ icon, size = 40, tone = 'primary', tint }: IconTileProps): ReactNode {
  const colors = useColors();
  const { ink, fill } = tint ?? tintOf(colors, tone);
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor: fill,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon icon={icon} size={size / 2} color={ink} />
    </View>
  );
}
