import AtSign from 'lucide-react-native/icons/at-sign';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField, Column, TextField, type RequestForm } from '@/ui';
import { payoutMethods, type TypedDetails } from './payoutDetails';

const methodIcons = { upi: AtSign, bank: Landmark };

export function DetailsFields({ control, submit }: RequestForm<TypedDetails>): ReactNode {
  const { t } = useTranslation('earnings', { keyPrefix: 'form' });
  const method = useWatch({ control, name: 'method' });
  const exact = { control, autoCorrect: false, autoComplete: 'off' } as const;
  return (
    <Column gap="lg">
      <ChoiceField
        control={control}
        name="method"
        label={t('method')}
        options={payoutMethods.map((value) => ({
          value,
          label: t(`methods.${value}`),
          icon: methodIcons[value],
        }))}
      />
      {method === 'upi' ? (
        <TextField
          {...exact}
          name="upiId"
          label={t('upiId')}
          hint={t('upiHint')}
          inputMode="email"
          autoCapitalize="none"
        />
      ) : (
        <>
          <TextField
            {...exact}
            name="accountNumber"
            label={t('accountNumber')}
            inputMode="numeric"
          />
          <TextField
            {...exact}
            name="accountNumberAgain"
            label={t('accountNumberAgain')}
            inputMode="numeric"
          />
          <TextField
            {...exact}
            name="ifsc"
            label={t('ifsc')}
            hint={t('ifscHint')}
            autoCapitalize="characters"
          />
        </>
      )}
      <TextField
        control={control}
        name="holderName"
        label={t('holderName')}
        hint={t('holderHint')}
        autoCapitalize="words"
        autoComplete="name"
        onSubmitEditing={submit}
      />
    </Column>
  );
}
