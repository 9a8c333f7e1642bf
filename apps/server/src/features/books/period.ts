import { addDays, startOfDay, type Period } from '@seedha/domain';
import { sql, type RawBuilder } from 'kysely';

/** Whether an instant falls on those days in India. A missing end is open. */
export function isWithin(column: string, { from, to }: Partial<Period>): RawBuilder<boolean> {
  const since = from ? startOfDay(from) : sql.lit('-infinity');
  const before = to ? startOfDay(addDays(to, 1)) : sql.lit('infinity');
  return sql`${sql.ref(column)} >= ${since} and ${sql.ref(column)} < ${before}`;
}
