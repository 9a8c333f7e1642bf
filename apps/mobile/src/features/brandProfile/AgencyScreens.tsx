import { agencyRequest, appPaths } from '@seedha/api';
import { Redirect } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { client } from '@/api';
import { SignOutButton } from '@/features/account/SignOutButton';
import { useMe } from '@/session';
import {
  Button,
  Column,
  goBack,
  Notice,
  Screen,
  showToast,
  TextField,
  useRequestForm,
  type ScreenProps,
} from '@/ui';
import { AddressField, GstinField, StateField } from './BillingFields';

interface AgencyFormProps extends Pick<ScreenProps, 'title' | 'subtitle' | 'back' | 'actions'> {
  submitLabel: string;
  onDone?: () => void;
}

function AgencyForm({ submitLabel, onDone, ...screen }: AgencyFormProps): ReactNode {
  const { t } = useTranslation('brandProfile');
  const { control, setValue, submit, isSending } = useRequestForm({
    schema: agencyRequest,
    defaultValues: useMe().agency ?? { legalName: '', address: '', gstin: '' },
    send: (body) => client.PUT('/me/agency', { body }),
    onSuccess: onDone,
    keepAs: 'agency',
  });
  return (
    <Screen
      {...screen}
      width="form"
      footer={<Button label={submitLabel} loading={isSending} onPress={submit} />}
    >
      <Notice icon={EyeOff} message={t('agency.hidden')} />
      <Column gap="lg">
        <TextField
          control={control}
          name="legalName"
          label={t('agency.name')}
          autoComplete="organization"
          autoCapitalize="words"
        />
        <GstinField
          control={control}
          name="gstin"
          label={t('agency.gstin')}
          onState={(state) => setValue('state', state, { shouldValidate: true })}
        />
        <AddressField control={control} name="address" />
        <StateField control={control} name="state" />
      </Column>
    </Screen>
  );
}

export function AgencySetupScreen(): ReactNode {
  const { t } = useTranslation(['brandProfile', 'common', 'account']);
  return (
    <AgencyForm
      title={t('agency.setupTitle')}
      subtitle={t('account:step', { step: 1, steps: 2 })}
      actions={<SignOutButton iconOnly />}
      submitLabel={t('common:continue')}
    />
  );
}

export function EditAgencyScreen(): ReactNode {
  const { t } = useTranslation(['brandProfile', 'common']);
  if (!useMe().agency) return <Redirect href={appPaths.profile} />;
  const done = (): void => {
    showToast(t('common:saved'));
    goBack(appPaths.profile);
  };
  return (
    <AgencyForm
      title={t('agency.title')}
      back={appPaths.profile}
      submitLabel={t('common:save')}
      onDone={done}
    />
  );
}
