export const userRoles = ['creator', 'brand', 'agency'] as const;
export type UserRole = (typeof userRoles)[number];

export const memberRoles = ['owner', 'manager', 'viewer', 'finance'] as const;
export type MemberRole = (typeof memberRoles)[number];

export const grantableRoles = ['manager', 'viewer', 'finance'] as const;

export const reviewStatuses = ['pending', 'approved', 'rejected'] as const;
export type ReviewStatus = (typeof reviewStatuses)[number];

/** Who on a brand's team may do what. */
const permissions = {
  view: ['owner', 'manager', 'viewer'],
  manageCampaigns: ['owner', 'manager'],
  manageDeals: ['owner', 'manager'],
  shortlist: ['owner', 'manager'],
  chat: ['owner', 'manager'],
  viewBilling: ['owner', 'manager', 'viewer', 'finance'],
  pay: ['owner', 'manager', 'finance'],
  editBrand: ['owner'],
  manageTeam: ['owner'],
} satisfies Record<string, MemberRole[]>;

export type BrandAction = keyof typeof permissions;
export const brandActions = Object.keys(permissions) as BrandAction[];

export function rolesAllowed(action: BrandAction): readonly MemberRole[] {
  return permissions[action];
}

export function roleAllows(role: MemberRole, action: BrandAction): boolean {
  return rolesAllowed(action).includes(role);
}

export function actionsOf(role: MemberRole): BrandAction[] {
  return brandActions.filter((action) => roleAllows(role, action));
}
