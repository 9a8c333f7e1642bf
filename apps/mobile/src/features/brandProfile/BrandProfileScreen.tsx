import { appPaths, type Schemas } from '@seedha/api';
import { states } from '@seedha/domain';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { queryClient } from '@/api';
import { useLanguage } from '@/i18n';
import { accountPaths } from '@/session';
import {
  Avatar,
  Button,
  Card,
  CategoryBadge,
  Column,
  Fact,
  Heading,
  QueryState,
  Row,
  Screen,
  Section,
  Text,
} from '@/ui';
import { ReviewBadge, ReviewNotice } from './ReviewNotice';
import { useBrandProfile } from './useBrandProfile';

interface BrandProps {
  brand: Schemas['BrandProfile'];
}

/** What an approved brand sent that differs from the values in use. */
function SentChanges({ brand }: BrandProps): ReactNode {
  const { t } = useTranslation('brandProfile');
  const { review } = brand;
  if (!review || brand.reviewStatus !== 'approved') return null;
  return (
    <Section title={t('review.changes')}>
      <Card>
        {review.name !== brand.name && <Fact label={t('name')}>{review.name}</Fact>}
        {review.logoId !== brand.logoId && (
          <Fact label={t('logo.label')}>
            <Avatar kind="brand" name={review.name} url={review.logoUrl} size={48} />
          </Fact>
        )}
        {review.gstin !== brand.gstin && (
          <Fact label={t('gstin')}>{review.gstin ?? t('noGstin')}</Fact>
        )}
      </Card>
    </Section>
  );
}

function Details({ brand }: BrandProps): ReactNode {
  const { t } = useTranslation('brandProfile');
  const language = useLanguage();
  const { billing } = brand;
  return (
    <>
      <ReviewNotice review={brand.review} />
      <SentChanges brand={brand} />
      <Card>
        <Row gap="lg">
          <Avatar kind="brand" name={brand.name} url={brand.logoUrl} size={72} />
          <Column gap="xs" grow>
            <Heading>{brand.name}</Heading>
            <Row gap="sm" wrap>
              {brand.reviewStatus === 'approved' && <ReviewBadge status="approved" />}
              <CategoryBadge category={brand.category} />
            </Row>
          </Column>
        </Row>
        <Divider />
        <Fact label={t('website')}>{brand.website.replace(/^https:\/\/|\/$/g, '')}</Fact>
        <Fact label={t('gstin')}>{brand.gstin ?? t('noGstin')}</Fact>
      </Card>
      <Section title={t('billing.title')}>
        <Card>
          {billing ? (
            <Column gap="none">
              <Text variant="strong">{billing.legalName}</Text>
              <Text tone="muted">{billing.address}</Text>
              <Text tone="muted">{states[billing.state][language]}</Text>
            </Column>
          ) : (
            <Text tone="muted">{t('billing.byAgency')}</Text>
          )}
        </Card>
      </Section>
      <Button
        variant="outline"
        icon={Pencil}
        label={t('edit')}
        disabledReason={brand.can.includes('editBrand') ? null : t('ownerOnly')}
        onPress={() => router.push(accountPaths.editBrand)}
      />
    </>
  );
}

export function BrandProfileScreen(): ReactNode {
  const { t } = useTranslation('brandProfile');
  return (
    <Screen
      title={t('title')}
      back={appPaths.profile}
      width="form"
      onRefresh={() => queryClient.invalidateQueries()}
    >
      <QueryState query={useBrandProfile()}>{(brand) => <Details brand={brand} />}</QueryState>
    </Screen>
  );
}
