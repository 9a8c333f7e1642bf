import { gstinInput, stateCodes, stateOfGstin, states, type StateCode } from '@seedha/domain';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/i18n';
import { SelectField, TextField, type FieldProps } from '@/ui';

/** A GSTIN names its state, so `onState` saves choosing it. */
export function GstinField<Values extends FieldValues>({
  onState,
  ...field
}: FieldProps<Values> & { onState?: (state: StateCode) => void }): ReactNode {
  const { t } = useTranslation('brandProfile');
  const readState = (typed: string): void => {
    const gstin = gstinInput.safeParse(typed).data;
    if (gstin) onState?.(stateOfGstin(gstin));
  };
  return (
    <TextField
      optional
      hint={onState && t('gstinHint')}
      autoCapitalize="characters"
      autoCorrect={false}
      onChangeText={readState}
      {...field}
    />
  );
}

export function StateField<Values extends FieldValues>(
  field: Omit<FieldProps<Values>, 'label'>,
): ReactNode {
  const { t } = useTranslation('brandProfile');
  const language = useLanguage();
  const options = stateCodes
    .map((code) => ({ value: code, label: states[code][language], keywords: states[code].en }))
    .sort((one, other) => one.label.localeCompare(other.label));
  return <SelectField label={t('billing.state')} options={options} {...field} />;
}

export function AddressField<Values extends FieldValues>(
  field: Omit<FieldProps<Values>, 'label'>,
): ReactNode {
  const { t } = useTranslation('brandProfile');
  return (
    <TextField label={t('billing.address')} multiline autoComplete="street-address" {...field} />
  );
}
