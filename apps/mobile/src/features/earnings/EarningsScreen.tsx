import { appPaths, type Schemas } from '@seedha/api';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { openTab } from '@/platform/navigation';
import { Column, EmptyState, Heading, PagedList, Row, Screen, Skeleton, space, Text } from '@/ui';
import { DetailsCard } from './DetailsCard';
import { EarningsCard } from './EarningsCard';
import { PayoutRow } from './PayoutRow';
import { useEarnings } from './useEarnings';

const sideBySideFrom = 1040;

function Summary({ earnings }: { earnings: Schemas['Earnings'] }): ReactNode {
  const { t } = useTranslation('earnings');
  const isRoomy = useWindowDimensions().width >= sideBySideFrom;
  const Frame = isRoomy ? Row : Column;
  const { paidPaise, pendingPaise, items } = earnings;
  const listedPendingPaise = items
    .filter((payout) => payout.status !== 'sent')
    .reduce((sum, payout) => sum + payout.amountPaise, 0);
  return (
    <>
      <Frame align="stretch">
        <Column gap="sm" grow={isRoomy}>
          <EarningsCard paidPaise={paidPaise} pendingPaise={pendingPaise} />
          {pendingPaise > listedPendingPaise && (
            <Text variant="small" tone="muted">
              {t('pendingNote')}
            </Text>
          )}
        </Column>
        <Column grow={isRoomy}>
          <DetailsCard earnings={earnings} />
        </Column>
      </Frame>
      {items.length > 0 && <Heading style={{ marginTop: space.md }}>{t('payouts')}</Heading>}
    </>
  );
}

export function EarningsScreen(): ReactNode {
  const { t } = useTranslation('earnings');
  const { payouts, summary } = useEarnings();
  return (
    <Screen title={t('title')} scroll={false}>
      <PagedList
        query={payouts}
        header={
          summary ? <Summary earnings={summary} /> : !payouts.error && <Skeleton height={168} />
        }
        renderItem={(payout) => <PayoutRow payout={payout} />}
        empty={
          <EmptyState
            icon={HandCoins}
            tone="money"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('empty.action'), onPress: () => openTab(appPaths.feed) }}
          />
        }
      />
    </Screen>
  );
}
