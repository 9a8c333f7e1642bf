import { appPaths } from '@seedha/api';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, IconTile, ListRow } from '@/ui';

// A phone's tab bar has no room for Billing, so other screens lead there.

export function BillingRow(): ReactNode {
  const { t } = useTranslation('billing');
  return (
    <ListRow
      title={t('title')}
      subtitle={t('openHint')}
      leading={<IconTile icon={ReceiptText} />}
      href={appPaths.billing}
    />
  );
}

export function BillingIcon(): ReactNode {
  const { t } = useTranslation('billing');
  return <IconButton icon={ReceiptText} label={t('title')} href={appPaths.billing} />;
}
