import { creatorFilters } from '@seedha/api';
import { cityName, formatCount } from '@seedha/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/i18n';
import { Chip, Row } from '@/ui';
import { setFilters, type Filters } from './filters';

/** What the closed sheet is filtering by. Pressing one drops it. */
export function AppliedFilters({ filters }: { filters: Filters }): ReactNode {
  const { t } = useTranslation(['discovery', 'common']);
  const reader = useLanguage();
  const { city, language, minFollowers, maxFollowers, minEngagement } =
    creatorFilters.parse(filters);
  const labels = {
    city: city && cityName(city, reader),
    minFollowers:
      typeof minFollowers === 'number' &&
      t('applied.from', { followers: formatCount(minFollowers) }),
    maxFollowers:
      typeof maxFollowers === 'number' &&
      t('applied.upTo', { followers: formatCount(maxFollowers) }),
    minEngagement:
      typeof minEngagement === 'number' && t('applied.engagement', { percent: minEngagement }),
    language: language && t(`common:languages.${language}`),
  };
  if (!Object.values(labels).some(Boolean)) return null;
  return (
    <Row role="group" aria-label={t('applied.label')} gap="sm" wrap style={{ rowGap: 0 }}>
      {Object.entries(labels).map(([name, label]) =>
        label ? (
          <Chip key={name} label={label} selected onPress={() => setFilters({ [name]: '' })} />
        ) : null,
      )}
    </Row>
  );
}
