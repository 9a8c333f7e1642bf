import { appPaths } from '@seedha/api';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMe } from '@/session';
import { IconButton, radius, Row, space, Touchable, touchTarget } from '@/ui';
import { WorkspaceAvatar } from './WorkspaceSwitcher';

export function useBellLabel(): string {
  const { t } = useTranslation();
  const count = useMe().unreadNotifications;
  return count > 0 ? t('nav.unread', { count }) : t('nav.notifications');
}

/** The bell and the profile, in a phone's header. */
export function HeaderActions(): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="none" style={styles.actions}>
      <IconButton
        icon={Bell}
        label={useBellLabel()}
        count={useMe().unreadNotifications}
        href={appPaths.notifications}
      />
      <Touchable href={appPaths.profile} aria-label={t('nav.profile')} style={styles.profile}>
        <WorkspaceAvatar size={34} />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { marginRight: -space.sm },
  profile: {
    width: touchTarget,
    height: touchTarget,
    borderRadius: radius.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
