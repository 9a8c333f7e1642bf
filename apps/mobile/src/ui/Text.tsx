import { formatRupees } from '@seedha/domain';
import type { ReactNode } from 'react';
import type { TextProps as NativeTextProps, TextStyle } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { typeScale, useColors, type Tone } from './theme';

export interface TextProps extends NativeTextProps {
  children: ReactNode;
  variant?: keyof typeof typeScale;
  tone?: Tone | 'ink';
  align?: TextStyle['textAlign'];
}

export function Text({
  variant = 'body',
  tone = 'ink',
  align,
  style,
  ...rest
}: TextProps): ReactNode {
  const color = useColors()[tone];
  return (
    <PaperText
      style={[typeScale[variant], { color, flexShrink: 1 }, align && { textAlign: align }, style]}
      {...rest}
    />
  );
}

/** Text that a screen reader can jump to. Level 1 is the screen's title. */
export function Heading({ level = 2, ...rest }: TextProps & { level?: 1 | 2 | 3 }): ReactNode {
  return <Text role="heading" aria-level={level} variant="heading" {...rest} />;
}

export function Money({
  paise,
  style,
  ...rest
}: Omit<TextProps, 'children'> & { paise: number }): ReactNode {
  return (
    <Text variant="strong" style={[{ fontVariant: ['tabular-nums'] }, style]} {...rest}>
      {formatRupees(paise)}
    </Text>
  );
}
