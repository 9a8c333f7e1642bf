import { appPaths } from '@seedha/api';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/api';
import { useMe } from '@/session';
import { Button, IconButton, showToast, type ButtonProps } from '@/ui';

type Look = Partial<
  Pick<ButtonProps, 'label' | 'variant' | 'icon' | 'accessibilityLabel' | 'style'>
>;

interface MessageButtonProps extends Look {
  brandId: string;
  creatorId: string;
  /** Only the icon, for a header or a row. It gives its reason when pressed. */
  compact?: boolean;
}

/** Opens the one chat between a brand and a creator, from either side. */
export function MessageButton({
  brandId,
  creatorId,
  compact = false,
  ...look
}: MessageButtonProps): ReactNode {
  const { t } = useTranslation('chat');
  const { account, workspaces } = useMe();
  const opening = api.useMutation('post', '/threads', {
    meta: { refresh: false },
    onSuccess: ({ id }) => router.push(appPaths.chat(id)),
  });

  const isCreator = account.id === creatorId;
  const brand = workspaces.find(({ id }) => id === brandId);
  if (!isCreator && !brand?.can.includes('chat')) return null;

  const reason = isCreator || brand?.reviewStatus === 'approved' ? null : t('underReview');
  const open = (): void => opening.mutate({ body: { brandId, creatorId } });
  if (compact) {
    return (
      <IconButton
        icon={MessageCircle}
        label={look.accessibilityLabel ?? t('message')}
        disabled={opening.isPending}
        onPress={() => (reason ? showToast(reason) : open())}
      />
    );
  }
  return (
    <Button
      variant="outline"
      icon={MessageCircle}
      label={t('message')}
      {...look}
      disabledReason={reason}
      loading={opening.isPending}
      onPress={open}
    />
  );
}
