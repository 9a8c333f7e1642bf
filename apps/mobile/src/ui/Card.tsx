import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Heading, Text } from './Text';
import { radius, space, useColors } from './theme';
import { Touchable } from './Touchable';

interface Pressing {
  onPress?: () => void;
  href?: string;
  accessibilityLabel?: string;
}

function Surface({
  onPress,
  href,
  accessibilityLabel,
  ...rest
}: Pressing & { children: ReactNode; style: StyleProp<ViewStyle> }): ReactNode {
  if (href) return <Touchable href={href} aria-label={accessibilityLabel} {...rest} />;
  if (onPress) return <Touchable onPress={onPress} aria-label={accessibilityLabel} {...rest} />;
  return (
    <View
      role={accessibilityLabel ? 'group' : undefined}
      aria-label={accessibilityLabel}
      {...rest}
    />
  );
}

interface CardProps extends Pressing {
  children: ReactNode;
  selected?: boolean;
  /** No padding or gap, for content that reaches the edges. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A card with its own buttons should not be pressable itself: put a `Touchable` beside them. */
export function Card({ selected, flush, style, ...rest }: CardProps): ReactNode {
  const colors = useColors();
  const paint = {
    backgroundColor: colors.surface,
    borderColor: selected ? colors.primary : colors.hairline,
  };
  return <Surface style={[styles.card, !flush && styles.padded, paint, style]} {...rest} />;
}

/** Rows in one card, with a hairline between them. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card flush>
      {Children.map(Children.toArray(children), (child, index) => (
        <Fragment>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

interface ListRowProps extends Pressing {
  title: string;
  subtitle?: string | null;
  leading?: ReactNode;
  /** A chevron by default, when the row can be pressed. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  ...pressing
}: ListRowProps): ReactNode {
  const opens = Boolean(pressing.onPress ?? pressing.href);
  return (
    <Surface style={styles.row} {...pressing}>
      {leading}
      <Column gap="none" grow>
        <Text variant="strong">{title}</Text>
        {subtitle ? (
          <Text variant="small" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing ?? (opens && <Icon icon={ChevronRight} tone="muted" />)}
    </Surface>
  );
}

/** A label and its value on one line, as on a receipt. */
export function Fact({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Row justify="space-between" align="flex-start" gap="lg">
      <Text tone="muted" style={styles.factLabel}>
        {label}
      </Text>
      {typeof children === 'string' ? <Text align="right">{children}</Text> : children}
    </Row>
  );
}

interface SectionProps {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <Column gap="sm">
      <Row justify="space-between">
        <Heading>{title}</Heading>
        {action}
      </Row>
      <Column>{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radius.lg, overflow: 'hidden' },
  padded: { padding: space.lg, gap: space.md },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  factLabel: { flexShrink: 0, maxWidth: '60%' },
});
