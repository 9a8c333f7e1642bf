import type { Schemas } from '@seedha/api';
import type { ReferralStatus } from '@seedha/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PayoutStatus } from '@/features/earnings';
import { useDates } from '@/i18n';
import { Avatar, Badge, Card, Column, Money, Row, space, Text, type Tone } from '@/ui';

const tones: Record<Exclude<ReferralStatus, 'rewarded'>, Tone> = {
  joined: 'muted',
  qualified: 'primary',
  declined: 'danger',
};

export function ReferralCard({ referral }: { referral: Schemas['Referral'] }): ReactNode {
  const { t } = useTranslation('referrals');
  const { status, payout, joinedAt } = referral;
  const name = referral.name ?? t('unnamed');
  return (
    <Card accessibilityLabel={name}>
      <Row>
        <Avatar name={name} size={44} />
        <Column gap="none" grow>
          <Text variant="strong">{name}</Text>
          <Text variant="small" tone="muted">
            {t('joinedOn', { day: useDates().day(joinedAt) })}
          </Text>
        </Column>
        {payout && (
          <Column gap="none" align="flex-end">
            <Money
              variant="heading"
              tone={payout.status === 'sent' ? 'money' : 'ink'}
              paise={payout.amountPaise}
            />
            <Text variant="caption" tone="muted">
              {t('reward')}
            </Text>
          </Column>
        )}
      </Row>
      {payout && <PayoutStatus payout={payout} />}
      {status !== 'rewarded' && (
        <Row gap="sm" wrap style={{ rowGap: space.xs }}>
          <Badge label={t(`states.${status}.label`)} tone={tones[status]} />
          <Text variant="small" tone="muted">
            {t(`states.${status}.why`)}
          </Text>
        </Row>
      )}
    </Card>
  );
}
