import { Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';

interface PageProps {
  title: string;
  hint?: string;
  children: ReactNode;
}

/** A section that is not a queue. */
export function Page({ title, hint, children }: PageProps): ReactNode {
  return (
    <Stack maw={1200} mx="auto">
      <div>
        <Title order={1}>{title}</Title>
        {hint && <Text c="dimmed">{hint}</Text>}
      </div>
      {children}
    </Stack>
  );
}
