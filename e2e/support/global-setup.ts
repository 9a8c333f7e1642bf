import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { repoRoot } from '../../scripts/bootstrap/run.js';
import { startProduct } from '../../scripts/support/product';

/** Starts the product for the run, unless E2E_URL names a `seedha local` that is already up. */
export default async function globalSetup(): Promise<(() => Promise<void>) | undefined> {
  if (process.env.E2E_URL) return undefined;

  const product = await startProduct();
  // Workers load the config afresh, and read the address from here.
  process.env.E2E_URL = product.url;

  return async () => {
    await product.stop();
    const results = join(repoRoot, 'test-results');
    await mkdir(results, { recursive: true });
    await writeFile(join(results, 'server.log'), product.output());
  };
}
