import { PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Log } from '../log';
import { columnParsers, Database, type Connection } from './database';

const MAX_PREPARED_STATEMENTS = 1000;
const statementNames = new Map<string, string>();

function statementName(text: string): string | undefined {
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENTS) {
    statementNames.set(text, `s${statementNames.size}`);
  }
  return statementNames.get(text);
}

/** Names each statement, so that Postgres parses and plans it once per connection. */
function prepareStatements(client: pg.ClientBase): void {
  const send = client.query.bind(client) as (...args: unknown[]) => unknown;
  client.query = ((text: unknown, values: unknown, ...rest: unknown[]) =>
    typeof text === 'string' && Array.isArray(values) && values.length > 0
      ? send({ name: statementName(text), text, values })
      : send(text, values, ...rest)) as typeof client.query;
}

export function connectToPostgres(
  connectionString: string,
  poolSize: number,
  log: Log,
): Connection {
  const types = new pg.TypeOverrides();
  for (const [oid, parse] of Object.entries(columnParsers)) types.setTypeParser(Number(oid), parse);

  // Idle connections stay open: each holds its prepared statements.
  const pool = new pg.Pool({ connectionString, types, max: poolSize, idleTimeoutMillis: 0 });
  const reportLoss = (err: Error): void => log.warn({ err }, 'Lost a database connection');
  pool.on('error', reportLoss);
  pool.on('connect', (client) => {
    prepareStatements(client);
    // The pool listens only while a client is idle, and an unheard error would end the process.
    client.on('error', reportLoss);
  });

  const db = new Database(new PostgresDialect({ pool }));
  return { db, jobQueueOptions: { connectionString, max: 4 }, close: () => db.destroy() };
}
