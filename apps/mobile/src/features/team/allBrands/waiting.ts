import { appPaths, type Schemas } from '@seedha/api';
import { formatRupees, groupDigits } from '@seedha/domain';
import { router } from 'expo-router';
import { draftsPath, unpaidPath } from '@/features/home/brandTasks';
import { switchWorkspace } from '@/session';

/** Most urgent first: a creator has done the work and waits for money, then for an answer. */
export const figures = ['unpaid', 'drafts', 'chats', 'applicants'] as const;
export type Figure = (typeof figures)[number];

export type WaitingBrand = Schemas['Workspace'] & { waiting: Record<Figure, number> };

export function pathOf(figure: Figure, brandId: string): string {
  return {
    unpaid: `${unpaidPath}&brand=${brandId}`,
    drafts: draftsPath,
    chats: appPaths.chats,
    applicants: appPaths.brandCampaigns,
  }[figure];
}

export const formatFigure = (figure: Figure, value: number): string =>
  figure === 'unpaid' ? formatRupees(value) : groupDigits(value);

function byUrgency(a: WaitingBrand, b: WaitingBrand): number {
  const differing = figures.find((figure) => a.waiting[figure] !== b.waiting[figure]);
  return differing ? b.waiting[differing] - a.waiting[differing] : a.name.localeCompare(b.name);
}

export function mostUrgentFirst(
  brands: Schemas['BrandAtAGlance'][],
  unreadChats: Schemas['Me']['unreadChats'],
): WaitingBrand[] {
  const chats = new Map(unreadChats.map(({ brandId, count }) => [brandId, count]));
  return brands
    .map((brand) => ({
      ...brand,
      waiting: {
        unpaid: brand.unpaidPaise,
        drafts: brand.draftsToReview,
        chats: chats.get(brand.id) ?? 0,
        applicants: brand.applicantsWaiting,
      },
    }))
    .sort(byUrgency);
}

export function openBrand(brandId: string, path: string = appPaths.home): void {
  switchWorkspace(brandId);
  router.push(path);
}
