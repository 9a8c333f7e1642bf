import { appPaths, creatorProfileRequest, type Schemas } from '@seedha/api';
import { cityName, languages, limits } from '@seedha/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { client } from '@/api';
import { SignOutButton } from '@/features/account/SignOutButton';
import { useLanguage } from '@/i18n';
import { useCreator } from '@/session';
import {
  Button,
  CityField,
  Column,
  goBack,
  MultiChoiceField,
  Screen,
  showToast,
  TextField,
  useCategoryOptions,
  useRequestForm,
  type RequestForm,
} from '@/ui';

type CreatorForm = RequestForm<z.input<typeof creatorProfileRequest>>;

function useCreatorForm(
  creator?: Schemas['OwnCreatorProfile'],
  onSuccess?: () => void,
): CreatorForm {
  const language = useLanguage();
  return useRequestForm({
    schema: creatorProfileRequest,
    defaultValues: {
      name: creator?.name ?? '',
      city: cityName(creator?.city ?? '', language),
      languages: creator?.languages ?? [language],
      categories: creator?.categories ?? [],
      bio: creator?.bio ?? '',
    },
    send: (body) => client.PUT('/me/creator', { body }),
    onSuccess,
    keepAs: 'creatorProfile',
  });
}

function CreatorFields({ control }: Pick<CreatorForm, 'control'>): ReactNode {
  const { t } = useTranslation(['creatorProfile', 'common']);
  return (
    <Column gap="lg">
      <TextField
        control={control}
        name="name"
        label={t('name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <CityField control={control} name="city" label={t('city')} />
      <MultiChoiceField
        control={control}
        name="languages"
        label={t('languages')}
        options={languages.map((value) => ({ value, label: t(`common:languages.${value}`) }))}
      />
      <MultiChoiceField
        control={control}
        name="categories"
        label={t('categories', { max: limits.creatorCategories })}
        options={useCategoryOptions()}
      />
      <TextField
        control={control}
        name="bio"
        label={t('bio')}
        optional
        multiline
        maxChars={limits.bioChars}
      />
    </Column>
  );
}

export function CreatorSetupScreen(): ReactNode {
  const { t } = useTranslation(['creatorProfile', 'common', 'account']);
  const form = useCreatorForm();
  return (
    <Screen
      title={t('setupTitle')}
      subtitle={t('account:step', { step: 1, steps: 2 })}
      width="form"
      actions={<SignOutButton iconOnly />}
      footer={
        <Button label={t('common:continue')} loading={form.isSending} onPress={form.submit} />
      }
    >
      <CreatorFields control={form.control} />
    </Screen>
  );
}

export function EditCreatorScreen(): ReactNode {
  const { t } = useTranslation(['creatorProfile', 'common']);
  const form = useCreatorForm(useCreator(), () => {
    showToast(t('common:saved'));
    goBack(appPaths.profile);
  });
  return (
    <Screen
      title={t('editTitle')}
      back={appPaths.profile}
      width="form"
      footer={<Button label={t('common:save')} loading={form.isSending} onPress={form.submit} />}
    >
      <CreatorFields control={form.control} />
    </Screen>
  );
}
