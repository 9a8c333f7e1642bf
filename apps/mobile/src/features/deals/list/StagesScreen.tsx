import { appPaths } from '@seedha/api';
import type { Side } from '@seedha/domain';
import Handshake from 'lucide-react-native/icons/handshake';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BillingIcon } from '@/features/billing';
import { openTab } from '@/platform/navigation';
import { EmptyState, PagedList, Screen, Tabs, useIsWide, type PagedQuery } from '@/ui';
import type { Entry } from './entries';
import { EntryCard } from './EntryParts';
import { EntryTable } from './EntryTable';
import type { StageTab, StageTabs } from './useStageTabs';

interface StagesScreenProps<Item> {
  title: string;
  viewer: Side;
  tabs: StageTabs<StageTab>;
  counts?: Partial<Record<StageTab, number>>;
  query: PagedQuery<Item>;
  entryOf: (item: Item) => Entry;
}

/** Deals under stage tabs: cards on a phone, a table on a laptop. */
export function StagesScreen<Item>({
  title,
  viewer,
  tabs,
  counts,
  query,
  entryOf,
}: StagesScreenProps<Item>): ReactNode {
  const { t } = useTranslation('deals');
  const isWide = useIsWide();
  const pages = query.data?.pages.map((page) => ({ items: page.items.map(entryOf) }));
  const entries = { ...query, data: pages && { pages } };

  const tabBar = (
    <Tabs
      label={t('tabs.label')}
      tabs={tabs.all.map((value) => ({ value, label: t(`tabs.${value}`), count: counts?.[value] }))}
      value={tabs.current}
      onChange={tabs.choose}
    />
  );
  const campaigns = viewer === 'brand' ? appPaths.brandCampaigns : appPaths.feed;
  const empty = (
    <EmptyState
      icon={Handshake}
      title={t(`empty.${tabs.current}`)}
      message={t(`empty.${viewer}.message`)}
      action={{ label: t(`empty.${viewer}.action`), onPress: () => openTab(campaigns) }}
    />
  );

  return isWide ? (
    <Screen title={title} width="full">
      {tabBar}
      <EntryTable label={title} viewer={viewer} query={entries} empty={empty} />
    </Screen>
  ) : (
    <Screen title={title} scroll={false} actions={viewer === 'brand' && <BillingIcon />}>
      <PagedList
        query={entries}
        header={tabBar}
        empty={empty}
        renderItem={(entry) => <EntryCard entry={entry} />}
      />
    </Screen>
  );
}
