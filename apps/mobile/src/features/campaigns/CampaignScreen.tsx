import { appPaths } from '@seedha/api';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/api';
import { QueryState, Screen, useIsWide } from '@/ui';
import { CampaignDetail } from './CampaignDetail';
import { FeedScreen } from './FeedScreen';
import { hasNextStep, NextStep } from './NextStep';

function CampaignAlone(): ReactNode {
  const { t } = useTranslation('campaigns');
  const { campaignId } = useLocalSearchParams<{ campaignId: string }>();
  const query = api.useQuery('get', '/campaigns/{campaignId}', {
    params: { path: { campaignId } },
  });
  return (
    <Screen
      title={t('detailTitle')}
      back={appPaths.feed}
      onRefresh={query.refetch}
      footer={query.data && hasNextStep(query.data) && <NextStep campaign={query.data} />}
    >
      <QueryState query={query}>{(campaign) => <CampaignDetail campaign={campaign} />}</QueryState>
    </Screen>
  );
}

export function CampaignScreen(): ReactNode {
  return useIsWide() ? <FeedScreen /> : <CampaignAlone />;
}
