import { appPaths } from '@seedha/api';
import Building from 'lucide-react-native/icons/building-2';
import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { accountPaths, useBrand, useMe } from '@/session';
import { Avatar, Badge, Column, Heading, IconTile, ListCard, ListRow, Row, space } from '@/ui';
import { ReviewBadge } from './ReviewNotice';

export function BrandOverview(): ReactNode {
  const { t } = useTranslation(['brandProfile', 'team']);
  const { agency, workspaces } = useMe();
  const brand = useBrand();
  return (
    <Column>
      <ListCard>
        <Row gap="lg" style={{ padding: space.lg }}>
          <Avatar kind="brand" name={brand.name} url={brand.logoUrl} size={72} />
          <Column gap="xs" grow>
            <Heading>{brand.name}</Heading>
            <Row gap="sm" wrap>
              <ReviewBadge status={brand.reviewStatus} />
              {brand.role !== 'owner' && (
                <Badge label={t(`team:roles.${brand.role}`)} tone="primary" />
              )}
            </Row>
          </Column>
        </Row>
        {brand.can.includes('view') && (
          <ListRow
            title={t('title')}
            subtitle={t('openHint')}
            leading={<IconTile icon={Store} />}
            href={appPaths.brandProfile}
          />
        )}
      </ListCard>
      {agency && (
        <ListCard>
          <ListRow
            title={t('agency.title')}
            subtitle={`${agency.legalName} · ${t('agency.brands', { count: workspaces.length })}`}
            leading={<IconTile icon={Building} />}
            href={accountPaths.editAgency}
          />
          <ListRow
            title={t('newTitle')}
            leading={<IconTile icon={Plus} />}
            href={accountPaths.newBrand}
          />
        </ListCard>
      )}
    </Column>
  );
}
