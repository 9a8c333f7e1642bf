import { appPaths } from '@seedha/api';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, ListRow } from '@/ui';

/** The way to Referrals, for a `ListCard`. */
export function InviteRow(): ReactNode {
  const { t } = useTranslation('referrals');
  return (
    <ListRow
      title={t('title')}
      subtitle={t('openHint')}
      leading={<IconTile icon={Gift} tone="money" />}
      href={appPaths.referrals}
    />
  );
}
