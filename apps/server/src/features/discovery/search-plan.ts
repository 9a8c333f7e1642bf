import type { Language } from '@seedha/domain';
import { sql, type RawBuilder } from 'kysely';
import { matchesPrefixes } from '../../platform';

export type Sort = 'followers' | 'engagement';

/** Filters that were not asked for hold a value that lets everyone through, so few statements serve all searches. */
export interface SearchPlan {
  sort: Sort;
  rows: number;
  categoryMask: number;
  languages: Language[];
  minFollowers: number;
  maxFollowers: number;
  minEngagement: number;
  city?: string;
  words?: string;
  afterFigure: number;
  afterId: string;
}

/** Where each band after the first begins. The `creators` table computes its bands from the same figures. */
const ENGAGEMENT_BANDS = [1, 2, 3, 4, 5, 6, 8, 10, 15, 25];
const FOLLOWER_BANDS = [1e3, 2e3, 5e3, 1e4, 2e4, 5e4, 1e5, 2e5, 5e5, 1e6];

/**
 * The ids of one page. Each band of the figure not sorted by is its own ordered index scan, and
 * Postgres merges them lazily, so bands that the filter rules out cost nothing.
 */
export function matchingCreators(plan: SearchPlan): RawBuilder<{ id: string; figure: number }> {
  const byFollowers = plan.sort === 'followers';
  const figure = sql.ref(byFollowers ? 'followers' : 'engagement_rank');
  const wanted = sql`verification = 'verified'
    and ${plan.city === undefined ? sql`true` : sql`city = ${plan.city}`}
    and followers between ${plan.minFollowers} and ${plan.maxFollowers}
    and engagement_rank >= ${plan.minEngagement}
    and category_mask & ${plan.categoryMask} = ${plan.categoryMask}
    and languages @> ${plan.languages}
    and (${figure}, id) < (${plan.afterFigure}, ${plan.afterId})`;
  const matching = (condition: RawBuilder<unknown>): RawBuilder<unknown> =>
    sql`(select id, ${figure} as figure from creators where ${wanted} and ${condition} order by ${figure} desc, id desc)`;

  const [band, starts, lowest, highest] = byFollowers
    ? [
        'engagement_band',
        sql`${`{${ENGAGEMENT_BANDS.join()}}`}::float8[]`,
        plan.minEngagement,
        sql`'infinity'`,
      ]
    : [
        'follower_band',
        sql`${`{${FOLLOWER_BANDS.join()}}`}::int[]`,
        plan.minFollowers,
        plan.maxFollowers,
      ];
  const type = sql.raw(byFollowers ? 'float8' : 'int');
  const bandCount = (byFollowers ? ENGAGEMENT_BANDS : FOLLOWER_BANDS).length + 1;
  const bands = Array.from({ length: bandCount }, (_, index) =>
    matching(sql`${sql.ref(band)} = case when ${index}
      between width_bucket(${lowest}::${type}, ${starts}) and width_bucket(${highest}::${type}, ${starts}) then ${index} end`),
  );

  const scans =
    plan.words === undefined ? bands : [matching(matchesPrefixes('name_words', plan.words))];
  return sql`(select * from (${sql.join(scans, sql` union all `)}) as matches order by figure desc, id desc limit ${plan.rows})`;
}
