import { appPaths } from '@seedha/api';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { api, paged } from '@/api';
import {
  Column,
  EmptyState,
  Heading,
  itemsOf,
  PagedList,
  Row,
  Screen,
  Skeleton,
  space,
  useIsRoomy,
} from '@/ui';
import { HowItWorks, Invitation } from './Invitation';
import { ReferralCard } from './ReferralCard';
import { RewardDetailsCard } from './RewardDetails';

const whileSendingMs = 5_000;

export function ReferralsScreen(): ReactNode {
  const { t } = useTranslation('referrals');
  const isRoomy = useIsRoomy();
  const query = api.useInfiniteQuery(
    'get',
    '/me/referrals',
    {},
    {
      ...paged,
      refetchInterval: ({ state }) =>
        itemsOf(state).some(({ payout }) => payout?.waitingFor === 'bank') && whileSendingMs,
    },
  );
  const referrals = query.data?.pages[0];
  const hasReward = itemsOf(query).some(
    ({ status }) => status === 'qualified' || status === 'rewarded',
  );

  const overview = referrals ? (
    <>
      <Invitation referrals={referrals} />
      {hasReward && <RewardDetailsCard />}
      <HowItWorks referrals={referrals} />
    </>
  ) : (
    !query.error && <Skeleton height={260} />
  );
  const list = (
    <PagedList
      query={query}
      header={
        <>
          {!isRoomy && overview}
          {referrals && (
            <Heading style={!isRoomy && { marginTop: space.md }}>{t('invited')}</Heading>
          )}
        </>
      }
      empty={<EmptyState icon={UserPlus} title={t('nobody')} message={t('nobodyHint')} />}
      renderItem={(referral) => <ReferralCard referral={referral} />}
    />
  );

  return (
    <Screen
      title={t('title')}
      back={appPaths.profile}
      width={isRoomy ? 'full' : 'reading'}
      scroll={false}
    >
      {isRoomy ? (
        <Row grow gap="none" align="stretch">
          <ScrollView style={styles.side} contentContainerStyle={styles.sideContent}>
            {overview}
          </ScrollView>
          <Column grow>{list}</Column>
        </Row>
      ) : (
        list
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  side: { flexGrow: 0, width: 460 },
  sideContent: { gap: space.md, paddingLeft: space.xxl, paddingBottom: space.xxl },
});
