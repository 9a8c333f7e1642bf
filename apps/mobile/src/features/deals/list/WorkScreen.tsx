import { dealStages } from '@seedha/domain';
import { keepPreviousData } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, paged } from '@/api';
import { workEntryOf } from './entries';
import { StagesScreen } from './StagesScreen';
import { useStageTabs } from './useStageTabs';

export function WorkScreen(): ReactNode {
  const { t } = useTranslation('deals');
  const tabs = useStageTabs('tab', ['applied', ...dealStages]);
  // While another tab loads, the last one's counts stay, but not its rows.
  const work = api.useInfiniteQuery(
    'get',
    '/me/work',
    { params: { query: { tab: tabs.current } } },
    { ...paged, placeholderData: keepPreviousData },
  );
  return (
    <StagesScreen
      title={t('workTitle')}
      viewer="creator"
      tabs={tabs}
      counts={work.data?.pages[0]?.counts}
      query={{ ...work, data: work.isPlaceholderData ? undefined : work.data }}
      entryOf={workEntryOf}
    />
  );
}
