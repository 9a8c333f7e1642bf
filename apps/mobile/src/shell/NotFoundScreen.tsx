import { appPaths } from '@seedha/api';
import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '@/ui';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('notFound.title')}>
      <EmptyState
        icon={Compass}
        title={t('notFound.heading')}
        message={t('notFound.message')}
        action={{ label: t('notFound.action'), onPress: () => router.replace(appPaths.home) }}
      />
    </Screen>
  );
}
