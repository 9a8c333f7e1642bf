import { Injectable } from '@nestjs/common';
import type { api } from '@seedha/api/contract';
import {
  movesOpenTo,
  roleAllows,
  statusAfter,
  type DealState,
  type MemberRole,
  type Side,
} from '@seedha/domain';
import { Database, found, query, type Caller, type ReplyOf } from '../../platform';
import { asSeenBy, Earnings, invoiceOfDeal, Invoicing, paymentOfDeal } from '../billing';
import { brandCardColumns, brandCardOf, roleOn } from '../brands';
import { creatorCardOf } from '../creators';
import { sideOf } from '../deals';
import { FileLinks } from '../files';
import { deals } from './brand-deals';
import { campaignLinkOf, dealSummaryOf } from './deal-summary';

type DealScreenReply = ReplyOf<typeof api.overview.getDeal>;
type Money = Pick<DealScreenReply, 'gstPaise' | 'totalPaise' | 'invoice' | 'payment' | 'payout'>;

const dealForUser = query((db, { dealId, userId }: { dealId: string; userId: string }) =>
  deals(db)
    .innerJoin('brands', 'brands.id', 'deals.brandId')
    .select([...brandCardColumns, 'campaigns.brief', 'offers.deliverables', 'offers.daysToDeliver'])
    .select((eb) => roleOn(eb.ref('deals.brandId'), userId).as('role'))
    .where('deals.id', '=', dealId),
);

const historyOf = query((db, { dealId }: { dealId: string }) =>
  db
    .selectFrom('dealHistory')
    .select(['status', 'actor as by', 'note', 'at'])
    .where('dealId', '=', dealId)
    .orderBy('position'),
);

const draftsOf = query((db, { dealId }: { dealId: string }) =>
  db.selectFrom('drafts').selectAll().where('dealId', '=', dealId).orderBy('version', 'desc'),
);

const filesOf = query((db, { dealId }: { dealId: string }) =>
  db
    .selectFrom('draftFiles')
    .innerJoin('files', 'files.id', 'draftFiles.fileId')
    .selectAll('files')
    .select('version')
    .where('dealId', '=', dealId)
    .orderBy('position'),
);

function movesOf(
  deal: DealState & { role: MemberRole | null },
  viewer: Side,
): DealScreenReply['moves'] {
  const open = movesOpenTo(deal, viewer).filter((move) => move !== 'settle');
  if (viewer === 'creator' || !deal.role) return open;
  const mayPay = statusAfter(deal, 'settle', 'system') && roleAllows(deal.role, 'pay');
  return [
    ...(roleAllows(deal.role, 'manageDeals') ? open : []),
    ...(mayPay ? (['pay'] as const) : []),
  ];
}

@Injectable()
export class DealScreen {
  constructor(
    private readonly db: Database,
    private readonly links: FileLinks,
    private readonly invoicing: Invoicing,
    private readonly earnings: Earnings,
  ) {}

  async get(caller: Caller, dealId: string): Promise<DealScreenReply> {
    const deal = found(await dealForUser.first(this.db, { dealId, userId: caller.id }));
    const viewer = sideOf(deal, caller.id, 'view');
    const [history, drafts, money] = await Promise.all([
      historyOf.all(this.db, { dealId }),
      this.drafts(caller, dealId),
      this.money(deal, caller.id, viewer),
    ]);
    return {
      ...deal,
      ...dealSummaryOf(deal),
      ...money,
      viewer,
      moves: movesOf(deal, viewer),
      campaign: { ...campaignLinkOf(deal), brief: deal.brief },
      brand: brandCardOf(deal),
      creator: creatorCardOf(deal),
      drafts,
      history,
    };
  }

  private async drafts(caller: Caller, dealId: string): Promise<DealScreenReply['drafts']> {
    const drafts = await draftsOf.all(this.db, { dealId });
    const files = drafts.length > 0 ? await filesOf.all(this.db, { dealId }) : [];
    return drafts.map((draft) => ({
      ...draft,
      files: files
        .filter((file) => file.version === draft.version)
        .map((file) => this.links.mediaOf(file, caller)),
    }));
  }

  /** Both sides see the split. The invoice is the brand's business, and where the payout goes is the creator's. */
  private async money(
    deal: DealState & { id: string; brandId: string },
    userId: string,
    viewer: Side,
  ): Promise<Money> {
    const isBrand = viewer === 'brand';
    const isApproved = deal.status === 'approved' || deal.status === 'paid';
    const [invoice, payment, payout] = await Promise.all([
      isApproved ? invoiceOfDeal(this.db, deal.id) : null,
      isApproved && isBrand ? paymentOfDeal(this.db, deal.id) : null,
      deal.status === 'paid' ? this.earnings.payoutOfDeal(deal.id) : null,
    ]);
    const { gstPaise, totalPaise } = invoice ?? (await this.invoicing.estimate(this.db, deal));
    return isBrand
      ? {
          gstPaise,
          totalPaise,
          invoice,
          payment: payment && (await asSeenBy(this.db, userId, payment)),
          payout: payout && { ...payout, destination: null, utr: null, waitingFor: null },
        }
      : { gstPaise, totalPaise, invoice: null, payment: null, payout };
  }
}
