import { appPaths } from '@seedha/api';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openTab } from '@/platform/navigation';
import {
  Column,
  EmptyState,
  Heading,
  itemsOf,
  ListCard,
  ListRow,
  PagedList,
  Row,
  Screen,
  sideColumnWidth,
  Skeleton,
  space,
  Text,
  useIsRoomy,
} from '@/ui';
import { DetailsCard } from './DetailsCard';
import { EarningsCard } from './EarningsCard';
import { earningsPaths } from './paths';
import { PayoutRow } from './PayoutRow';
import { PayoutTable } from './PayoutTable';
import { useEarnings, type Earnings } from './useEarnings';

function Summary({ summary, payouts }: Earnings): ReactNode {
  const { t } = useTranslation('earnings');
  if (!summary) return !payouts.error && <Skeleton height={168} />;
  const { paidPaise, pendingPaise, items } = summary;
  const listedPendingPaise = items
    .filter((payout) => payout.status !== 'sent')
    .reduce((sum, payout) => sum + payout.amountPaise, 0);
  return (
    <>
      <EarningsCard paidPaise={paidPaise} pendingPaise={pendingPaise} />
      {pendingPaise > listedPendingPaise && (
        <Text variant="small" tone="muted">
          {t('pendingNote')}
        </Text>
      )}
      <DetailsCard earnings={summary} />
      <ListCard>
        <ListRow title={t('tax.title')} subtitle={t('tax.summary')} href={earningsPaths.tax} />
      </ListCard>
    </>
  );
}

export function EarningsScreen(): ReactNode {
  const { t } = useTranslation('earnings');
  const hasTable = useIsRoomy();
  const earnings = useEarnings();
  const { payouts } = earnings;
  const empty = (
    <EmptyState
      icon={HandCoins}
      tone="money"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('empty.action'), onPress: () => openTab(appPaths.feed) }}
    />
  );
  return (
    <Screen title={t('title')} width="full" scroll={hasTable}>
      {hasTable ? (
        <Row gap="xl" align="flex-start">
          <Column style={{ width: sideColumnWidth }}>
            <Summary {...earnings} />
          </Column>
          <Column grow>
            <PayoutTable payouts={payouts} empty={empty} />
          </Column>
        </Row>
      ) : (
        <PagedList
          query={payouts}
          header={
            <>
              <Summary {...earnings} />
              {itemsOf(payouts).length > 0 && (
                <Heading style={{ marginTop: space.md }}>{t('payouts')}</Heading>
              )}
            </>
          }
          renderItem={(payout) => <PayoutRow payout={payout} />}
          empty={empty}
        />
      )}
    </Screen>
  );
}
