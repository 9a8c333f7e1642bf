import { run } from '../bootstrap/run.js';
import { expoCli, expoOptions } from './expo';
import { makeInstallable } from './installable';
import { outputFolder } from './output-folder';
import { precompress } from './precompress';
import { writeServiceWorker } from './service-worker';

const folder = outputFolder();
await run(
  process.execPath,
  [expoCli, 'export', '--platform', 'web', '--output-dir', folder],
  expoOptions,
);
await makeInstallable(folder);
await writeServiceWorker(folder);
await precompress(folder);
