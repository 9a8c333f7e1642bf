import type { CampaignType, Category, IstDay, Language } from '@seedha/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { MAX, NIL } from 'uuid';
import { matchesPrefixes } from '../../platform';

export interface Ranking {
  today: IstDay;
  myCategories: Category[];
  myCity: string;
  myLanguages: Language[];
  myFollowers: number;
  category?: Category;
  type?: CampaignType;
  words?: string;
  /** Where the page before ended. */
  afterRank: number;
  afterListingId: string;
  rows: number;
}

export const FROM_THE_TOP = { afterRank: 0, afterListingId: MAX };

/** A campaign takes the first rank whose condition it meets. */
function ranks({ myCategories, myCity, myLanguages, myFollowers }: Ranking): RawBuilder<SqlBool>[] {
  const eligible = sql`slots_taken < slots and min_followers <= ${myFollowers}`;
  const category = sql`category = any(${myCategories})`;
  const language = sql`(language = 'any' or language::text = any(${myLanguages}))`;
  return [
    sql`${eligible} and ${language} and ${category} and city = ${myCity}`,
    sql`${eligible} and ${language} and ${category} and city is null`,
    sql`${eligible} and ${language} and city = ${myCity}`,
    sql`${eligible} and ${category}`,
    sql`${eligible} and ${language} and city is null`,
    sql`${eligible}`,
    sql`true`,
  ];
}

/**
 * The ids of one page. Scoring every live campaign would slow as they grow, so each rank is read
 * newest first from an index, and the later ranks are not read at all once the page is full.
 */
export function rankedCampaigns(ranking: Ranking): RawBuilder<{ id: string; rank: number }> {
  const { today, category, type, words, afterRank, afterListingId, rows } = ranking;
  const wanted = sql`status = 'live' and not is_lapsed and deadline >= ${today}
    and ${category === undefined ? sql`true` : sql`category = ${category}`}
    and ${type === undefined ? sql`true` : sql`type = ${type}`}
    and ${matchesPrefixes('words', words)}`;

  const conditions = ranks(ranking);
  const branches = conditions.map((condition, rank) => {
    const better = conditions.slice(0, rank).map((earlier) => sql`(${earlier}) is not true`);
    const before = sql`case sign(${rank} - ${afterRank}::float8) when 1 then ${MAX}::uuid when 0 then ${afterListingId}::uuid else ${NIL}::uuid end`;
    return sql`(select id, ${rank} as rank from campaigns
      where ${sql.join([wanted, condition, ...better], sql` and `)} and listing_id < ${before}
      order by listing_id desc limit ${rows})`;
  });
  return sql`(${sql.join(branches, sql` union all `)} limit ${rows})`;
}
