import { join } from 'node:path';
import type { BuildOptions } from 'rolldown';
import manifest from '../../package.json' with { type: 'json' };
import { repoRoot } from '../bootstrap/run.js';

const runtimePackages = Object.keys(manifest.dependencies);

/** Our packages are inlined, since a consumer installs only the root's dependencies. */
export function serverBundle(folder: string): BuildOptions {
  return {
    cwd: repoRoot,
    input: {
      cli: 'apps/server/src/cli/main.ts',
      'workbook-reader': 'apps/server/src/platform/tables/workbook-reader.js',
    },
    platform: 'node',
    tsconfig: join(repoRoot, 'apps/server/tsconfig.json'),
    transform: { target: 'node20' },
    external: (id) => runtimePackages.some((name) => id === name || id.startsWith(`${name}/`)),
    onLog(level, log, handle): void {
      // rolldown would leave the import in place, to fail only once installed.
      handle(log.code === 'UNRESOLVED_IMPORT' ? 'error' : level, log);
    },
    output: { dir: folder, format: 'esm', keepNames: true },
  };
}
