import { appPaths } from '@seedha/api';
import { expect, laptop, test } from './support/test';

test('Two people are signed in at once, each in a browser of their own', async ({
  actors,
  openAs,
}) => {
  const creator = await openAs(await actors.creator({ name: 'Tara Nair' }), appPaths.profile);
  const brand = await openAs(await actors.brand({ name: 'Neem Lane' }), appPaths.profile, laptop);

  await expect(creator.getByText('Tara Nair').first()).toBeVisible();
  await expect(brand.getByText('Neem Lane').first()).toBeVisible();
});

test('Console errors and uncaught exceptions are collected', async ({ page, browserErrors }) => {
  await page.setContent('<script>console.error("logged"); throw new Error("thrown")</script>');

  await expect
    .poll(() => browserErrors.unexpected())
    .toEqual([expect.stringContaining('logged'), expect.stringContaining('thrown')]);
  browserErrors.allow(/logged|thrown/);
});
