import type { Schemas } from '@seedha/api';
import { sql, type SelectQueryBuilder } from 'kysely';
import { found, type Db, type Tables } from '../../platform';
import { creatorCardColumns, creatorCardOf, type CreatorCardRow } from '../creators';

export type FoundCreatorRow = CreatorCardRow & { id: string; shortlistIds: string[] };

/** Creators as one brand sees them. */
export function foundCreators(
  db: Db,
  brandId: string,
): SelectQueryBuilder<Tables, 'creators', FoundCreatorRow> {
  return db
    .selectFrom('creators')
    .select(['creators.id', ...creatorCardColumns])
    .select(
      sql<
        string[]
      >`array(select shortlist_id::text from shortlist_items where brand_id = ${brandId} and creator_id = creators.id)`.as(
        'shortlistIds',
      ),
    );
}

export function foundCreatorOf(row: FoundCreatorRow): Schemas['FoundCreator'] {
  return { ...creatorCardOf(row), shortlistIds: row.shortlistIds };
}

export function noteOn(
  db: Db,
  brandId: string,
): SelectQueryBuilder<Tables, 'creatorNotes', { note: string }> {
  return db
    .selectFrom('creatorNotes')
    .select('note')
    .where('creatorNotes.brandId', '=', brandId)
    .where('creatorNotes.creatorId', '=', sql.ref<string>('creators.id'));
}

/** Someone who never verified is nobody's to find. One gone stale stays on the lists that hold them. */
export async function requireFindable(db: Db, creatorId: string): Promise<void> {
  found(
    await db
      .selectFrom('creators')
      .select('id')
      .where('id', '=', creatorId)
      .where('verification', '!=', 'unverified')
      .executeTakeFirst(),
  );
}
