import {
  createQueryId,
  PostgresQueryCompiler,
  sql,
  type Compilable,
  type CompiledQuery,
  type Expression,
  type OperationNodeSource,
  type RawBuilder,
  type RootOperationNode,
} from 'kysely';
import type { Db } from './database';

class Placeholder {
  constructor(readonly name: string) {}
}

/** Whatever is not an argument is a constant. Written into the SQL, it can match a partial index. */
class ConstantInliningCompiler extends PostgresQueryCompiler {
  protected override appendValue(value: unknown): void {
    if (value instanceof Placeholder) super.appendValue(value);
    else this.appendImmediateValue(value);
  }
}

export interface Query<Args, Result> {
  all(db: Db, args: Args): Promise<Result[]>;
  first(db: Db, args: Args): Promise<Result | undefined>;
  one(db: Db, args: Args): Promise<Result>;
}

/**
 * A query that is built and compiled once, not on each request.
 *
 * `build` gets stand-ins for the arguments, so it may pass them to Kysely and test them for
 * `undefined`, and nothing else. Those named in `enums` arrive as they are, and each of their few
 * values gets its own SQL.
 */
export function query<Args extends object, Result>(
  build: (db: Db, args: Args) => Compilable<Result> & OperationNodeSource,
  enums: readonly (keyof Args)[] = [],
): Query<Args, Result> {
  const compiledByShape = new Map<string, CompiledQuery<Result>>();
  const isEnum = (name: string): boolean => enums.includes(name as keyof Args);

  function compile(db: Db, args: Record<string, unknown>): CompiledQuery<Result> {
    const given = Object.keys(args).filter((name) => args[name] !== undefined);
    const shape = given
      .map((name) => (isEnum(name) ? `${name}=${String(args[name])}` : name))
      .join();
    let compiled = compiledByShape.get(shape);
    if (!compiled) {
      const standIns = given.map((name) => [
        name,
        isEnum(name) ? args[name] : new Placeholder(name),
      ]);
      const node = build(
        db,
        Object.fromEntries(standIns) as Args,
      ).toOperationNode() as RootOperationNode;
      compiled = new ConstantInliningCompiler().compileQuery(node, createQueryId());
      compiledByShape.set(shape, compiled);
    }
    return compiled;
  }

  async function all(db: Db, args: Args): Promise<Result[]> {
    const values = args as Record<string, unknown>;
    const compiled = compile(db, values);
    const parameters = compiled.parameters.map((slot) => values[(slot as Placeholder).name]);
    return (await db.executeQuery<Result>({ ...compiled, parameters })).rows;
  }

  return {
    all,
    first: async (db, args) => (await all(db, args))[0],
    async one(db, args): Promise<Result> {
      const [row] = await all(db, args);
      if (row === undefined) throw new Error('A row that must exist is missing');
      return row;
    },
  };
}

/** For `= any(…)`: one statement for any number of values, where `in` would make one per length. */
export function anyOf<T>(values: readonly T[]): RawBuilder<T> {
  return sql<T>`any(${values})`;
}

/** A total of paise or counts, which is 0 over no rows. */
export function total(column: Expression<number | null>): RawBuilder<number> {
  return sql<number>`coalesce(sum(${column}), 0)::bigint`;
}

export const rowCount = sql<number>`count(*)`;

/**
 * A value that the planner cannot see. Postgres then settles on one plan for the statement, where it
 * would otherwise plan a large query afresh for each set of values, which can take longer than running it.
 */
export function opaque<T>(value: T, type: string): RawBuilder<T> {
  return sql<T>`(select ${value}::${sql.raw(type)})`;
}
