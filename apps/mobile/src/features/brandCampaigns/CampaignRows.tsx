import { appPaths, type Schemas } from '@seedha/api';
import { formatRupees } from '@seedha/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Reward } from '@/features/campaigns';
import { useDates } from '@/i18n';
import {
  Badge,
  Card,
  CategoryTile,
  Column,
  DataTable,
  Row,
  Text,
  Touchable,
  type PagedQuery,
} from '@/ui';
import { StatusBadge } from './StatusBadge';

type Campaign = Schemas['BrandCampaignRow'];

function WaitingBadge({ count }: { count: number }): ReactNode {
  const { t } = useTranslation('brandCampaigns');
  return count > 0 && <Badge tone="attention" label={t('waiting', { count })} />;
}

export function DeadlineAndSlots({ campaign }: { campaign: Campaign }): ReactNode {
  const { t } = useTranslation('brandCampaigns');
  const { day } = useDates();
  const { deadline, slotsTaken, slots } = campaign;
  return (
    <Text variant="small" tone="muted">
      {t('deadlineAndSlots', { day: day(deadline), taken: slotsTaken, slots })}
    </Text>
  );
}

export function CampaignRow({ campaign }: { campaign: Campaign }): ReactNode {
  return (
    <Card href={appPaths.applicants(campaign.id)}>
      <Row align="flex-start">
        <CategoryTile category={campaign.category} />
        <Column gap="xs" grow>
          <Text variant="strong" numberOfLines={2}>
            {campaign.title}
          </Text>
          <Column gap="none">
            <Reward campaign={campaign} variant="heading" />
            <DeadlineAndSlots campaign={campaign} />
          </Column>
          <Row gap="sm" wrap>
            <StatusBadge campaign={campaign} />
            <WaitingBadge count={campaign.applicantsWaiting} />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

interface CampaignTableProps {
  query: PagedQuery<Campaign>;
  empty: ReactNode;
}

export function CampaignTable({ query, empty }: CampaignTableProps): ReactNode {
  const { t } = useTranslation(['brandCampaigns', 'campaigns']);
  const { day } = useDates();
  return (
    <DataTable
      label={t('title')}
      query={query}
      empty={empty}
      onRowPress={({ id }) => router.push(appPaths.applicants(id))}
      columns={[
        {
          title: t('columns.campaign'),
          flex: 3,
          render: ({ id, title, category }) => (
            <Touchable href={appPaths.applicants(id)} style={{ maxWidth: '100%' }}>
              <Row>
                <CategoryTile category={category} />
                <Text variant="label" numberOfLines={2}>
                  {title}
                </Text>
              </Row>
            </Touchable>
          ),
        },
        {
          title: t('columns.status'),
          flex: 1.2,
          render: (campaign) => <StatusBadge campaign={campaign} />,
        },
        {
          title: t('columns.applicants'),
          flex: 1.2,
          render: ({ applicantsWaiting }) => <WaitingBadge count={applicantsWaiting} />,
        },
        {
          title: t('campaigns:facts.slots'),
          render: ({ slotsTaken, slots }) =>
            t('campaigns:facts.slotsFilled', { taken: slotsTaken, slots }),
        },
        { title: t('columns.deadline'), render: ({ deadline }) => day(deadline) },
        {
          title: t('columns.budget'),
          align: 'right',
          render: ({ budgetPaise, type }) => (
            <Text variant="label" align="right" style={{ fontVariant: ['tabular-nums'] }}>
              {budgetPaise === null ? t(`campaigns:types.${type}`) : formatRupees(budgetPaise)}
            </Text>
          ),
        },
      ]}
    />
  );
}
