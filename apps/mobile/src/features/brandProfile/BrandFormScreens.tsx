import { appPaths } from '@seedha/api';
import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SignOutButton } from '@/features/account/SignOutButton';
import { useBrand, useMe } from '@/session';
import { goBack, Notice, QueryState, Screen } from '@/ui';
import { BrandForm } from './BrandForm';
import { ReviewNotice } from './ReviewNotice';
import { useBrandProfile } from './useBrandProfile';

export function BrandSetupScreen(): ReactNode {
  const { t } = useTranslation(['brandProfile', 'account', 'team']);
  const { account, agency } = useMe();
  const heading = agency
    ? { title: t('firstBrandTitle'), subtitle: t('account:step', { step: 2, steps: 2 }) }
    : { title: t('setupTitle') };
  // Joining a team is the only way that such an account has a name and no brand.
  const notice = account.role === 'brand' && account.name !== null && (
    <Notice title={t('team:access.noneTitle')} message={t('team:access.noneMessage')} />
  );
  return <BrandForm {...heading} notice={notice} actions={<SignOutButton iconOnly />} />;
}

export function NewBrandScreen(): ReactNode {
  const { t } = useTranslation('brandProfile');
  if (!useMe().agency) return <Redirect href={appPaths.profile} />;
  return (
    <BrandForm
      title={t('newTitle')}
      back={appPaths.profile}
      onDone={() => router.replace(appPaths.brandProfile)}
    />
  );
}

export function EditBrandScreen(): ReactNode {
  const { t } = useTranslation('brandProfile');
  const profile = useBrandProfile();
  const screen = { title: t('edit'), back: appPaths.brandProfile };
  const brand = profile.data;
  if (!useBrand().can.includes('editBrand')) return <Redirect href={appPaths.brandProfile} />;
  if (!brand) {
    return (
      <Screen {...screen} width="form">
        <QueryState query={profile}>{() => null}</QueryState>
      </Screen>
    );
  }
  const notice = brand.review ? (
    <ReviewNotice review={brand.review} withoutAction />
  ) : (
    <Notice message={t('editNote')} />
  );
  return (
    <BrandForm
      key={brand.id}
      {...screen}
      brand={brand}
      notice={notice}
      onDone={() => goBack(appPaths.brandProfile)}
    />
  );
}
