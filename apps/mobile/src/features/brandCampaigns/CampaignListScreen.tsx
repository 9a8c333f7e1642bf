import { appPaths } from '@seedha/api';
import { router, useLocalSearchParams } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, paged } from '@/api';
import { useBrand } from '@/session';
import { Button, EmptyState, PagedList, Screen, Tabs, useIsWide } from '@/ui';
import { CampaignRow, CampaignTable } from './CampaignRows';

const tabs = ['all', 'live', 'draft', 'closed'] as const;

export function CampaignListScreen(): ReactNode {
  const { t } = useTranslation('brandCampaigns');
  const brand = useBrand();
  const isWide = useIsWide();
  const address = useLocalSearchParams<{ status?: string }>();
  const tab = tabs.find((value) => value === address.status) ?? 'all';
  const query = { status: tab === 'all' ? undefined : tab };
  const params = { path: { brandId: brand.id }, query };
  const campaigns = api.useInfiniteQuery('get', '/brands/{brandId}/campaigns', { params }, paged);

  const newCampaign = brand.can.includes('manageCampaigns') && (
    <Button icon={Plus} label={t('new')} onPress={() => router.push(appPaths.newCampaign)} />
  );
  const tabBar = (
    <Tabs
      label={t('columns.status')}
      tabs={tabs.map((value) => ({ value, label: t(`tabs.${value}`) }))}
      value={tab}
      onChange={(status) => router.setParams({ status })}
    />
  );
  const empty = (
    <EmptyState
      icon={Megaphone}
      title={t(`empty.${tab}.title`)}
      message={t(`empty.${tab}.message`)}
    />
  );

  return isWide ? (
    <Screen title={t('title')} width="full" actions={newCampaign}>
      {tabBar}
      <CampaignTable query={campaigns} empty={empty} />
    </Screen>
  ) : (
    <Screen title={t('title')} scroll={false} footer={newCampaign}>
      <PagedList
        query={campaigns}
        header={tabBar}
        empty={empty}
        renderItem={(campaign) => <CampaignRow campaign={campaign} />}
      />
    </Screen>
  );
}
