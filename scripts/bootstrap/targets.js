import { existsSync, mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fingerprint } from './fingerprint.js';
import { repoRoot, run, step } from './run.js';

const SHARED_INPUTS = ['package-lock.json', 'tsconfig.base.json', 'packages', 'scripts/build'];

/**
 * Target NAME is made by scripts/build/NAME.ts and lands in dist/NAME.
 * `inlined` matches the environment variables that end up inside it.
 * @type {Record<string, { source: string, inlined?: RegExp }>}
 */
export const targets = {
  server: { source: 'apps/server' },
  web: { source: 'apps/mobile', inlined: /^EXPO_PUBLIC_/ },
  admin: { source: 'apps/admin', inlined: /^VITE_/ },
};

/**
 * @param {string} name
 * @returns {Promise<void>}
 */
export async function ensureBuilt(name) {
  const target = targets[name];
  if (!target)
    throw new Error(`No target "${name}". Choose from: ${Object.keys(targets).join(', ')}.`);

  const output = join(repoRoot, 'dist', name);
  const stamp = `${output}.hash`;
  const settings = Object.entries(process.env).filter(([key]) => target.inlined?.test(key));
  const hash = fingerprint(repoRoot, [target.source, ...SHARED_INPUTS], settings.sort());
  if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === hash) return;

  await step(`Building ${name}`, async () => {
    // Built aside, so that a failed build leaves the last good one in place.
    const staging = `${output}.next`;
    rmSync(staging, { recursive: true, force: true });
    mkdirSync(staging, { recursive: true });
    await run(process.execPath, ['--import=tsx', `scripts/build/${name}.ts`, staging]);
    rmSync(output, { recursive: true, force: true });
    renameSync(staging, output);
    writeFileSync(stamp, hash);
  });
}
