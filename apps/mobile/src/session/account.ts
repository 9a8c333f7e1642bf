import type { Schemas } from '@seedha/api';
import { createContext, use } from 'react';
import { preferences, setPreferences } from '@/lib/preferences';
import { useStore } from '@/lib/store';
import { usePathname } from 'expo-router';
import { sideOf, type Side } from './paths';

export const MeContext = createContext<Schemas['Me'] | null>(null);

/** The signed-in account, with its profile and brands. */
export function useMe(): Schemas['Me'] {
  const me = use(MeContext);
  if (!me) throw new Error('useMe needs a screen under app/(app) or app/(setup)');
  return me;
}

const creatorWorkspace = 'creator';

/** Takes a brand's id, or null for the creator's own workspace. */
export function switchWorkspace(brandId: string | null): void {
  setPreferences({ workspace: brandId ?? creatorWorkspace });
}

export function useActiveBrand(): Schemas['Workspace'] | undefined {
  const { workspaces } = useMe();
  const { workspace } = useStore(preferences);
  return workspaces.find((brand) => brand.id === workspace) ?? workspaces[0];
}

/** Which side the app shows. Someone with both gets the screen's own side, or else their last choice. */
export function useSide(): Side {
  const { creator } = useMe();
  const brand = useActiveBrand();
  const { workspace } = useStore(preferences);
  const path = usePathname();
  if (!creator) return 'brand';
  if (!brand) return 'creator';
  return sideOf(path) ?? (workspace === brand.id ? 'brand' : 'creator');
}

/** The brand being worked on. For a brand's screens only. */
export function useBrand(): Schemas['Workspace'] {
  const brand = useActiveBrand();
  if (!brand) throw new Error('useBrand needs an account with a brand');
  return brand;
}

/** The creator's own profile. For a creator's screens only. */
export function useCreator(): Schemas['OwnCreatorProfile'] {
  const { creator } = useMe();
  if (!creator) throw new Error('useCreator needs an account with a creator profile');
  return creator;
}
