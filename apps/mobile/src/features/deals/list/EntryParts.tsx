import { isBarter } from '@seedha/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDates } from '@/i18n';
import { Avatar, Card, Column, Money, Row, Text } from '@/ui';
import { StatusBadge } from '../StatusBadge';
import type { Entry } from './entries';

export function Amount({ entry, large }: { entry: Entry; large?: boolean }): ReactNode {
  const { t } = useTranslation('deals');
  const { tone } = entry.status;
  const look = {
    variant: large ? 'heading' : 'strong',
    tone: tone === 'money' || tone === 'muted' ? tone : 'ink',
    style: { flexShrink: 0 },
  } as const;
  if (isBarter(entry)) return <Text {...look}>{t('barter')}</Text>;
  return <Money paise={entry.amountPaise} {...look} />;
}

export function When({ kind, day }: Entry['when']): ReactNode {
  const { t } = useTranslation('deals');
  return (
    <Text variant="small" tone="muted">
      {t(`when.${kind}`, { day: useDates().day(day) })}
    </Text>
  );
}

export function EntryCard({ entry }: { entry: Entry }): ReactNode {
  return (
    <Card href={entry.href}>
      <Row align="flex-start">
        <Avatar {...entry.party} size={44} />
        <Column gap="none" grow>
          <Row justify="space-between" gap="sm">
            <Text variant="small" tone="muted" numberOfLines={1}>
              {entry.party.name}
            </Text>
            <Amount entry={entry} large />
          </Row>
          <Text variant="strong" numberOfLines={2}>
            {entry.title}
          </Text>
        </Column>
      </Row>
      <Row justify="space-between" gap="xs" wrap>
        <StatusBadge {...entry.status} />
        <When {...entry.when} />
      </Row>
    </Card>
  );
}
