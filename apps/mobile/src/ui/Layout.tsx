import type { ReactNode } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';
import { space, type Space } from './theme';

interface LayoutProps extends ViewProps {
  gap?: Space | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
  wrap?: boolean;
}

export function Column({
  gap = 'md',
  align,
  justify,
  grow,
  wrap,
  style,
  ...rest
}: LayoutProps): ReactNode {
  return (
    <View
      style={[
        { gap: gap === 'none' ? 0 : space[gap], alignItems: align, justifyContent: justify },
        grow && { flex: 1, minWidth: 0 },
        wrap && { flexWrap: 'wrap' },
        style,
      ]}
      {...rest}
    />
  );
}

export function Row({ style, ...rest }: LayoutProps): ReactNode {
  return <Column align="center" style={[{ flexDirection: 'row' }, style]} {...rest} />;
}
