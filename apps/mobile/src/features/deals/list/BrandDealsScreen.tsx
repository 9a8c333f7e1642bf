import { dealStages } from '@seedha/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, paged } from '@/api';
import { useBrand } from '@/session';
import { brandEntryOf } from './entries';
import { StagesScreen } from './StagesScreen';
import { useStageTabs } from './useStageTabs';

export function BrandDealsScreen(): ReactNode {
  const { t } = useTranslation('deals');
  const tabs = useStageTabs('stage', ['all', ...dealStages]);
  const params = {
    path: { brandId: useBrand().id },
    query: { stage: tabs.current === 'all' ? undefined : tabs.current },
  };
  const deals = api.useInfiniteQuery('get', '/brands/{brandId}/deals', { params }, paged);
  return (
    <StagesScreen
      title={t('title')}
      viewer="brand"
      tabs={tabs}
      query={deals}
      entryOf={brandEntryOf}
    />
  );
}
