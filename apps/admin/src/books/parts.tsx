import { Button, NativeSelect, Paper, Skeleton } from '@mantine/core';
import type { ReactNode } from 'react';
import { useWords } from '../i18n';
import { addressOf } from '../shell/address';
import { Message } from '../ui/States';

interface PeriodSelectProps {
  queueId: string;
  label: string;
  value: string;
  /** Newest first. */
  choices: string[];
  nameOf: (value: string) => string;
}

/** The choice lives in the address. One typed there that is not on offer joins the list. */
export function PeriodSelect({
  queueId,
  label,
  value,
  choices,
  nameOf,
}: PeriodSelectProps): ReactNode {
  return (
    <NativeSelect
      size="md"
      w={220}
      styles={{ input: { height: 48 } }}
      label={label}
      value={value}
      data={[...new Set([...choices, value])].map((each) => ({ value: each, label: nameOf(each) }))}
      onChange={(event) => window.location.assign(addressOf(queueId, event.currentTarget.value))}
    />
  );
}

export function TableSkeleton(): ReactNode {
  const words = useWords();
  return <Skeleton role="status" aria-label={words.loading} h={360} radius="lg" />;
}

interface EmptyPeriodProps {
  wording: { empty: string; emptyHint: string; earlier: string };
  earlierAddress: string;
}

export function EmptyPeriod({ wording, earlierAddress }: EmptyPeriodProps): ReactNode {
  return (
    <Paper withBorder>
      <Message icon="book" tone="muted" title={wording.empty} hint={wording.emptyHint}>
        <Button component="a" href={earlierAddress} variant="light">
          {wording.earlier}
        </Button>
      </Message>
    </Paper>
  );
}
