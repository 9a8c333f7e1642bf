import { Link } from 'expo-router';
import type { ReactNode } from 'react';
import {
  Platform,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useColors } from './theme';

export interface TouchableProps extends Omit<
  PressableProps,
  'children' | 'style' | 'disabled' | 'onPress' | 'onLongPress' | 'onPressIn' | 'onPressOut'
> {
  children: ReactNode;
  onPress?: () => void;
  /** Makes it a real link, which a browser can open in a new tab. */
  href?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A browser presses only buttons with the space bar, and people expect it of these too. */
function spaceBar({
  role = 'button',
  onPress,
  disabled,
}: Pick<TouchableProps, 'role' | 'onPress' | 'disabled'>): object {
  if (Platform.OS !== 'web' || disabled || !['checkbox', 'radio', 'tab'].includes(role)) return {};
  return {
    onKeyDown: (event: KeyboardEvent): void => {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress?.();
    },
  };
}

/** The base of everything that can be pressed: a role, a ripple and a hover. */
export function Touchable({ href, children, style, ...rest }: TouchableProps): ReactNode {
  const { pressed } = useColors();
  const surface = (
    <TouchableRipple
      role={href ? 'link' : 'button'}
      borderless
      rippleColor={pressed}
      style={StyleSheet.flatten(style)}
      {...spaceBar(rest)}
      {...rest}
    >
      <>{children}</>
    </TouchableRipple>
  );
  if (!href) return surface;
  return (
    <Link href={href} asChild>
      {surface}
    </Link>
  );
}
