import { accountRequest } from '@seedha/api';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type FieldProps } from '@/ui';

export const nameRequest = accountRequest.pick({ name: true }).required();

export function NameField<Values extends FieldValues>(
  field: Pick<FieldProps<Values>, 'control' | 'name'>,
): ReactNode {
  const { t } = useTranslation('team');
  return (
    <TextField
      {...field}
      label={t('owner.name')}
      hint={t('owner.nameHint')}
      autoCapitalize="words"
      autoComplete="name"
    />
  );
}
