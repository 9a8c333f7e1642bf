import { campaignTypes, type CampaignType, type Category } from '@seedha/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup, Column, Tabs, useCategoryOptions } from '@/ui';

export interface Filters {
  category: Category | undefined;
  type: CampaignType | undefined;
}

interface FeedFiltersProps {
  filters: Filters;
  onChange: (filters: Filters) => void;
}

export function FeedFilters({ filters, onChange }: FeedFiltersProps): ReactNode {
  const { t } = useTranslation('campaigns');
  return (
    <Column gap="sm">
      <Tabs<CampaignType | 'all'>
        label={t('filters.type')}
        tabs={[
          { value: 'all', label: t('filters.allTypes') },
          ...campaignTypes.map((value) => ({ value, label: t(`types.${value}`) })),
        ]}
        value={filters.type ?? 'all'}
        onChange={(type) => onChange({ ...filters, type: type === 'all' ? undefined : type })}
      />
      <ChipGroup<Category | 'all'>
        scroll
        label={t('filters.category')}
        options={[{ value: 'all', label: t('filters.allCategories') }, ...useCategoryOptions()]}
        value={filters.category ?? 'all'}
        onChange={(category) =>
          onChange({ ...filters, category: category === 'all' ? undefined : category })
        }
      />
    </Column>
  );
}
