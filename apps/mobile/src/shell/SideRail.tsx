import { appPaths } from '@seedha/api';
import { usePathname } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import UserCog from 'lucide-react-native/icons/user-cog';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOwnBrands } from '@/features/team';
import { tabLink } from '@/platform/navigation';
import { useMe, useSide } from '@/session';
import { isWithin } from '@/session/paths';
import {
  Column,
  CountBadge,
  Icon,
  Logo,
  radius,
  space,
  Text,
  Touchable,
  touchTarget,
  useColors,
} from '@/ui';
import { useBellLabel } from './HeaderActions';
import { isUnderTab } from './tabs';
import { useTabs } from './useTabs';
import { WorkspaceAvatar, WorkspaceSwitcher } from './WorkspaceSwitcher';

interface RailItemProps {
  label: string;
  accessibilityLabel?: string;
  leading: ReactNode;
  isCurrent: boolean;
  count?: number;
  path: string;
}

function RailItem({
  label,
  accessibilityLabel,
  leading,
  isCurrent,
  count = 0,
  path,
}: RailItemProps): ReactNode {
  const { primarySoft } = useColors();
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      {...tabLink(path, isCurrent)}
      style={[styles.item, isCurrent && { backgroundColor: primarySoft }]}
    >
      <View style={styles.leading}>{leading}</View>
      <Text
        variant={isCurrent ? 'strong' : 'body'}
        tone={isCurrent ? 'primary' : 'ink'}
        style={styles.fill}
      >
        {label}
      </Text>
      <CountBadge count={count} />
    </Touchable>
  );
}

export function SideRail(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const path = usePathname();
  const { unreadNotifications } = useMe();
  const atNotifications = path === appPaths.notifications;
  const atTeam = path === appPaths.team;
  const isOwner = useOwnBrands().length > 0;
  const hasTeam = useSide() === 'brand' && isOwner;
  return (
    <View
      role="navigation"
      aria-label={t('nav.label')}
      style={[
        styles.rail,
        {
          backgroundColor: colors.surface,
          borderColor: colors.hairline,
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.logo}>
          <Logo />
        </View>
        <WorkspaceSwitcher />
        <Column gap="xs" grow>
          {useTabs().map((tab) => {
            const isCurrent = isUnderTab(path, tab);
            return (
              <RailItem
                key={tab.path}
                label={tab.name}
                accessibilityLabel={tab.fullName}
                count={tab.count}
                leading={<Icon icon={tab.icon} tone={isCurrent ? 'primary' : 'muted'} />}
                isCurrent={isCurrent}
                path={tab.path}
              />
            );
          })}
          <RailItem
            label={t('nav.notifications')}
            accessibilityLabel={useBellLabel()}
            leading={<Icon icon={Bell} tone={atNotifications ? 'primary' : 'muted'} />}
            count={unreadNotifications}
            isCurrent={atNotifications}
            path={appPaths.notifications}
          />
        </Column>
        <Column gap="xs">
          {hasTeam && (
            <RailItem
              label={t('nav.team')}
              leading={<Icon icon={UserCog} tone={atTeam ? 'primary' : 'muted'} />}
              isCurrent={atTeam}
              path={appPaths.team}
            />
          )}
          <RailItem
            label={t('nav.profile')}
            leading={<WorkspaceAvatar size={28} />}
            isCurrent={isWithin(path, appPaths.profile) || isWithin(path, appPaths.brandProfile)}
            path={appPaths.profile}
          />
        </Column>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { width: 240, borderRightWidth: 1 },
  content: { flexGrow: 1, gap: space.lg, padding: space.md },
  logo: { paddingHorizontal: space.sm, paddingTop: space.lg, paddingBottom: space.xs },
  item: {
    minHeight: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
  leading: { width: 28, alignItems: 'center' },
  fill: { flex: 1 },
});
