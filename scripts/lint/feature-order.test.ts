import { Linter } from 'eslint';
import tseslint from 'typescript-eslint';
import { expect, test } from 'vitest';
import { featureOrder } from './feature-order.js';

function faults(file: string, code: string) {
  const config = {
    files: ['**/*.ts'],
    languageOptions: { parser: tseslint.parser },
    plugins: { seedha: { rules: { order: featureOrder(['identity', 'deals', 'billing']) } } },
    rules: { 'seedha/order': 'error' },
  };
  return new Linter().verify(code, config, `apps/server/src/${file}`).map((fault) => fault.message);
}

test.each([
  ['features/deals/a.ts', "import { a } from '../identity'"],
  ['features/deals/drafts/a.ts', "import { a } from '../../identity/index.js'"],
  ['features/deals/drafts/a.ts', "import { a } from '../deal.service'"],
  ['features/deals/a.ts', "import { a } from '../../platform/db/billing'"],
  ['cli/main.ts', "import { a } from '../features/billing'"],
])('%s may %s', (file, code) => {
  expect(faults(file, code)).toEqual([]);
});

test.each([
  ['features/deals/a.ts', "import { a } from '../billing'", 'later feature'],
  ['features/deals/a.ts', "export * from '../billing'", 'later feature'],
  ['features/deals/a.ts', "await import('../billing')", 'later feature'],
  ['features/deals/a.ts', "type A = import('../billing').A", 'later feature'],
  ['features/deals/a.ts', "import type { A } from '../identity/user'", 'index.ts'],
  ['features/deals/a.ts', "export { a } from '../identity/codes/index'", 'index.ts'],
  ['features/games/a.ts', "import { a } from '../identity'", 'its place'],
  ['platform/db/a.ts', "import { a } from '../../features/identity'", 'platform'],
])('%s may not %s', (file, code, reason) => {
  expect(faults(file, code)).toEqual([expect.stringContaining(reason)]);
});
