import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import pg from 'pg';
import { run } from '../bootstrap/run.js';
import { freePort, LOOPBACK } from './free-port';
import { findProgram } from './programs';
import { startService } from './service';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

export interface Postgres {
  /** Connects as the superuser, so callers may create databases. */
  url: string;
  /** Stops the server and deletes its data. */
  stop(): Promise<void>;
}

/** Debian keeps the server's programs off PATH, in a folder for each version. */
function findPrograms(): string {
  const debian = (existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [])
    .sort((a, b) => Number(b) - Number(a))
    .map((version) => join(DEBIAN_VERSIONS, version, 'bin'));
  const initdb = findProgram(['initdb'], debian);
  if (!initdb) throw new Error('Postgres was not found. Install it and put initdb on PATH.');
  return dirname(initdb);
}

/** Postgres refuses to run as root. */
function unprivilegedAccount(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string): number =>
    Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

async function connectOnce(url: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  await client.end();
}

/** Starts a throwaway Postgres on loopback. `tuning` holds postgresql.conf settings. */
export async function startPostgres(
  tuning: Record<string, string | number> = {},
): Promise<Postgres> {
  const programs = findPrograms();
  const account = unprivilegedAccount();
  const folder = await mkdtemp(join(tmpdir(), 'seedha-postgres-'));
  const removeFolder = (): Promise<void> => rm(folder, { recursive: true, force: true });

  try {
    if (account) await chown(folder, account.uid, account.gid);
    const options = { cwd: folder, ...account };
    const password = randomUUID();
    await writeFile(join(folder, 'password'), password);
    await run(
      join(programs, 'initdb'),
      [
        ...['--pgdata=data', '--encoding=UTF8', '--no-locale', '--no-sync'],
        ...['--username=postgres', '--pwfile=password', '--auth=scram-sha-256'],
      ],
      options,
    );

    const port = await freePort();
    const url = `postgres://postgres:${password}@${LOOPBACK}:${port}/postgres`;
    const settings = { ...tuning, port, listen_addresses: LOOPBACK, unix_socket_directories: '' };
    const flags = Object.entries(settings).map(([name, value]) => `--${name}=${value}`);
    const server = await startService(join(programs, 'postgres'), ['-D', 'data', ...flags], {
      ...options,
      probe: () => connectOnce(url),
      // SIGTERM would wait for every client to leave.
      stopSignal: 'SIGINT',
    });
    return { url, stop: () => server.stop().then(removeFolder) };
  } catch (error) {
    await removeFolder();
    throw error;
  }
}
