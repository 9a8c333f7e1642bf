import { brandRequest, type Schemas } from '@seedha/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { client, replyOf } from '@/api';
import { switchWorkspace, useMe } from '@/session';
import {
  Button,
  Column,
  Heading,
  Screen,
  SelectField,
  showToast,
  space,
  TextField,
  useCategoryOptions,
  useRequestForm,
  type ScreenProps,
} from '@/ui';
import { AddressField, GstinField, StateField } from './BillingFields';
import { LogoField } from './LogoField';
import { useLogo } from './useLogo';

interface BrandFormProps extends Pick<ScreenProps, 'title' | 'subtitle' | 'back' | 'actions'> {
  /** Left out for a new brand. */
  brand?: Schemas['BrandProfile'];
  notice?: ReactNode;
  onDone?: () => void;
}

/** One screen for adding, editing and resubmitting a brand. */
export function BrandForm({ brand, notice, onDone, ...screen }: BrandFormProps): ReactNode {
  const { t } = useTranslation(['brandProfile', 'common']);
  const { agency } = useMe();
  const hasOwnBilling = brand ? brand.billing !== null : !agency;
  // Editing continues from what was last sent, which may not be approved yet.
  const latest = brand?.review ?? brand;
  const logo = useLogo(latest);

  const { control, setValue, submit, isSending } = useRequestForm({
    schema: brandRequest,
    defaultValues: {
      name: latest?.name ?? '',
      website: brand?.website ?? '',
      gstin: latest?.gstin ?? '',
      category: brand?.category,
      ...(hasOwnBilling && { billing: brand?.billing ?? { legalName: '', address: '' } }),
    },
    send: async (values, requestKey) => {
      const body = { ...values, logoId: logo.id };
      if (brand)
        await client.PUT('/brands/{brandId}', { params: { path: { brandId: brand.id } }, body });
      else
        switchWorkspace(
          (await replyOf(client.POST('/brands', { body: { ...body, requestKey } }))).id,
        );
    },
    onSuccess: () => {
      showToast(t(brand?.reviewStatus === 'approved' ? 'common:saved' : 'sent'));
      onDone?.();
    },
    keepAs: `brand:${brand?.id ?? 'new'}`,
  });

  const saveLabel = t(brand?.review?.status === 'rejected' ? 'resubmit' : 'common:save');
  const logoBlock =
    logo.unfinished && t(logo.unfinished.stage === 'failed' ? 'logo.failed' : 'logo.uploading');
  return (
    <Screen
      {...screen}
      width="form"
      footer={
        <Button
          label={brand ? saveLabel : t('send')}
          loading={isSending}
          disabledReason={logoBlock}
          onPress={submit}
        />
      }
    >
      {notice}
      <Column gap="lg">
        <TextField control={control} name="name" label={t('name')} autoCapitalize="words" />
        <LogoField logo={logo} />
        <TextField
          control={control}
          name="website"
          label={t('website')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          placeholder="example.com"
        />
        <SelectField
          control={control}
          name="category"
          label={t('category')}
          options={useCategoryOptions()}
        />
        {hasOwnBilling && <Heading style={{ marginTop: space.sm }}>{t('billing.title')}</Heading>}
        <GstinField
          control={control}
          name="gstin"
          label={t('gstin')}
          onState={
            hasOwnBilling
              ? (state): void => setValue('billing.state', state, { shouldValidate: true })
              : undefined
          }
        />
        {hasOwnBilling && (
          <>
            <TextField
              control={control}
              name="billing.legalName"
              label={t('billing.legalName')}
              autoComplete="organization"
              autoCapitalize="words"
            />
            <AddressField control={control} name="billing.address" />
            <StateField control={control} name="billing.state" />
          </>
        )}
      </Column>
    </Screen>
  );
}
