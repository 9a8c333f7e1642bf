// Installs and builds whatever is out of date. It runs before any install, hence plain JavaScript.
// Usage: node scripts/ensure.js [--install-only] [server] [web] [admin]
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { ensureInstalled } from './bootstrap/install.js';
import { repoRoot } from './bootstrap/run.js';
import { ensureBuilt, targets } from './bootstrap/targets.js';

/**
 * npm runs `prepare` to pack us, to install us from git, and after every install in the checkout.
 * Only the last has no use for a build.
 * @returns {boolean}
 */
function isInstallInCheckout() {
  const { npm_lifecycle_event: event, npm_command: command = '' } = process.env;
  const project = process.env.npm_config_local_prefix ?? '';
  return (
    event === 'prepare' &&
    !['pack', 'publish'].includes(command) &&
    resolve(project) === resolve(repoRoot)
  );
}

/**
 * @param {unknown} error
 * @returns {void}
 */
function report(error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}

/** @returns {Promise<void>} */
async function main() {
  const { values, positionals } = parseArgs({
    options: { 'install-only': { type: 'boolean' } },
    allowPositionals: true,
  });
  await ensureInstalled();
  if (values['install-only']) return;
  const names = positionals.length > 0 ? positionals : Object.keys(targets);
  await Promise.all(names.map((name) => ensureBuilt(name).catch(report)));
}

if (!isInstallInCheckout()) await main().catch(report);
