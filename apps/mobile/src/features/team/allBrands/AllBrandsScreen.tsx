import { appPaths } from '@seedha/api';
import { router, useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/api';
import { useMe } from '@/session';
import { Card, Column, EmptyState, Heading, PagedList, Row, Screen, Text, useIsWide } from '@/ui';
import { matching } from '../brands';
import { BrandSearch } from '../BrandSearch';
import { useLocalPages } from '../useLocalPages';
import { BrandCard, BrandTable } from './BrandRows';
import { figures, formatFigure, mostUrgentFirst, type WaitingBrand } from './waiting';

function Totals({ brands }: { brands: WaitingBrand[] }): ReactNode {
  const { t } = useTranslation('team');
  const flexBasis = useIsWide() ? '20%' : '40%';
  return (
    <Card>
      <Heading variant="label">{t('all.total')}</Heading>
      <Row align="flex-start" wrap>
        {figures.map((figure) => {
          const total = brands.reduce((sum, { waiting }) => sum + waiting[figure], 0);
          return (
            <Column key={figure} gap="none" style={{ flexGrow: 1, flexBasis }}>
              <Text variant="title" tone={figure === 'unpaid' && total > 0 ? 'attention' : 'ink'}>
                {formatFigure(figure, total)}
              </Text>
              <Text variant="small" tone="muted">
                {t(`all.figures.${figure}`)}
              </Text>
            </Column>
          );
        })}
      </Row>
    </Card>
  );
}

export function AllBrandsScreen(): ReactNode {
  const { t } = useTranslation('team');
  const isWide = useIsWide();
  const { unreadChats, workspaces } = useMe();
  const [linked = ''] = [useLocalSearchParams().search].flat();
  // The address follows a moment later, which would make the caret jump.
  const [search, setSearch] = useState(linked);
  const overview = api.useQuery('get', '/me/brands');
  const brands = overview.data && mostUrgentFirst(overview.data.items, unreadChats);
  const query = useLocalPages(overview, brands && matching(brands, search));

  const searchFor = (typed: string): void => {
    setSearch(typed);
    router.setParams({ search: typed || undefined });
  };
  const header = (
    <>
      {brands && <Totals brands={brands} />}
      <BrandSearch among={workspaces.length} value={search} onChange={searchFor} />
    </>
  );
  const empty = (
    <EmptyState
      icon={SearchX}
      title={t('all.noMatch')}
      action={{ label: t('all.clear'), onPress: () => searchFor('') }}
    />
  );
  const screen = { title: t('all.title'), subtitle: t('all.order'), back: appPaths.home };

  return isWide ? (
    <Screen {...screen} width="full">
      {header}
      <BrandTable query={query} empty={empty} />
    </Screen>
  ) : (
    <Screen {...screen} scroll={false}>
      <PagedList
        query={query}
        header={header}
        empty={empty}
        renderItem={(brand) => <BrandCard brand={brand} />}
      />
    </Screen>
  );
}
