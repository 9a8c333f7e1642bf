import { appPaths, type Schemas } from '@seedha/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { daysUntil, useDates } from '@/i18n';
import {
  CategoryTile,
  Column,
  ListCard,
  Progress,
  Row,
  Section,
  space,
  Text,
  Touchable,
} from '@/ui';
import { SeeAll } from './HomeLayout';
import { taskIconSize } from './Tasks';

type Campaign = Schemas['BrandCampaignRow'];

function CampaignRow({ campaign }: { campaign: Campaign }): ReactNode {
  const { t } = useTranslation('home');
  const { id, title, category, slots, slotsTaken, deadline } = campaign;
  const day = useDates().day(deadline);
  const filled = t('brand.slotsFilled', { taken: slotsTaken, count: slots });
  return (
    <Touchable href={appPaths.applicants(id)} style={styles.row}>
      <CategoryTile category={category} size={taskIconSize} />
      <Column gap="sm" grow>
        <Column gap="none">
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          <Row justify="space-between" wrap style={styles.facts}>
            <Text variant="small" tone="muted">
              {filled}
            </Text>
            <Text variant="small" tone="muted">
              {t(daysUntil(deadline) < 0 ? 'brand.closedOn' : 'brand.openUntil', { day })}
            </Text>
          </Row>
        </Column>
        <Progress label={filled} fraction={slotsTaken / slots} />
      </Column>
    </Touchable>
  );
}

export function ActiveCampaigns({ campaigns }: { campaigns: Campaign[] }): ReactNode {
  const { t } = useTranslation('home');
  return (
    <Section
      title={t('brand.active')}
      action={<SeeAll path={appPaths.brandCampaigns} name={t('allCampaigns')} />}
    >
      <ListCard>
        {campaigns.map((campaign) => (
          <CampaignRow key={campaign.id} campaign={campaign} />
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md, padding: space.lg },
  facts: { rowGap: 0 },
});
