import { appPaths, type Schemas } from '@seedha/api';
import { router, usePathname } from 'expo-router';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { openTab } from '@/platform/navigation';
import { accountPaths, switchWorkspace, useMe, useSide } from '@/session';
import { useActiveBrand } from '@/session/account';
import {
  Avatar,
  Button,
  Icon,
  OptionList,
  radius,
  Sheet,
  space,
  Text,
  Touchable,
  touchTarget,
  useColors,
  useIsWide,
} from '@/ui';
import { tabs } from './tabs';

type Workspace = Schemas['Workspace'] | Schemas['OwnCreatorProfile'];

const isBrand = (workspace: Workspace): workspace is Schemas['Workspace'] => 'logoUrl' in workspace;

function useCurrent(): Workspace | undefined {
  const { creator } = useMe();
  const brand = useActiveBrand();
  return useSide() === 'brand' ? brand : (creator ?? undefined);
}

function Picture({ of, size }: { of: Workspace; size: number }): ReactNode {
  return isBrand(of) ? (
    <Avatar kind="brand" name={of.name} url={of.logoUrl} size={size} />
  ) : (
    <Avatar name={of.name} url={of.avatarUrl} size={size} />
  );
}

export function WorkspaceAvatar({ size }: { size: number }): ReactNode {
  const current = useCurrent();
  return current && <Picture of={current} size={size} />;
}

/** Shown to an agency, and to anyone else with more than one workspace. */
export function WorkspaceSwitcher(): ReactNode {
  const { t } = useTranslation(['common', 'team']);
  const colors = useColors();
  const isWide = useIsWide();
  const { creator, agency, workspaces } = useMe();
  const current = useCurrent();
  const path = usePathname();
  const [isOpen, setIsOpen] = useState(false);
  const all = creator ? [creator, ...workspaces] : workspaces;
  if (!current || (all.length < 2 && !agency)) return null;

  const describe = (workspace: Workspace): string | undefined => {
    if (!isBrand(workspace)) return t('workspace.creator');
    if (workspace.reviewStatus !== 'approved') return t(`review.${workspace.reviewStatus}`);
    return workspace.role === 'owner' ? undefined : t(`team:roles.${workspace.role}`);
  };
  const choose = (id: string): void => {
    const side = id === creator?.id ? 'creator' : 'brand';
    setIsOpen(false);
    switchWorkspace(side === 'brand' ? id : null);
    // A tab can show any brand. Other screens are about one thing of the last brand's.
    if (!tabs[side].some((tab) => tab.path === path)) openTab(appPaths.home);
  };
  const open = (target: string): void => {
    setIsOpen(false);
    router.push(target);
  };

  return (
    <>
      <Touchable
        aria-label={t('workspace.switchFrom', { name: current.name })}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
        style={[
          styles.button,
          isWide ? styles.inRail : styles.inHeader,
          { borderColor: colors.hairline, backgroundColor: colors.surface },
        ]}
      >
        <Picture of={current} size={28} />
        <Text variant="label" numberOfLines={1} style={styles.name}>
          {current.name}
        </Text>
        <Icon icon={ChevronsUpDown} size={16} tone="muted" />
      </Touchable>
      <Sheet
        visible={isOpen}
        title={t('workspace.switch')}
        onClose={() => setIsOpen(false)}
        footer={
          <>
            {workspaces.length > 1 && (
              <Button
                variant="secondary"
                icon={LayoutGrid}
                label={t('team:all.title')}
                onPress={() => open(appPaths.allBrands)}
              />
            )}
            {agency && (
              <Button
                variant="outline"
                icon={Plus}
                label={t('workspace.addBrand')}
                onPress={() => open(accountPaths.newBrand)}
              />
            )}
          </>
        }
      >
        <OptionList
          label={t('workspace.switch')}
          value={current.id}
          onChange={choose}
          options={all.map((workspace) => ({
            value: workspace.id,
            label: workspace.name,
            description: describe(workspace),
            leading: <Picture of={workspace} size={40} />,
          }))}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: touchTarget, flexDirection: 'row', alignItems: 'center', gap: space.md },
  inRail: { paddingHorizontal: space.md - 1, borderWidth: 1, borderRadius: radius.md },
  inHeader: { paddingHorizontal: space.lg, borderBottomWidth: 1 },
  name: { flex: 1 },
});
