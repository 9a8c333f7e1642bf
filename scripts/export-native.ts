// Bundles the app for Android and iOS, which catches imports that only the web accepts.
import { join } from 'node:path';
import { repoRoot, run } from './bootstrap/run.js';
import { expoCli, expoOptions } from './build/expo';

// Hermes ships no compiler for Linux on Arm.
const hasHermesCompiler = !(process.platform === 'linux' && process.arch.startsWith('arm'));

await run(
  process.execPath,
  [
    expoCli,
    'export',
    ...['--platform', 'android', '--platform', 'ios'],
    ...['--output-dir', join(repoRoot, 'dist/native')],
    ...(hasHermesCompiler ? [] : ['--no-bytecode']),
  ],
  { ...expoOptions, stdio: 'inherit' },
);
