import { pino } from 'pino';
import { Clock } from './clock';
import type { Connection } from './database/database';
import { openEmbedded } from './database/embedded';
import { claimInstallation, refuseOtherMode } from './database/installation';
import { migrate } from './database/migrate';
import { connectToPostgres } from './database/postgres';
import type { Log } from './log';
import type { Platform } from './platform.module';
import { Secrets } from './secrets';
import type { Settings } from './settings';
import { DiskStorage } from './storage/disk-storage';

export function createLog(settings: Settings): Log {
  return pino({ level: settings.LOG_LEVEL });
}

export async function connect(settings: Settings, log: Log): Promise<Connection> {
  return settings.DATABASE_URL
    ? connectToPostgres(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, log)
    : openEmbedded(settings.DATA_DIR);
}

/** Migrates the database and claims it for local mode, which keeps its secret there so that it needs no setup. */
export async function localPlatform(
  settings: Settings,
  connection: Connection,
  log: Log,
): Promise<Platform> {
  await refuseOtherMode(connection.db, 'local');
  await migrate(connection.db);
  const { localSecret } = await claimInstallation(connection.db, 'local');
  if (!localSecret) throw new Error('This local database has lost its secret');
  return {
    settings,
    connection,
    log,
    clock: new Clock(),
    secrets: new Secrets(localSecret),
    storage: new DiskStorage(settings.DATA_DIR),
  };
}
