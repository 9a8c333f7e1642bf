import { run } from '../bootstrap/run.js';
import { expoCli, expoOptions } from './expo';
import { outputFolder } from './output-folder';
import { precompress } from './precompress';

const folder = outputFolder();
await run(
  process.execPath,
  [expoCli, 'export', '--platform', 'web', '--output-dir', folder],
  expoOptions,
);
await precompress(folder);
