import { Injectable } from '@nestjs/common';
import { addDays, dealStage } from '@seedha/domain';
import { Clock, Database, found, newId } from '../../platform';
import { teamOf } from '../brands';
import { Applications, freeSlot, lockCampaign } from '../campaigns';
import { Notifier } from '../notifications';
import { DealLifecycle, factsOf } from './lifecycle.service';
import { dealCancelled, dealStarted } from './notices';

/** How a deal begins, and how it ends early. Both touch the campaign's slots. */
@Injectable()
export class Deals {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly applications: Applications,
    private readonly lifecycle: DealLifecycle,
    private readonly notifier: Notifier,
  ) {}

  accept(userId: string, applicationId: string, offerVersion: number): Promise<{ id: string }> {
    return this.db.inTransaction(async (tx) => {
      const { campaign, creatorId, creatorName, amountPaise, daysToDeliver, wasAcceptedBefore } =
        await this.applications.accept(tx, userId, applicationId, offerVersion);
      if (wasAcceptedBefore)
        return tx
          .selectFrom('deals')
          .select('id')
          .where('applicationId', '=', applicationId)
          .executeTakeFirstOrThrow();

      const state = { status: 'in_progress', amountPaise } as const;
      const row = await tx
        .insertInto('deals')
        .values({
          id: newId(),
          applicationId,
          offerVersion,
          campaignId: campaign.id,
          brandId: campaign.brandId,
          creatorId,
          ...state,
          stage: dealStage(state),
          dueOn: addDays(this.clock.today(), daysToDeliver),
          updatedAt: this.clock.now(),
        })
        .returningAll()
        .executeTakeFirstOrThrow();
      const deal = {
        ...row,
        campaignTitle: campaign.title,
        brandName: campaign.brandName,
        creatorName,
      };
      await this.lifecycle.record(tx, deal, { actor: 'brand', userId });
      await this.notifier.tell(tx, { userIds: [creatorId] }, dealStarted, factsOf(deal));
      return deal;
    });
  }

  cancel(userId: string, dealId: string, note: string): Promise<void> {
    return this.db.inTransaction(async (tx) => {
      const { campaignId } = found(
        await tx
          .selectFrom('deals')
          .select('campaignId')
          .where('id', '=', dealId)
          .executeTakeFirst(),
      );
      await lockCampaign(tx, campaignId, userId);
      const { deal, side } = await this.lifecycle.lockFor(tx, userId, dealId);
      if (deal.status === 'cancelled') return;

      await this.lifecycle.move(tx, deal, 'cancel', { actor: side, userId, note });
      await freeSlot(tx, campaignId);
      const [otherSide, by] =
        side === 'creator'
          ? [await teamOf(tx, deal.brandId, 'manageDeals'), deal.creatorName]
          : [{ userIds: [deal.creatorId] }, deal.brandName];
      await this.notifier.tell(tx, otherSide, dealCancelled, { ...factsOf(deal), by, note });
    });
  }
}
