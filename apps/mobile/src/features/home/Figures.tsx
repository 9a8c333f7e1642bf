import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Row, space, Text, Touchable, useColors, type Tone } from '@/ui';

export interface Figure {
  label: string;
  value: string;
  tone?: Tone;
  href: string;
}

/** Numbers in a grid of two by two, each a link to what it counts. */
export function Figures({ figures }: { figures: Figure[] }): ReactNode {
  const borderColor = useColors().hairline;
  return (
    <Card flush>
      <Row gap="none" align="stretch" wrap style={styles.grid}>
        {figures.map(({ label, value, tone, href }) => (
          <Touchable key={label} href={href} style={[styles.cell, { borderColor }]}>
            <Text variant="title" tone={tone} style={styles.value}>
              {value}
            </Text>
            <Text variant="small" tone="muted">
              {label}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The outer cells' lines slip under the card's edge.
  grid: { marginTop: -1, marginLeft: -1 },
  cell: {
    flexGrow: 1,
    minWidth: '50%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderLeftWidth: 1,
  },
  value: { fontVariant: ['tabular-nums'] },
});
