import { join } from 'node:path';
import { build } from 'vite';
import { repoRoot } from '../bootstrap/run.js';
import { outputFolder } from './output-folder';
import { precompress } from './precompress';

// Vite would follow an inherited NODE_ENV and ship React's development build.
process.env.NODE_ENV = 'production';

const folder = outputFolder();
await build({ root: join(repoRoot, 'apps/admin'), build: { outDir: folder, emptyOutDir: true } });
await precompress(folder);
