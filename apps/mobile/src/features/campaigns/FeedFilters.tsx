import { campaignTypes, type CampaignType, type Category } from '@seedha/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CategoryChips, Column, Row, SearchBox, Tabs, useIsWide } from '@/ui';

export interface Filters {
  q: string | undefined;
  category: Category | undefined;
  type: CampaignType | undefined;
}

interface FeedFiltersProps {
  filters: Filters;
  onChange: (filters: Filters) => void;
  onSearch: (q: string | undefined) => void;
}

const searchWidth = 396;

export function FeedFilters({ filters, onChange, onSearch }: FeedFiltersProps): ReactNode {
  const { t } = useTranslation('campaigns');
  const isWide = useIsWide();
  const Frame = isWide ? Row : Column;
  return (
    <Column gap="sm">
      <Frame gap={isWide ? 'xxl' : 'xs'}>
        <Column style={isWide && { width: searchWidth, maxWidth: '40%' }}>
          <SearchBox label={t('filters.search')} value={filters.q} onSearch={onSearch} />
        </Column>
        <Column grow={isWide}>
          <Tabs<CampaignType | 'all'>
            label={t('filters.type')}
            tabs={[
              { value: 'all', label: t('filters.allTypes') },
              ...campaignTypes.map((value) => ({ value, label: t(`types.${value}`) })),
            ]}
            value={filters.type ?? 'all'}
            onChange={(type) => onChange({ ...filters, type: type === 'all' ? undefined : type })}
          />
        </Column>
      </Frame>
      <CategoryChips
        value={filters.category}
        onChange={(category) => onChange({ ...filters, category })}
      />
    </Column>
  );
}
