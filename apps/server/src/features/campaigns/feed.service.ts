import { Injectable } from '@nestjs/common';
import type { Schemas } from '@seedha/api';
import type { CampaignType, Category, IstDay } from '@seedha/domain';
import {
  anyOf,
  Clock,
  Database,
  pagedBy,
  query,
  toPage,
  type Page,
  type PageRequest,
} from '../../platform';
import { Creators, type CreatorProfile } from '../creators';
import { campaignCardOf, campaignCards } from './campaign-card';

const RECOMMENDED = 4;
const CANDIDATES = 40;

type FeedRequest = PageRequest & { category?: Category; type?: CampaignType };

const openCampaigns = query(
  (
    db,
    {
      creatorId,
      today,
      category,
      type,
      among,
      ...page
    }: FeedRequest & { creatorId: string; today: IstDay; among?: Category[] },
  ) =>
    campaignCards(db, creatorId)
      .where('campaigns.status', '=', 'live')
      .where('deadline', '>=', today)
      .where((eb) => eb.and({ 'campaigns.category': category, type }))
      .$if(among !== undefined, (rows) => rows.where('campaigns.category', '=', anyOf(among ?? [])))
      .$call(pagedBy('listingId', page)),
);

@Injectable()
export class Feed {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly creators: Creators,
  ) {}

  async page(creatorId: string, request: FeedRequest): Promise<Page<Schemas['CampaignCard']>> {
    const today = this.clock.today();
    const [creator, rows] = await Promise.all([
      this.creators.require(this.db, creatorId),
      openCampaigns.all(this.db, { ...request, creatorId, today }),
    ]);
    return toPage(
      rows,
      request,
      (row) => campaignCardOf(row, creator, today),
      (row) => row.listingId,
    );
  }

  /** The newest in the creator's own categories that are theirs to apply to, once verified. */
  async recommended(creator: CreatorProfile): Promise<Schemas['CampaignCard'][]> {
    const today = this.clock.today();
    const rows = await openCampaigns.all(this.db, {
      creatorId: creator.id,
      today,
      among: creator.categories,
      limit: CANDIDATES,
    });
    return rows
      .map((row) => campaignCardOf(row, creator, today))
      .filter(
        ({ applyBlock }) =>
          applyBlock === null ||
          applyBlock === 'creator_unverified' ||
          applyBlock === 'creator_stale',
      )
      .slice(0, RECOMMENDED);
  }
}
