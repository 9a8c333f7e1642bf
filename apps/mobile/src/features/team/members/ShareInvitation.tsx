import { appPaths } from '@seedha/api';
import { formatPhone } from '@seedha/domain';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { serverUrl } from '@/platform/server';
import { shareText } from '@/platform/share';
import { useMe } from '@/session';
import { Button, Card, Sheet, showToast, Text, type ButtonProps } from '@/ui';
import { useOwnBrands } from '../brands';

function useMessage(phone: string): string {
  const { t } = useTranslation(['team', 'common']);
  const [brand] = useOwnBrands();
  return t('share.message', {
    from: useMe().agency?.legalName ?? brand?.name ?? '',
    product: t('common:productName'),
    phone: formatPhone(phone),
    link: serverUrl(appPaths.invitations),
  });
}

export function ShareButton({
  phone,
  variant,
}: { phone: string } & Pick<ButtonProps, 'variant'>): ReactNode {
  const { t } = useTranslation('team');
  const message = useMessage(phone);
  const share = (): void =>
    void shareText(message).then(
      (how) => {
        if (how === 'copied') showToast(t('share.copied'));
      },
      () => showToast(t('share.failed')),
    );
  return <Button variant={variant} icon={Share} label={t('share.action')} onPress={share} />;
}

/** Follows every invitation, since the server never says whether a number has signed up. */
export function ShareSheet({ phone, onClose }: { phone: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation('team');
  return (
    <Sheet
      visible
      title={t('share.title')}
      onClose={onClose}
      footer={
        <>
          <ShareButton phone={phone} />
          <Button variant="text" label={t('share.done')} onPress={onClose} />
        </>
      }
    >
      <Text tone="muted">{t('share.how', { phone: formatPhone(phone) })}</Text>
      <Card>
        <Text selectable>{useMessage(phone)}</Text>
      </Card>
    </Sheet>
  );
}
