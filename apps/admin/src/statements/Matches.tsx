import { Badge, Button, Checkbox, type CheckboxProps, Text, Title } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { Schemas } from '@seedha/api';
import { formatRupees } from '@seedha/domain';
import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { api } from '../api/client';
import { useWords } from '../i18n';
import { ConfirmDialog } from '../queue/dialogs';
import { ActionBar } from '../queue/QueueDetail';
import type { Tone } from '../ui/theme';
import { CreditTable } from './CreditTable';
import type { ReportedCredit } from './statement-report';

export type Outcome = ReportedCredit & Schemas['MatchConfirmation'];

const tones: Record<Outcome['outcome'], Tone> = {
  settled: 'money',
  short: 'attention',
  already_decided: 'attention',
  not_found: 'danger',
  failed: 'danger',
};

/** The label gives a thumb more to hit than the box. */
function Tick(props: CheckboxProps): ReactNode {
  return (
    <label>
      <Checkbox radius="sm" iconColor="var(--surface)" {...props} />
    </label>
  );
}

interface MatchesProps {
  matches: ReportedCredit[];
  onConfirmed: (outcomes: Outcome[]) => void;
}

export function Matches({ matches, onConfirmed }: MatchesProps): ReactNode {
  const { statements } = useWords();
  const queryClient = useQueryClient();
  const [leftOut, setLeftOut] = useState<ReadonlySet<string>>(new Set());
  const [isAsking, asking] = useDisclosure();
  const confirm = api.useMutation('post', '/admin/bank-statements/confirm');

  const chosen = matches.filter(({ transferId }) => !leftOut.has(transferId));
  const total = formatRupees(chosen.reduce((sum, { paise }) => sum + paise, 0));
  const hasAll = chosen.length === matches.length;

  function toggle(transferId: string): void {
    const next = new Set(leftOut);
    if (!next.delete(transferId)) next.add(transferId);
    setLeftOut(next);
  }

  function submit(): void {
    const body = {
      matches: chosen.map(({ transferId, paise }) => ({ transferId, receivedPaise: paise })),
    };
    confirm.mutate(
      { body },
      {
        onSuccess({ items }): void {
          onConfirmed(
            chosen.map((match, index) => ({
              ...match,
              outcome: items[index]?.outcome ?? 'failed',
            })),
          );
          void queryClient.invalidateQueries();
        },
      },
    );
  }

  return (
    <>
      <CreditTable
        credits={matches}
        tick={{
          heading: (
            <Tick
              aria-label={statements.tickAll}
              checked={hasAll}
              indeterminate={!hasAll && chosen.length > 0}
              onChange={() =>
                setLeftOut(new Set(hasAll ? matches.map((each) => each.transferId) : []))
              }
            />
          ),
          of: ({ transferId, utr }) => (
            <Tick
              aria-label={statements.tick(utr ?? '')}
              checked={!leftOut.has(transferId)}
              onChange={() => toggle(transferId)}
            />
          ),
        }}
      />
      <ActionBar>
        <Text fw={600} ta="end" my="auto">
          {chosen.length > 0 ? total : statements.tickSome}
        </Text>
        <Button disabled={chosen.length === 0} onClick={asking.open}>
          {statements.confirm(chosen.length)}
        </Button>
      </ActionBar>
      <ConfirmDialog
        opened={isAsking}
        question={statements.confirmQuestion(chosen.length, total)}
        confirmLabel={statements.confirm(chosen.length)}
        request={confirm}
        onSubmit={submit}
        onClose={asking.close}
      >
        <Text>{statements.confirmEffect}</Text>
      </ConfirmDialog>
    </>
  );
}

/** What became of each row, with those that need attention first. */
export function Outcomes({
  outcomes,
  onDone,
}: {
  outcomes: Outcome[];
  onDone: () => void;
}): ReactNode {
  const { statements } = useWords();
  const settled = outcomes.filter(({ outcome }) => outcome === 'settled');
  const others = outcomes.filter(({ outcome }) => outcome !== 'settled');
  const held = others.filter(({ outcome }) => outcome === 'short');
  return (
    <>
      <div role="status">
        <Title order={2} fz="lg" p="md">
          {statements.confirmedOf(settled.length + held.length, outcomes.length)}
        </Title>
      </div>
      <CreditTable
        credits={[...others, ...settled]}
        note={{
          heading: statements.outcome,
          of: ({ outcome }) => <Badge color={tones[outcome]}>{statements.outcomes[outcome]}</Badge>,
        }}
      />
      <ActionBar>
        <Button onClick={onDone}>{statements.done}</Button>
      </ActionBar>
    </>
  );
}
