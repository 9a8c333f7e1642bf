import type { Schemas } from '@seedha/api';
import { waitingOn, type Category } from '@seedha/domain';
import type { Row } from '../../platform';

export const campaignLinkColumns = [
  'campaigns.id as campaignId',
  'campaigns.title',
  'campaigns.category',
] as const;

export interface CampaignLinkRow {
  campaignId: string;
  title: string;
  category: Category;
}

export function campaignLinkOf({
  campaignId,
  title,
  category,
}: CampaignLinkRow): Schemas['WorkItem']['campaign'] {
  return { id: campaignId, title, category };
}

export type DealSummaryRow = Pick<Row<'deals'>, 'id' | 'status' | 'amountPaise' | 'dueOn'>;

export function dealSummaryOf(deal: DealSummaryRow): NonNullable<Schemas['WorkItem']['deal']> {
  return { id: deal.id, status: deal.status, dueOn: deal.dueOn, waitingOn: waitingOn(deal) };
}
