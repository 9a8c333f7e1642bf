import { sql, type Expression, type RawBuilder } from 'kysely';

/** A user's own name, or else their direct brand's. An agency's people stay nameless, since a creator may be reading. */
export function shownName(userId: Expression<string>): RawBuilder<string | null> {
  return sql`(select case users.role when 'creator' then users.name when 'brand' then (
      select brands.name from organisations join brands on brands.organisation_id = organisations.id
      where organisations.owner_id = users.id limit 1
    ) end from users where users.id = ${userId})`;
}
