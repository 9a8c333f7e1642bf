import type { ReactNode } from 'react';
import { Column, radius, space, Text, useColors } from '@/ui';

/** Someone's own words: feedback, or a reason. */
export function Quote({ label, children }: { label?: string; children: string }): ReactNode {
  const { sunken } = useColors();
  return (
    <Column
      gap="none"
      style={{ backgroundColor: sunken, borderRadius: radius.md, padding: space.md }}
    >
      {label ? (
        <Text variant="caption" tone="muted">
          {label}
        </Text>
      ) : null}
      <Text selectable>{children}</Text>
    </Column>
  );
}
