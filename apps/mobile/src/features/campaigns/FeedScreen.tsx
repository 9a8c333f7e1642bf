import { appPaths, searchText } from '@seedha/api';
import { campaignTypes, categories } from '@seedha/domain';
import { router, useLocalSearchParams, usePathname } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { api, paged } from '@/api';
import { InstagramNotice } from '@/features/creatorProfile/InstagramNotice';
import {
  EmptyState,
  itemsOf,
  PagedList,
  Screen,
  space,
  SplitView,
  useGutter,
  useIsWide,
} from '@/ui';
import { CampaignCard } from './CampaignCard';
import { CampaignPane } from './CampaignDetail';
import { FeedFilters, type Filters } from './FeedFilters';

/** On a laptop it also serves a campaign's own address, with that campaign beside the list. */
export function FeedScreen(): ReactNode {
  const { t } = useTranslation('campaigns');
  const isWide = useIsWide();
  const gutter = useGutter();
  const path = usePathname();
  const address = useLocalSearchParams<Partial<Record<keyof Filters | 'campaignId', string>>>();
  const filters: Filters = {
    q: searchText.min(1).safeParse(address.q).data,
    category: categories.find((category) => category === address.category),
    type: campaignTypes.find((type) => type === address.type),
  };
  const feed = api.useInfiniteQuery('get', '/campaigns', { params: { query: filters } }, paged);
  const shownId = isWide ? (address.campaignId ?? itemsOf(feed)[0]?.id) : undefined;

  const setFilters = (next: Filters): void => {
    if (path === appPaths.feed) router.setParams({ ...next, campaignId: undefined });
    else router.replace({ pathname: appPaths.feed, params: { ...next } });
  };
  // Leaving a campaign's own address would take the keyboard away in the middle of a word.
  const search = (q: string | undefined): void =>
    path === appPaths.feed ? setFilters({ ...filters, q }) : router.setParams({ q });
  const filterBar = <FeedFilters filters={filters} onChange={setFilters} onSearch={search} />;

  const empty =
    (filters.q ?? filters.category ?? filters.type) ? (
      <EmptyState
        icon={SearchX}
        title={t('filters.noMatch')}
        action={{
          label: t('filters.clear'),
          onPress: () => setFilters({ q: undefined, category: undefined, type: undefined }),
        }}
      />
    ) : (
      <EmptyState
        icon={Megaphone}
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('empty.action'), onPress: () => void feed.refetch() }}
      />
    );

  const list = (
    <PagedList
      query={feed}
      empty={empty}
      header={
        !isWide && (
          <>
            {filterBar}
            <InstagramNotice />
          </>
        )
      }
      renderItem={(campaign) => (
        <CampaignCard
          campaign={campaign}
          selected={campaign.id === shownId}
          onSelect={isWide ? (): void => router.setParams({ campaignId: campaign.id }) : undefined}
        />
      )}
    />
  );

  return (
    <Screen title={t('title')} scroll={false} width="full">
      {isWide && (
        <View style={{ paddingHorizontal: gutter, paddingBottom: space.md }}>{filterBar}</View>
      )}
      {shownId || (isWide && feed.isPending) ? (
        <SplitView
          list={list}
          detail={shownId && <CampaignPane key={shownId} campaignId={shownId} />}
        />
      ) : (
        list
      )}
    </Screen>
  );
}
