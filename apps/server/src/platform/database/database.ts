import { CamelCasePlugin, Kysely, type Dialect, type Selectable, type Transaction } from 'kysely';
import type { ConstructorOptions } from 'pg-boss';
import type { DB } from './generated/tables';

export type Tables = DB;
export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;

/** The database or a transaction in it. */
export type Db = Kysely<Tables>;
export type Tx = Transaction<Tables>;

/** On the embedded database, using this inside one of its own transactions deadlocks: use the `tx`. */
export class Database extends Kysely<Tables> {
  constructor(dialect: Dialect) {
    super({ dialect, plugins: [new CamelCasePlugin()] });
  }

  inTransaction<T>(work: (tx: Tx) => Promise<T>): Promise<T> {
    return this.transaction().execute(work);
  }
}

/** An open database: a Postgres server, or the embedded one. */
export interface Connection {
  readonly db: Database;
  readonly jobQueueOptions: ConstructorOptions;
  close(): Promise<void>;
}

/** The injection token of the `Connection`. */
export const CONNECTION = Symbol('Connection');

function parseBigint(text: string): number {
  const value = Number(text);
  if (!Number.isSafeInteger(value)) throw new RangeError(`${text} is too large to be exact`);
  return value;
}

const BIGINT_OID = 20;
const DATE_OID = 1082;

/** The same on both drivers. A day stays text, since a Date would shift with the machine's zone. */
export const columnParsers: Record<number, (text: string) => unknown> = {
  [BIGINT_OID]: parseBigint,
  [DATE_OID]: (text) => text,
};

export function isUniqueViolation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === '23505';
}
