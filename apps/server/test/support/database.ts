import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import pg from 'pg';
import { inject } from 'vitest';
import { startPglite } from '../../src/platform/database/embedded';
import { connectToPostgres } from '../../src/platform/database/postgres';

async function onServer(statement) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A database of its own: on the Postgres at TEST_DATABASE_URL, or else embedded. */
export async function freshDatabase(log) {
  if (!process.env.TEST_DATABASE_URL) {
    return startPglite({ loadDataDir: new Blob([await readFile(inject('template'))]) });
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await onServer(`create database ${name}`);
  const connection = connectToPostgres(
    new URL(`/${name}`, process.env.TEST_DATABASE_URL).href,
    10,
    log,
  );
  return {
    ...connection,
    async close() {
      await connection.close();
      await onServer(`drop database ${name} with (force)`);
    },
  };
}
