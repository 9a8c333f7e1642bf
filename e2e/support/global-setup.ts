import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { repoRoot } from '../../scripts/bootstrap/run.js';
import { type Product, startProduct } from '../../scripts/support/product';
import { shareAdminSession } from './actors';

async function stopKeepingLog(product: Product): Promise<void> {
  await product.stop();
  const results = join(repoRoot, 'test-results');
  await mkdir(results, { recursive: true });
  await writeFile(join(results, 'server.log'), product.output());
}

/** Starts the product for the run, unless E2E_URL names a `seedha local` that is already up. */
export default async function globalSetup(): Promise<(() => Promise<void>) | undefined> {
  if (process.env.E2E_URL) {
    await shareAdminSession(process.env.E2E_URL);
    return undefined;
  }

  const product = await startProduct();
  // Workers load the config afresh, and read the address from here.
  process.env.E2E_URL = product.url;
  await shareAdminSession(product.url).catch(async (error: unknown) => {
    await stopKeepingLog(product);
    throw error;
  });
  return () => stopKeepingLog(product);
}
