#!/usr/bin/env node
import { existsSync } from 'node:fs';

const PARENT_CHECK_MS = 100;

/**
 * npm and npx run us under a shell, which dies of a SIGTERM without passing it on.
 * Losing that parent is therefore the request to stop.
 * @returns {void}
 */
function stopWithParent() {
  const parent = process.ppid;
  const watch = setInterval(() => {
    if (process.ppid !== parent) process.kill(process.pid, 'SIGTERM');
  }, PARENT_CHECK_MS).unref();

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      // A second signal would cut a graceful shutdown short.
      clearInterval(watch);
      if (process.listenerCount(signal) === 0) process.kill(process.pid, signal);
    });
  }
}

const cli = new URL('../dist/server/cli.js', import.meta.url);
if (!existsSync(cli)) {
  console.error('Seedha is not built yet. Run `npm run build` first.');
  process.exit(1);
}

if (process.env.npm_lifecycle_event) stopWithParent();
await import(cli.href);
