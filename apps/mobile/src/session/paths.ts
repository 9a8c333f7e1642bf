import { appPaths, type Schemas } from '@seedha/api';

/** Screens that only the app itself links to. The rest are in `appPaths`. */
export const accountPaths = {
  code: '/code',
  role: '/role',
  creatorSetup: '/onboarding/creator',
  brandSetup: '/onboarding/brand',
  agencySetup: '/onboarding/agency',
  instagram: '/instagram',
  editCreator: '/profile/edit',
  editAgency: '/profile/agency',
  editBrand: '/brand/profile/edit',
  newBrand: '/brand/new',
} as const;

export type Side = 'creator' | 'brand';

/** The setup screen that this account must finish next, or null when it is ready. */
export function setupPath({ account, creator, agency, workspaces }: Schemas['Me']): string | null {
  if (!account.role) return accountPaths.role;
  if (account.role === 'creator') return creator ? null : accountPaths.creatorSetup;
  if (workspaces.length > 0) return null;
  return account.role === 'agency' && !agency ? accountPaths.agencySetup : accountPaths.brandSetup;
}

export const isWithin = (path: string, root: string): boolean =>
  path === root || path.startsWith(`${root}/`);

const roots: Record<Side, string[]> = {
  creator: [
    appPaths.feed,
    appPaths.work,
    appPaths.earnings,
    accountPaths.instagram,
    accountPaths.editCreator,
  ],
  brand: ['/brand', '/payments', appPaths.billing],
};

/** Whose screen a path is, or undefined when both sides have it. */
export function sideOf(path: string): Side | undefined {
  return (['creator', 'brand'] as const).find((side) =>
    roots[side].some((root) => isWithin(path, root)),
  );
}
