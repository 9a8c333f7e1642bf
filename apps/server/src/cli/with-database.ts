import type { Connection } from '../platform/database/database';
import { connect, createLog } from '../platform/open-platform';
import { readSettings } from '../platform/settings';

export async function withDatabase(task: (connection: Connection) => Promise<void>): Promise<void> {
  const settings = readSettings(process.env);
  const connection = await connect(settings, createLog(settings));
  try {
    await task(connection);
  } finally {
    await connection.close();
  }
}
