import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Db, Tables } from './database';

const BATCH_ROWS = 500;

/** So that long reads never take up the pool that requests need. */
const READERS_AT_ONCE = 3;

/** Gives a query's rows as they all stood at one moment. Finish one read before starting another. */
export type ReadRows = <Row>(query: SelectQueryBuilder<Tables, never, Row>) => AsyncGenerator<Row>;

/** A held cursor keeps its snapshot with no transaction open, so other work runs between batches. */
function readerOn(session: Db, name: string): ReadRows {
  const cursor = sql.id(name);
  return async function* <Row>(query: SelectQueryBuilder<Tables, never, Row>): AsyncGenerator<Row> {
    await sql`declare ${cursor} no scroll cursor with hold for ${query}`.execute(session);
    try {
      const fetchBatch = sql<Row>`fetch ${sql.lit(BATCH_ROWS)} from ${cursor}`;
      let rows: Row[];
      do {
        await nextTurn();
        ({ rows } = await fetchBatch.execute(session));
        yield* rows;
      } while (rows.length === BATCH_ROWS);
    } finally {
      await sql`close ${cursor}`.execute(session);
    }
  };
}

/** For reads of any length, in bounded memory. */
export class BatchReader {
  private readonly freeCursors = Array.from({ length: READERS_AT_ONCE }, (_, n) => `batches_${n}`);
  private readonly waiting: ((cursor: string) => void)[] = [];

  constructor(private readonly db: Db) {}

  async lend<T>(use: (read: ReadRows, session: Db) => Promise<T>): Promise<T> {
    const cursor =
      this.freeCursors.pop() ?? (await new Promise<string>((take) => this.waiting.push(take)));
    const run = (session: Db): Promise<T> => use(readerOn(session, cursor), session);
    try {
      // A cursor belongs to one connection. The embedded database has only one, which must stay shared.
      const isPooled = this.db.getExecutor().adapter.supportsMultipleConnections ?? true;
      return await (isPooled ? this.db.connection().execute(run) : run(this.db));
    } finally {
      const next = this.waiting.shift();
      if (next) next(cursor);
      else this.freeCursors.push(cursor);
    }
  }
}
