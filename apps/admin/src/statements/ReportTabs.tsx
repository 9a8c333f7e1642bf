import { Anchor, Paper, Text } from '@mantine/core';
import { formatRupees, groupDigits } from '@seedha/domain';
import { type ReactNode, useState } from 'react';
import { useWords } from '../i18n';
import { addressOf, useAddress } from '../shell/address';
import type { Tone } from '../ui/theme';
import { CreditTable } from './CreditTable';
import { Matches, type Outcome, Outcomes } from './Matches';
import type { Report, ReportedCredit } from './statement-report';
import classes from './Statement.module.css';

const GROUPS = ['matches', 'differences', 'confirmed', 'unknown'] as const;
type GroupName = (typeof GROUPS)[number];

const tones: Partial<Record<GroupName, Tone>> = { matches: 'money', differences: 'attention' };

function Difference({
  finding,
  paise,
  expectedPaise,
  transferId,
  isConfirmed,
}: ReportedCredit): ReactNode {
  const { findings, openTransfer } = useWords().statements;
  const [gap, expected] = [
    formatRupees(Math.abs(paise - expectedPaise)),
    formatRupees(expectedPaise),
  ];
  const describeAmount = isConfirmed
    ? findings.confirmedAs(expected)
    : findings[paise < expectedPaise ? 'less' : 'more'](gap, expected);
  return (
    <>
      <Text fw={600} c="var(--attention)">
        {finding === 'utr_repeated' ? findings.repeated : describeAmount}
      </Text>
      {!isConfirmed && (
        <Anchor className={classes.link} href={addressOf('transfers', transferId)} size="sm">
          {openTransfer}
        </Anchor>
      )}
    </>
  );
}

function Tab({
  name,
  report,
  isOpen,
}: {
  name: GroupName;
  report: Report;
  isOpen: boolean;
}): ReactNode {
  const { statements } = useWords();
  const { count, paise } = report[name];
  const tone = count > 0 && tones[name];
  return (
    <a className={classes.tab} href={addressOf('statement', name)} aria-current={isOpen}>
      <Text size="sm" fw={600}>
        {statements.groups[name].title}
      </Text>
      <Text fz="1.5rem" fw={700} lh={1.3} c={tone ? `var(--${tone})` : undefined}>
        {groupDigits(count)}
      </Text>
      <Text size="sm" c="dimmed">
        {formatRupees(paise)}
      </Text>
    </a>
  );
}

export function ReportTabs({ report }: { report: Report }): ReactNode {
  const { statements } = useWords();
  const { itemId } = useAddress();
  const [outcomes, setOutcomes] = useState<Outcome[]>();
  const open = GROUPS.find((name) => name === itemId) ?? 'matches';
  const { count, items } = report[open];
  const wording = statements.groups[open];

  function renderGroup(): ReactNode {
    if (open === 'matches' && outcomes)
      return <Outcomes outcomes={outcomes} onDone={() => setOutcomes(undefined)} />;
    if (count === 0) {
      return (
        <Text c="dimmed" ta="center" px="md" py={48}>
          {wording.empty}
        </Text>
      );
    }
    const isCut = count > items.length;
    return (
      <>
        <Text c="dimmed" p="md">
          {wording.hint} {isCut && statements.firstOf(items.length, groupDigits(count))}{' '}
          {isCut && open === 'matches' && statements.nextAfterThese}
        </Text>
        {open === 'matches' && <Matches matches={report.matches.items} onConfirmed={setOutcomes} />}
        {open === 'differences' && (
          <CreditTable
            credits={report.differences.items}
            note={{ heading: statements.columns.note, of: (credit) => <Difference {...credit} /> }}
          />
        )}
        {(open === 'confirmed' || open === 'unknown') && <CreditTable credits={items} />}
      </>
    );
  }

  return (
    <>
      <div className={classes.tabs}>
        {GROUPS.map((name) => (
          <Tab key={name} name={name} report={report} isOpen={name === open} />
        ))}
      </div>
      <Paper component="section" aria-label={wording.title} withBorder>
        {renderGroup()}
      </Paper>
    </>
  );
}
