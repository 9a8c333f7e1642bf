import { Injectable } from '@nestjs/common';
import type { Schemas } from '@seedha/api';
import type { api } from '@seedha/api/contract';
import { categoryMask, limits, namePrefixes } from '@seedha/domain';
import { MAX } from 'uuid';
import {
  Database,
  fieldError,
  prefixQuery,
  query,
  rankedCursor,
  readRankedCursor,
  rowsToRead,
  toPage,
  type Call,
  type Page,
} from '../../platform';
import { requireBrandAccess } from '../brands';
import { foundCreatorOf, foundCreators } from './found-creator';
import { matchingCreators, type SearchPlan } from './search-plan';

type SearchRequest = Call<typeof api.discovery.searchCreators>['query'];

/** Creators with too little data for an engagement figure rank below all others. */
const NO_ENGAGEMENT = -1;
const ABOVE_ALL = 2 ** 31 - 1;

const searchPage = query(
  (db, { brandId, ...plan }: SearchPlan & { brandId: string }) =>
    foundCreators(db, brandId)
      .innerJoin(matchingCreators(plan).as('match'), 'match.id', 'creators.id')
      .select('match.figure')
      .orderBy('match.figure', 'desc')
      .orderBy('match.id', 'desc'),
  ['sort', 'rows'],
);

function planOf(request: SearchRequest): SearchPlan {
  const { sort, category, language, city, q = '' } = request;
  const after = readRankedCursor(request.cursor);
  if (
    after &&
    (Math.abs(after.figure) > ABOVE_ALL ||
      (sort === 'followers' && !Number.isInteger(after.figure)))
  )
    throw fieldError('cursor', 'invalid');
  return {
    sort,
    rows: rowsToRead(request),
    categoryMask: categoryMask(category ? [category] : []),
    languages: language ? [language] : [],
    minFollowers: request.minFollowers ?? 0,
    maxFollowers: request.maxFollowers ?? limits.followers,
    minEngagement: request.minEngagement ?? NO_ENGAGEMENT,
    city: city ?? undefined,
    words: prefixQuery(namePrefixes(q)),
    afterFigure: after?.figure ?? ABOVE_ALL,
    afterId: after?.id ?? MAX,
  };
}

@Injectable()
export class CreatorSearch {
  constructor(private readonly db: Database) {}

  async page(
    userId: string,
    brandId: string,
    request: SearchRequest,
  ): Promise<Page<Schemas['FoundCreator']>> {
    await requireBrandAccess(this.db, userId, brandId, 'view');
    const rows = await searchPage.all(this.db, { brandId, ...planOf(request) });
    return toPage(rows, request, foundCreatorOf, (row) => rankedCursor(row.figure, row.id));
  }
}
