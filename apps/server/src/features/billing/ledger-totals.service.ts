import { setTimeout as pause } from 'node:timers/promises';
import { Injectable } from '@nestjs/common';
import { sql, type RawBuilder } from 'kysely';
import { Database, Jobs, type Row } from '../../platform';

/** All that ever moved from one account to another. */
export type Flow = Pick<Row<'ledger'>, 'debit' | 'credit' | 'amountPaise'>;

const WRITER_CHECKS = 20;
const WRITER_CHECK_MS = 100;

const lastPosition = sql<number>`(select coalesce(max(position), 0) from ledger)`;
const rolledUpTo = sql<number>`(select coalesce(max(through), 0) from ledger_totals)`;

/** The latest roll-up and the rows since. Bounded on both sides, the range is read by its index. */
function flowsThrough(position: RawBuilder<number>): RawBuilder<Flow> {
  return sql`select debit, credit, sum(amount_paise)::bigint as amount_paise from (
      select debit, credit, amount_paise from ledger_totals where through = ${rolledUpTo}
      union all
      select debit, credit, amount_paise from ledger where position > ${rolledUpTo} and position <= ${position}
    ) moved group by debit, credit`;
}

/** Exact totals that cost the same however long the ledger is. Those who post to it share no row. */
@Injectable()
export class LedgerTotals {
  constructor(
    private readonly db: Database,
    jobs: Jobs,
  ) {
    jobs.every('minute', 'ledger.sweep', () => this.rollUp());
  }

  async flows(): Promise<Flow[]> {
    return (await flowsThrough(lastPosition).execute(this.db)).rows;
  }

  private async rollUp(): Promise<void> {
    const { position } = await this.db
      .selectNoFrom(lastPosition.as('position'))
      .executeTakeFirstOrThrow();
    if (!(await this.writersFinished())) return;

    // Each roll-up is whole in itself, so sweeps that overlap do no harm.
    const through = sql<number>`${position}::bigint`;
    await sql`insert into ledger_totals (through, debit, credit, amount_paise)
      select ${through}, flows.* from (${flowsThrough(through)}) flows where ${through} > ${rolledUpTo}
      order by debit, credit
      on conflict do nothing`.execute(this.db);
    await this.db.deleteFrom('ledgerTotals').where('through', '<', rolledUpTo).execute();
  }

  /**
   * Positions commit out of order, so an earlier one may yet appear. Whoever took it holds a write
   * lock on the table until it commits. This outwaits those who hold one now, and blocks nobody.
   */
  private async writersFinished(): Promise<boolean> {
    const earlier = await this.writers();
    for (let check = 0; check < WRITER_CHECKS; check++) {
      if (!(await this.writers()).some((writer) => earlier.includes(writer))) return true;
      await pause(WRITER_CHECK_MS);
    }
    return false;
  }

  private async writers(): Promise<string[]> {
    const { rows } = await sql<{ writer: string }>`
      select virtualtransaction as writer from pg_locks
      where relation = 'ledger'::regclass and mode = 'RowExclusiveLock'
        and database = (select oid from pg_database where datname = current_database())`.execute(
      this.db,
    );
    return rows.map((row) => row.writer);
  }
}
