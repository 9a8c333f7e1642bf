import { appPaths, type Schemas } from '@seedha/api';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Gift from 'lucide-react-native/icons/gift';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDates } from '@/i18n';
import { Avatar, Badge, Card, Column, IconTile, Money, Row, Text } from '@/ui';

const looks = {
  sent: { icon: CircleCheck, tone: 'money' },
  bank: { icon: Clock, tone: 'primary' },
  hold: { icon: Hourglass, tone: 'attention' },
  details: { icon: CircleAlert, tone: 'attention' },
  returned: { icon: CircleAlert, tone: 'danger' },
} as const;

export function payoutState({ status, waitingFor }: Schemas['Payout']): keyof typeof looks {
  return waitingFor === 'details' && status === 'failed' ? 'returned' : (waitingFor ?? 'sent');
}

export function PayoutRow({ payout }: { payout: Schemas['EarningsRow'] }): ReactNode {
  const { t } = useTranslation('earnings');
  const { brand, campaignTitle, amountPaise, destination, utr, sentAt, createdAt } = payout;
  const day = useDates().day(sentAt ?? createdAt);
  const state = payoutState(payout);
  return (
    <Card href={payout.dealId ? appPaths.deal(payout.dealId) : appPaths.referrals}>
      <Row align="flex-start">
        {brand ? (
          <Avatar kind="brand" name={brand.name} url={brand.logoUrl} size={44} />
        ) : (
          <IconTile icon={Gift} tone="money" />
        )}
        <Column gap="none" grow>
          <Text variant="strong">{brand?.name ?? t('referralReward')}</Text>
          <Text variant="small" tone="muted" numberOfLines={2}>
            {campaignTitle}
          </Text>
        </Column>
        <Money variant="heading" tone={state === 'sent' ? 'money' : 'ink'} paise={amountPaise} />
      </Row>
      <Column gap="xs">
        <Row gap="sm" wrap>
          <Badge {...looks[state]} label={t(`payout.${state}.label`)} />
          <Text variant="small" tone="muted">
            {t(`payout.${state}.why`, { day, destination: destination ?? '' })}
          </Text>
        </Row>
        {utr ? (
          <Text variant="small" tone="muted">
            {t('payout.reference', { utr })}
          </Text>
        ) : null}
      </Column>
    </Card>
  );
}
