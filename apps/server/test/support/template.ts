import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startPglite } from '../../src/platform/database/embedded';
import { migrate } from '../../src/platform/database/migrate';

/** Creating an embedded database takes seconds, so it is done once and each test file gets a copy. */
export default async function makeTemplate(project) {
  if (process.env.TEST_DATABASE_URL) return;
  const folder = await mkdtemp(join(tmpdir(), 'seedha-template-'));
  const connection = await startPglite();
  await migrate(connection.db);
  const template = join(folder, 'template.tar');
  await writeFile(
    template,
    Buffer.from(await (await connection.pglite.dumpDataDir('none')).arrayBuffer()),
  );
  await connection.close();
  project.provide('template', template);
  return () => rm(folder, { recursive: true });
}
