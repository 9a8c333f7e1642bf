import type { Schemas } from '@seedha/api';
import { categoryNames, cityName } from '@seedha/domain';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/i18n';
import { Icon, Row, Text } from '@/ui';

/** Why this campaign is shown to this creator. */
export function FitLine({ campaign }: { campaign: Schemas['CampaignCard'] }): ReactNode {
  const { t } = useTranslation('campaigns');
  const language = useLanguage();
  if (campaign.fit.length === 0) return null;
  const words = {
    category: categoryNames[campaign.category][language],
    city: cityName(campaign.city ?? '', language),
    language: t(`languages.${campaign.language}`),
  };
  return (
    <Row gap="xs">
      <Icon icon={Target} size={14} tone="primary" />
      <Text variant="caption" tone="primary">
        {t('fit', { reasons: campaign.fit.map((fit) => words[fit]).join(' · ') })}
      </Text>
    </Row>
  );
}
