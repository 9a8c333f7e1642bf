import type { Announce } from '../local/messages';
import type { Db, Row } from '../platform';
import { runScript } from '../platform/database/migrate';
import type { Platform } from '../platform/platform.module';
import { loadSampleData } from './load';

async function setState(db: Db, sampleState: Row<'installation'>['sampleState']): Promise<void> {
  await db.updateTable('installation').set({ sampleState }).execute();
}

/** Nobody could reach the server while it loaded, so whatever is there is half of the sample and nothing else. */
async function discardUnfinishedLoad(db: Db): Promise<void> {
  await runScript(
    db,
    `
    alter table ledger disable trigger append_only;
    truncate users, instagram_first_holders, invoice_counters, rate_limits, codes cascade;
    alter table ledger enable trigger append_only;
    if to_regclass('pgboss.job') is not null then delete from pgboss.job; end if;`,
  );
}

/** A new database gets the sample data or goes without, once and for all. */
export async function settleSampleData(
  platform: Platform,
  { wanted, announce }: { wanted: boolean; announce: Announce },
): Promise<void> {
  const { db } = platform.connection;
  const { sampleState } = await db
    .selectFrom('installation')
    .select('sampleState')
    .executeTakeFirstOrThrow();
  if (sampleState === 'loaded' || sampleState === 'declined') return;
  if (sampleState === 'loading') await discardUnfinishedLoad(db);
  if (!wanted) return setState(db, 'declined');

  announce('Making up a sample marketplace…');
  await setState(db, 'loading');
  await loadSampleData(platform);
  await setState(db, 'loaded');
}
