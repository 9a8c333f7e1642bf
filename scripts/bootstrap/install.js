import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { repoRoot, run, step } from './run.js';

/** @typedef {{ version?: string, extraneous?: boolean, optional?: boolean }} LockedPackage */
/** @typedef {Record<string, LockedPackage | undefined>} LockedPackages */

/**
 * @param {string} file
 * @returns {LockedPackages}
 */
function readPackages(file) {
  if (!existsSync(file)) return {};
  /** @type {unknown} */
  const lock = JSON.parse(readFileSync(file, 'utf8'));
  return /** @type {{ packages: LockedPackages }} */ (lock).packages;
}

/**
 * Compares the lock file with npm's own record of what it installed, so that any install counts,
 * whoever ran it. Optional packages may be absent: most are binaries for other systems.
 * @param {string} folder
 * @returns {boolean}
 */
export function isInstalled(folder) {
  const locked = readPackages(join(folder, 'package-lock.json'));
  const installed = readPackages(join(folder, 'node_modules', '.package-lock.json'));
  return Object.entries(locked).every(([path, wanted]) => {
    if (!path.includes('node_modules/') || wanted?.extraneous) return true;
    const found = installed[path];
    return found ? found.version === wanted?.version : wanted?.optional === true;
  });
}

/** @returns {Promise<void>} */
export async function ensureInstalled() {
  if (isInstalled(repoRoot)) return;
  // `npm ci` starts from nothing, which takes a minute when a single package has changed.
  const command = existsSync(join(repoRoot, 'node_modules')) ? 'install --no-save' : 'ci';
  // The flags override what an outer npm command or NODE_ENV=production hands down.
  const flags = '--include=dev --ignore-scripts --no-dry-run --no-global --no-audit --no-fund';
  // On Windows npm is a batch file, which only a shell can start.
  await step('Installing packages', () => run(`npm ${command} ${flags}`, [], { shell: true }));
}
