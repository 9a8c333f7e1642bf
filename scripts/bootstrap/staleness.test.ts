import { mkdirSync, mkdtempSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { beforeEach, describe, expect, test } from 'vitest';
import { fingerprint } from './fingerprint.js';
import { isInstalled } from './install.js';

let root: string;

beforeEach(() => {
  root = mkdtempSync(join(tmpdir(), 'seedha-checkout-'));
  return () => rmSync(root, { recursive: true });
});

function write(file: string, content: unknown) {
  mkdirSync(dirname(join(root, file)), { recursive: true });
  writeFileSync(join(root, file), JSON.stringify(content));
}

describe('an install', () => {
  const zod = { 'node_modules/zod': { version: '4.7.3' } };
  const skipped = {
    'node_modules/fsevents': { version: '2.3.3', optional: true },
    'node_modules/ajv': { version: '8.21.0', extraneous: true },
  };

  test.each([
    ['is adopted when it matches the lock file', zod, true],
    ['is redone when a version differs', { 'node_modules/zod': { version: '4.0.0' } }, false],
    ['is redone when a package is missing', {}, false],
  ])('%s', (_name, packages, expected) => {
    write('package-lock.json', { packages: { '': { version: '0.2.0' }, ...zod, ...skipped } });
    write('node_modules/.package-lock.json', { packages });
    expect(isInstalled(root)).toBe(expected);
  });

  test('is needed on a fresh clone', () => {
    write('package-lock.json', { packages: zod });
    expect(isInstalled(root)).toBe(false);
  });
});

describe('a build', () => {
  test.each([
    ['edited', () => write('app/main.ts', 'two')],
    ['added', () => write('app/src/more.ts', '')],
    ['renamed', () => renameSync(join(root, 'app/main.ts'), join(root, 'app/other.ts'))],
  ])('is redone when a source file is %s', (_name, change) => {
    write('app/main.ts', 'one');
    const before = fingerprint(root, ['app']);
    change();
    expect(fingerprint(root, ['app'])).not.toBe(before);
  });

  test('is kept when only tests, tool state or file dates change', () => {
    write('app/main.ts', 'one');
    const before = fingerprint(root, ['app']);
    for (const file of ['main.ts', 'main.test.ts', '.expo/state', 'node_modules/a.js']) {
      write(`app/${file}`, 'one');
    }
    expect(fingerprint(root, ['app'])).toBe(before);
  });
});
