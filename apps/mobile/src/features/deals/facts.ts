import type { Schemas } from '@seedha/api';
import { formatRupees, type DealActor } from '@seedha/domain';

export type Deal = Schemas['Deal'];

export interface DealProps {
  deal: Deal;
}

/** The system only ever records the brand's payment. */
export function nameOf(deal: Deal, actor: DealActor): string {
  return actor === 'creator' ? deal.creator.name : deal.brand.name;
}

export function otherSideOf(deal: Deal): string {
  return nameOf(deal, deal.viewer === 'creator' ? 'brand' : 'creator');
}

/** What the brand pays. Only its own side sees the invoice, and so the credit notes. */
export function totalOf(deal: Deal): number {
  return deal.invoice?.duePaise ?? deal.totalPaise;
}

/** The names and amounts that sentences about a deal fill in. */
export function wordsOf(
  deal: Deal,
): Record<'brand' | 'creator' | 'amount' | 'gst' | 'total' | 'item', string> {
  return {
    brand: deal.brand.name,
    creator: deal.creator.name,
    amount: formatRupees(deal.amountPaise),
    gst: formatRupees(deal.gstPaise),
    total: formatRupees(totalOf(deal)),
    item: deal.barterItem ?? '',
  };
}

export function pathTo(deal: Deal): { path: { dealId: string } } {
  return { path: { dealId: deal.id } };
}
