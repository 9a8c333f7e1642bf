import type { SpawnOptions } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { repoRoot } from '../bootstrap/run.js';

const appFolder = join(repoRoot, 'apps/mobile');

export const expoCli = createRequire(join(appFolder, 'package.json')).resolve('expo/bin/cli');

/** Builds need no Expo account or network. */
export const expoOptions = {
  cwd: appFolder,
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
} satisfies SpawnOptions;
