import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { OperatorError } from '../operator-error';
import type { Db, Row } from './database';

export type Installation = Row<'installation'>;

/** Works on a schema of any age, so that the wrong mode is turned away before it migrates anything. */
export async function refuseOtherMode(db: Db, mode: Installation['mode']): Promise<void> {
  const { exists } = await db
    .selectNoFrom(sql<boolean>`to_regclass('installation') is not null`.as('exists'))
    .executeTakeFirstOrThrow();
  const claim = exists && (await db.selectFrom('installation').select('mode').executeTakeFirst());
  if (claim && claim.mode !== mode) {
    throw new OperatorError(
      `This database holds ${claim.mode} data, so ${mode} mode will not open it. Point DATABASE_URL at another.`,
    );
  }
}

/** A database keeps the mode that first opened it, so that play money never meets real money. */
export async function claimInstallation(db: Db, mode: Installation['mode']): Promise<Installation> {
  const localSecret = mode === 'local' ? randomBytes(32).toString('base64url') : null;
  await db
    .insertInto('installation')
    .values({ mode, localSecret })
    .onConflict((row) => row.doNothing())
    .execute();
  await refuseOtherMode(db, mode);
  return db.selectFrom('installation').selectAll().executeTakeFirstOrThrow();
}
