import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError, isRefusal } from '@/api';
import { Notice } from '@/ui';

export function SignInFailure({ error }: { error: Error | null }): ReactNode {
  const { t } = useTranslation('account');
  if (!error) return null;
  return (
    <Notice
      tone="danger"
      title={isRefusal(error) ? undefined : t('welcome.failed')}
      message={describeError(error)}
    />
  );
}
