import { appPaths, type Schemas } from '@seedha/api';
import { useEffect, useRef } from 'react';
import { queryClient } from '@/api';
import { emptyDiskCache } from '@/api/diskCache';
import { i18n } from '@/i18n';
import { openTab } from '@/platform/navigation';
import { useActiveBrand, useMe, useSide } from '@/session/account';
import { setupPath } from '@/session/paths';
import { showToast } from '@/ui';
import { nameBrands } from './brands';

/** A deal or a chat is not filed under its brand, so everything goes and the screen asks afresh. */
async function forgetWhatWasSeen(): Promise<void> {
  await emptyDiskCache();
  queryClient.removeQueries({ type: 'inactive' });
  await queryClient.invalidateQueries();
}

function announce(lost: Schemas['Workspace'][], changed: Schemas['Workspace'][]): void {
  showToast(
    lost.length > 0
      ? i18n.t('team:access.lost', { brands: nameBrands(lost) })
      : i18n.t('team:access.changed', { brands: nameBrands(changed) }),
  );
}

/** Follows an owner who takes a role away or changes it, also one who did so while the app was shut. */
export function useAccessChanges(): void {
  const me = useMe();
  const brand = useActiveBrand();
  const shownId = useSide() === 'brand' ? brand?.id : undefined;
  const last = useRef({ me, shownId });

  useEffect(() => {
    const before = last.current;
    last.current = { me, shownId };
    const roles = new Map(me.workspaces.map(({ id, role }) => [id, role]));
    const changed = before.me.workspaces.filter(({ id, role }) => roles.get(id) !== role);
    if (changed.length === 0) return;

    const lost = changed.filter(({ id }) => !roles.has(id));
    void forgetWhatWasSeen();
    announce(lost, changed);
    // Left open, the screen would carry on as another brand's.
    if (!setupPath(me) && lost.some(({ id }) => id === before.shownId)) openTab(appPaths.home);
  }, [me, shownId]);
}
