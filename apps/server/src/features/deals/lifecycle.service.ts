import { Injectable } from '@nestjs/common';
import { appPaths } from '@seedha/api';
import {
  dealStage,
  statusAfter,
  type ActivityAction,
  type BrandAction,
  type DealStatus,
  type DealActor,
  type DealMove,
  type MemberRole,
  type Side,
} from '@seedha/domain';
import type { SelectQueryBuilder } from 'kysely';
import {
  anyOf,
  AppError,
  Clock,
  found,
  Live,
  query,
  Signal,
  type Db,
  type Row,
  type Tables,
  type Tx,
} from '../../platform';
import { ActivityLog, requireRole, roleOn, teamOf } from '../brands';
import { Inbox } from '../notifications';
import type { DealFacts } from './notices';

export type Deal = Row<'deals'> & { campaignTitle: string; brandName: string; creatorName: string };

export interface Mover {
  actor: DealActor;
  userId: string | null;
  note?: string;
}

const loggedAs: Partial<Record<DealStatus, ActivityAction>> = {
  in_progress: 'application_accepted',
  changes_requested: 'changes_requested',
  approved: 'draft_approved',
  cancelled: 'deal_cancelled',
};

export function factsOf(deal: Deal): DealFacts {
  return {
    dealId: deal.id,
    campaign: deal.campaignTitle,
    brand: deal.brandName,
    creator: deal.creatorName,
    amountPaise: deal.amountPaise,
  };
}

/** Which side of a deal a user is on. To anyone else the deal looks absent. */
export function sideOf(
  deal: { creatorId: string; role: MemberRole | null },
  userId: string,
  action: BrandAction,
): Side {
  if (deal.creatorId === userId) return 'creator';
  requireRole(deal.role, action);
  return 'brand';
}

function namedDeals(
  db: Db,
): SelectQueryBuilder<Tables, 'deals' | 'campaigns' | 'brands' | 'creators', Deal> {
  return db
    .selectFrom('deals')
    .innerJoin('campaigns', 'campaigns.id', 'deals.campaignId')
    .innerJoin('brands', 'brands.id', 'deals.brandId')
    .innerJoin('creators', 'creators.id', 'deals.creatorId')
    .selectAll('deals')
    .select([
      'campaigns.title as campaignTitle',
      'brands.name as brandName',
      'creators.name as creatorName',
    ]);
}

const dealForUser = query((db, { dealId, userId }: { dealId: string; userId: string }) =>
  namedDeals(db)
    .select((eb) => roleOn(eb.ref('deals.brandId'), userId).as('role'))
    .where('deals.id', '=', dealId)
    .forNoKeyUpdate('deals'),
);

const dealsInLockOrder = query((db, { ids }: { ids: string[] }) =>
  namedDeals(db).where('deals.id', '=', anyOf(ids)).orderBy('deals.id').forNoKeyUpdate('deals'),
);

/** The one way in which a deal changes state: lock it, check the domain's table, update, append history. */
@Injectable()
export class DealLifecycle {
  /** Fires after every move, with the deal as it now is. */
  readonly moved = new Signal<Deal>();

  constructor(
    private readonly clock: Clock,
    private readonly live: Live,
    private readonly activity: ActivityLog,
    private readonly inbox: Inbox,
  ) {}

  async lockFor(tx: Tx, userId: string, dealId: string): Promise<{ deal: Deal; side: Side }> {
    const deal = found(await dealForUser.first(tx, { dealId, userId }));
    return { deal, side: sideOf(deal, userId, 'manageDeals') };
  }

  lockAll(tx: Tx, ids: string[]): Promise<Deal[]> {
    return dealsInLockOrder.all(tx, { ids });
  }

  async move(tx: Tx, deal: Deal, move: DealMove, mover: Mover): Promise<Deal> {
    const status = statusAfter(deal, move, mover.actor);
    if (!status) throw new AppError('deal_moved_on');
    const changes = {
      status,
      stage: dealStage({ ...deal, status }),
      draftVersion: deal.draftVersion + Number(move === 'submitDraft'),
      updatedAt: this.clock.now(),
    };
    await tx.updateTable('deals').set(changes).where('id', '=', deal.id).execute();
    const moved = { ...deal, ...changes };
    if (mover.userId)
      await this.inbox.markActedOn(tx, mover.userId, { targetPath: appPaths.deal(deal.id) });
    await this.record(tx, moved, mover);
    return moved;
  }

  async record(tx: Tx, deal: Deal, mover: Mover): Promise<void> {
    await tx
      .insertInto('dealHistory')
      .values({ dealId: deal.id, status: deal.status, ...mover, at: deal.updatedAt })
      .execute();
    const action = loggedAs[deal.status];
    if (action && mover.actor === 'brand' && mover.userId) {
      await this.activity.record(tx, {
        brandId: deal.brandId,
        userId: mover.userId,
        action,
        subject: deal.creatorName,
        amountPaise: deal.amountPaise,
        targetPath: appPaths.deal(deal.id),
      });
    }
    const { userIds } = await teamOf(tx, deal.brandId, 'view');
    await this.live.publish(tx, [deal.creatorId, ...userIds], { type: 'deal', dealId: deal.id });
    await this.moved.emit(tx, deal);
  }
}
