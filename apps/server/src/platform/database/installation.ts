import { randomBytes } from 'node:crypto';
import { OperatorError } from '../operator-error';
import type { Db, Row } from './database';

export type Installation = Row<'installation'>;

/** A database keeps the mode that first opened it, so that play money never meets real money. */
export async function claimInstallation(db: Db, mode: Installation['mode']): Promise<Installation> {
  const localSecret = mode === 'local' ? randomBytes(32).toString('base64url') : null;
  await db
    .insertInto('installation')
    .values({ mode, localSecret })
    .onConflict((row) => row.doNothing())
    .execute();
  const installation = await db.selectFrom('installation').selectAll().executeTakeFirstOrThrow();
  if (installation.mode !== mode) {
    throw new OperatorError(
      `This database holds ${installation.mode} data, so ${mode} mode will not open it. Point DATABASE_URL at another.`,
    );
  }
  return installation;
}
