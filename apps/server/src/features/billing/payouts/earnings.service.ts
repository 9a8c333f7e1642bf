import { Injectable } from '@nestjs/common';
import type { api } from '@seedha/api/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import {
  Clock,
  Database,
  pagedBy,
  query,
  Secrets,
  toPage,
  total,
  type Db,
  type PageRequest,
  type ReplyOf,
  type Row,
  type Tables,
} from '../../../platform';
import { brandCardColumns, brandCardOf } from '../../brands';
import { unsealDestination } from './destination';

type EarningsPage = ReplyOf<typeof api.billing.getEarnings>;
export type PayoutSummary = Omit<
  EarningsPage['items'][number],
  'dealId' | 'campaignTitle' | 'brand'
>;

type PayoutRow = Row<'payouts'> &
  Pick<PayoutSummary, 'destination' | 'utr' | 'sentAt'> & {
    hasDetails: boolean;
    heldUntil: Date | null;
  };

function payouts(db: Db): SelectQueryBuilder<Tables, 'payouts', PayoutRow> {
  return db
    .selectFrom('payouts')
    .leftJoin('payoutAttempts as attempt', (join) =>
      join.onRef('attempt.payoutId', '=', 'payouts.id').on('attempt.status', '!=', 'failed'),
    )
    .leftJoin('payoutDetails as details', 'details.creatorId', 'payouts.creatorId')
    .selectAll('payouts')
    .select([
      'attempt.maskedDestination as destination',
      'attempt.utr',
      'attempt.sentAt',
      'details.heldUntil',
    ])
    .select(sql<boolean>`details.creator_id is not null`.as('hasDetails'));
}

function waitingFor(payout: PayoutRow, now: Date): PayoutSummary['waitingFor'] {
  if (payout.status === 'sent') return null;
  if (payout.destination) return 'bank';
  if (payout.heldUntil && payout.heldUntil > now) return 'hold';
  return payout.status === 'failed' || !payout.hasDetails ? 'details' : 'bank';
}

const payoutByDeal = query((db, { dealId }: { dealId: string }) =>
  payouts(db).where('dealId', '=', dealId),
);

const payoutsOfCreator = query((db, { creatorId, ...page }: PageRequest & { creatorId: string }) =>
  payouts(db)
    .innerJoin('deals', 'deals.id', 'payouts.dealId')
    .innerJoin('campaigns', 'campaigns.id', 'deals.campaignId')
    .innerJoin('brands', 'brands.id', 'deals.brandId')
    .select(['campaigns.title as campaignTitle', ...brandCardColumns])
    .where('payouts.creatorId', '=', creatorId)
    .$call(pagedBy('payouts.id', page)),
);

const balanceOf = query((db, { creatorId }: { creatorId: string }) => {
  const amount = total(sql.ref('amountPaise'));
  const payoutsThatAre = (
    status: Row<'payouts'>['status'],
  ): SelectQueryBuilder<Tables, 'payouts', { paise: number }> =>
    db
      .selectFrom('payouts')
      .select(amount.as('paise'))
      .where((eb) => eb.and({ creatorId, status }));
  return db
    .selectNoFrom([
      payoutsThatAre('sent').as('sent'),
      payoutsThatAre('queued').as('queued'),
      payoutsThatAre('failed').as('failed'),
      db
        .selectFrom('deals')
        .select(amount.as('paise'))
        .where((eb) => eb.and({ creatorId, status: 'approved' }))
        .as('approved'),
    ])
    .$castTo<Record<'sent' | 'queued' | 'failed' | 'approved', number>>();
});

const detailsOf = query((db, { creatorId }: { creatorId: string }) =>
  db.selectFrom('payoutDetails').selectAll().where('creatorId', '=', creatorId),
);

export type EarningsTotals = Pick<EarningsPage, 'paidPaise' | 'pendingPaise' | 'payoutDetails'> & {
  needingDetailsPaise: number;
};

@Injectable()
export class Earnings {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly secrets: Secrets,
  ) {}

  async page(creatorId: string, request: PageRequest): Promise<EarningsPage> {
    const [rows, totals] = await Promise.all([
      payoutsOfCreator.all(this.db, { creatorId, ...request }),
      this.totals(creatorId),
    ]);
    return {
      ...totals,
      ...toPage(rows, request, (row) => ({ ...this.summaryOf(row), brand: brandCardOf(row) })),
    };
  }

  async totals(creatorId: string): Promise<EarningsTotals> {
    const [{ sent, queued, failed, approved }, details] = await Promise.all([
      balanceOf.one(this.db, { creatorId }),
      detailsOf.first(this.db, { creatorId }),
    ]);
    return {
      paidPaise: sent,
      pendingPaise: approved + queued + failed,
      needingDetailsPaise: details ? failed : queued,
      payoutDetails: details ? this.describe(details) : null,
    };
  }

  async payoutOfDeal(dealId: string): Promise<PayoutSummary | null> {
    const row = await payoutByDeal.first(this.db, { dealId });
    return row ? this.summaryOf(row) : null;
  }

  private summaryOf<T extends PayoutRow>(row: T): T & PayoutSummary {
    return { ...row, waitingFor: waitingFor(row, this.clock.now()) };
  }

  private describe({
    sealedDestination,
    maskedDestination,
    heldUntil,
  }: Row<'payoutDetails'>): EarningsPage['payoutDetails'] {
    const { method, holderName } = unsealDestination(this.secrets, sealedDestination);
    return {
      method,
      holderName,
      destination: maskedDestination,
      heldUntil: heldUntil && heldUntil > this.clock.now() ? heldUntil : null,
    };
  }
}
