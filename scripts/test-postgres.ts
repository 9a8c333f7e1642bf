// Runs the server's tests, races included, on a real Postgres. Arguments go to Vitest.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { repoRoot } from './bootstrap/run.js';
import { startPostgres } from './support/postgres';

/** The data is thrown away, and every test file opens pools of its own. */
const TUNING = { fsync: 'off', full_page_writes: 'off', max_connections: 400 };

async function runTests(url: string): Promise<void> {
  const vitest = spawn(
    process.execPath,
    [
      join(repoRoot, 'node_modules/vitest/vitest.mjs'),
      'run',
      '--maxWorkers=100%',
      ...process.argv.slice(2),
    ],
    {
      cwd: join(repoRoot, 'apps/server'),
      env: { ...process.env, TEST_DATABASE_URL: url },
      stdio: 'inherit',
    },
  );
  // Outlive the signal, so that the database is still cleaned up.
  for (const signal of ['SIGINT', 'SIGTERM'] as const)
    process.on(signal, () => vitest.kill(signal));
  await once(vitest, 'close');
  process.exitCode = vitest.exitCode ?? 1;
}

if (process.env.TEST_DATABASE_URL) {
  await runTests(process.env.TEST_DATABASE_URL);
} else {
  const postgres = await startPostgres(TUNING);
  await runTests(postgres.url).finally(() => postgres.stop());
}
