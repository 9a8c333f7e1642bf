import type { Schemas } from '@seedha/api';
import type { CampaignTerms } from '@seedha/domain';
import { sql } from 'kysely';
import type { Row, Tx } from '../../platform';

/** Select these wherever an application is joined to its current offer, and `offerOf` makes the reply. */
export const offerColumns = [
  'offers.version',
  'offers.amountPaise',
  'offers.barterItem',
  'offers.deliverables',
  'offers.daysToDeliver',
  'applications.agreedVersion',
] as const;

export type OfferRow = Omit<Row<'offers'>, 'applicationId' | 'createdAt'> & {
  agreedVersion: number;
};

export function offerOf({
  version,
  amountPaise,
  barterItem,
  deliverables,
  daysToDeliver,
  agreedVersion,
}: OfferRow): Schemas['Offer'] {
  return {
    version,
    amountPaise,
    barterItem,
    deliverables,
    daysToDeliver,
    agreed: agreedVersion === version,
  };
}

/** Offers edited terms to everyone still waiting, and names them. A creator's own quote stands. */
export async function renewOffers(
  tx: Tx,
  campaignId: string,
  terms: CampaignTerms,
  now: Date,
): Promise<string[]> {
  const { rows } = await sql<{ creatorId: string }>`
    with renewed as (
      update applications set offer_version = offer_version + 1
      where campaign_id = ${campaignId} and status = 'applied'
      returning id, creator_id, offer_version
    ), offered as (
      insert into offers (application_id, version, amount_paise, barter_item, deliverables, days_to_deliver, created_at)
      select id, offer_version, coalesce(${terms.budgetPaise}, earlier.amount_paise), ${terms.barterItem},
        ${terms.deliverables}, ${terms.daysToDeliver}, ${now}
      from renewed join offers earlier on earlier.application_id = id and earlier.version = offer_version - 1
    )
    select creator_id from renewed`.execute(tx);
  return rows.map((row) => row.creatorId);
}
