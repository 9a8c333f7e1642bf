import { SAMPLE_ADMIN_PHONE } from '../../apps/server/src/sample/accounts';
import { Actors } from '../../apps/server/src/sample/actors';
import { startProduct } from '../../scripts/support/product';
import { test as shared } from './test';

/** For tests that need whole queues to themselves: a server without sample data. */
export const test = shared.extend<object, { ownActors: Actors }>({
  ownActors: [
    async ({ browserName: _ }, use): Promise<void> => {
      const product = await startProduct({ args: ['--empty'], admins: [SAMPLE_ADMIN_PHONE] });
      await use(new Actors({ origin: product.url }));
      await product.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  baseURL: ({ ownActors }, use): Promise<void> => use(ownActors.site.origin),
  actors: ({ ownActors }, use): Promise<void> => use(ownActors),
});
