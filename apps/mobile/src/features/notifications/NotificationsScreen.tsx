import { appPaths, type Schemas } from '@seedha/api';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, paged } from '@/api';
import { useMe, useOpenTarget } from '@/session';
import { Button, EmptyState, itemsOf, PagedList, Screen, space } from '@/ui';
import { NotificationRow } from './NotificationRow';

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation('notifications');
  const { unreadNotifications } = useMe();
  const openTarget = useOpenTarget();
  const list = api.useInfiniteQuery('get', '/notifications', {}, paged);
  // A dot that stays is not worth a toast on the screen that the person went to see.
  const read = api.useMutation('post', '/notifications/{notificationId}/read', {
    meta: { quiet: true },
  });
  const readAll = api.useMutation('post', '/notifications/read-all');
  const hasUnread = unreadNotifications > 0 || itemsOf(list).some(({ readAt }) => !readAt);

  const open = ({ id, readAt, brandId, targetPath }: Schemas['Notification']): void => {
    if (!readAt) read.mutate({ params: { path: { notificationId: id } } });
    openTarget({ brandId, targetPath });
  };

  return (
    <Screen
      title={t('title')}
      back={appPaths.home}
      scroll={false}
      actions={
        hasUnread && (
          <Button
            variant="text"
            label={t('markAllRead')}
            loading={readAll.isPending}
            onPress={() => readAll.mutate({})}
            style={{ maxWidth: '50%', marginRight: -space.md }}
          />
        )
      }
    >
      <PagedList
        query={list}
        gap={space.sm}
        renderItem={(item) => <NotificationRow notification={item} onPress={() => open(item)} />}
        empty={
          <EmptyState
            icon={Bell}
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('empty.action'), onPress: () => router.dismissTo(appPaths.home) }}
          />
        }
      />
    </Screen>
  );
}
