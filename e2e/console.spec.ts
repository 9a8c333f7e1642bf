import type { Page } from '@playwright/test';
import sharp from 'sharp';
import type { BrandPerson } from '../apps/server/src/sample/actors';
import { expectAccessible } from './support/accessibility';
import { test as alone } from './support/own-server';
import { dataOf, expect, laptop, phone, readCode, test as shared, upload } from './support/test';

const GSTIN = '27AAPFU0939F1ZV';

/** Each test leaves the queue empty for the next. */
const test = alone.extend({
  actors: async ({ actors }, use) => {
    await use(actors);
    const { api } = await actors.admin();
    const left = await dataOf(
      api.GET('/admin/brand-submissions', { params: { query: { limit: 100 } } }),
    );
    for (const { brandId } of left.items) await actors.review(brandId);
  },
});

test.describe.configure({ mode: 'default' });

const rows = (page: Page) => page.getByRole('main').getByRole('listitem');
const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const paramsOf = ({ brandId }: BrandPerson) => ({ path: { brandId } });
const profileOf = (brand: BrandPerson) =>
  dataOf(brand.api.GET('/brands/{brandId}', { params: paramsOf(brand) }));

async function edit(brand: BrandPerson, change = {}) {
  const { name, website, category, billing, gstin, logoId } = await profileOf(brand);
  const body = { name, website, category, billing, gstin, logoId, ...change };
  await brand.api.PUT('/brands/{brandId}', { params: paramsOf(brand), body });
}

async function approve(page: Page) {
  await page.getByRole('article').getByRole('button', { name: 'Approve' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Approve' }).click();
}

shared(
  'The sample admin signs in with the code shown, and stays in until signing out',
  async ({ newPage }) => {
    const page = await newPage(laptop);
    await page.goto('/admin');
    await button(page, 'Use the sample admin').click();
    await page.getByLabel('6-digit code').fill(await page.getByText(/^\d{6}$/).innerText());
    await expectAccessible(page);
    await button(page, 'Sign in').click();
    await expect(page.getByRole('heading', { name: 'Home', exact: true })).toBeVisible();

    await page.reload();
    await button(page, 'Sign out').click();
    await expect(page.getByLabel('Mobile number')).toBeVisible();
    await page.reload();
    await expect(page.getByLabel('Mobile number')).toBeVisible();
  },
);

test('A bad number, a wrong code and someone who is no admin are each told why', async ({
  page,
  actors,
}) => {
  const user = await actors.user('brand');
  await page.goto('/admin');
  await page.getByLabel('Mobile number').fill('12345');
  await button(page, 'Get a code').click();
  await expect(page.getByText('Enter a 10-digit Indian mobile number.')).toBeVisible();
  await expect(button(page, 'Use the sample admin')).toBeHidden();

  await page.getByLabel('Mobile number').fill(user.phone);
  await button(page, 'Get a code').click();
  await expect(page.getByLabel('6-digit code')).toBeVisible();
  const code = await readCode(user.origin, user.phone);
  await page.getByLabel('6-digit code').fill(code === '000000' ? '111111' : '000000');
  await button(page, 'Sign in').click();
  await expect(page.getByText('That code is wrong. Tries left: 4.')).toBeVisible();

  await page.getByLabel('6-digit code').fill(code);
  await button(page, 'Sign in').click();
  await expect(page.getByText('This number is not an admin’s.')).toBeVisible();
});

test('Approving a brand opens the next, until the queue is empty', async ({
  actors,
  openConsole,
}) => {
  const first = await actors.brand({ review: 'pending', name: 'Kesar Kitchen', gstin: GSTIN });
  await actors.brand({ review: 'pending', name: 'चाय चौपाल' });
  const page = await openConsole({ section: 'brands' });

  const detail = page.getByRole('article', { name: 'Kesar Kitchen' });
  await expect(detail).toContainText(GSTIN);
  await expect(detail).toContainText('Masala Mill Foods LLP');
  await expect(detail.getByRole('link')).toHaveAttribute('href', 'https://masalamill.example/');
  await expectAccessible(page);

  await approve(page);
  await expect(page.getByRole('article', { name: 'चाय चौपाल' })).toBeVisible();
  expect((await profileOf(first)).reviewStatus).toBe('approved');
  await approve(page);
  await expect(page.getByText('No brands are waiting')).toBeVisible();
});

test('Rejecting takes a reason, which the brand and the next reviewer see', async ({
  actors,
  openConsole,
}) => {
  const reason = 'The website does not open.';
  const brand = await actors.brand({ review: 'pending' });
  const page = await openConsole({ section: 'brands' });
  const dialog = page.getByRole('dialog');

  await button(page, 'Reject').click();
  await dialog.getByRole('button', { name: 'Reject' }).click();
  await expect(dialog.getByText('Fill this in.')).toBeVisible();
  await dialog.getByLabel('Reason').fill(reason);
  await dialog.getByRole('button', { name: 'Reject' }).click();
  await expect(page.getByText('No brands are waiting')).toBeVisible();
  expect((await profileOf(brand)).review).toMatchObject({
    status: 'rejected',
    rejectReason: reason,
  });

  await edit(brand, { website: 'masalamill-foods.example' });
  await button(page, 'Check again').click();
  await expect(rows(page)).toContainText('Resubmitted');
  await expect(page.getByRole('note')).toContainText(reason);
});

test('A change shows only what differs from the approved values', async ({
  actors,
  openConsole,
}) => {
  const brand = await actors.brand({ name: 'Masala Mill', gstin: GSTIN });
  const picture = sharp({ create: { width: 256, height: 256, channels: 3, background: 'teal' } });
  const logo = await upload(brand, 'logo', await picture.png().toBuffer());
  await edit(brand, { name: 'Masala Works', logoId: logo.id });
  const page = await openConsole({ section: 'brands' });

  const changes = page.getByRole('region', { name: 'What changed' });
  await expect(changes.getByRole('group')).toHaveText([
    /^Name.*Approved.*Masala Mill.*Submitted.*Masala Works$/,
    /^Logo.*Approved.*Not given.*Submitted$/,
  ]);
  await expect(changes.getByRole('img')).not.toHaveJSProperty('naturalWidth', 0);

  await approve(page);
  await expect(page.getByText('Approved Masala Works')).toBeVisible();
  expect(await profileOf(brand)).toMatchObject({ name: 'Masala Works', logoId: logo.id });
});

test('A brand that a colleague has just rejected is not approved', async ({
  actors,
  openConsole,
}) => {
  const brand = await actors.brand({ review: 'pending' });
  const page = await openConsole({ section: 'brands' });
  await expect(rows(page)).toHaveCount(1);

  await actors.review(brand.brandId, 'The logo belongs to another company.');
  await approve(page);
  await expect(page.getByText('Someone else decided this')).toBeVisible();
  await expect(rows(page)).toHaveCount(0);
  expect((await profileOf(brand)).reviewStatus).toBe('rejected');
});

test('A long queue comes in pages, oldest first', async ({ actors, openConsole }) => {
  const names = Array.from({ length: 22 }, (_, index) => `Brand ${index + 101}`);
  for (const name of names) await actors.brand({ review: 'pending', name });
  const page = await openConsole({ section: 'brands' });

  await expect(page.getByText('20+ waiting')).toBeVisible();
  await button(page, 'Show more').click();
  await expect(rows(page)).toContainText(names);
  await expect(button(page, 'Show more')).toBeHidden();
});

test('A failed load or decision says so and can be retried', async ({
  actors,
  openConsole,
  browserErrors,
}) => {
  browserErrors.allow(/net::ERR_(FAILED|INTERNET_DISCONNECTED)/);
  await actors.brand({ review: 'pending' });
  const page = await openConsole({ section: 'brands' });
  const dialog = page.getByRole('dialog');

  await page.route('**/brand-submissions*', (route) => route.abort());
  await page.reload();
  await expect(page.getByText('This did not load')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Retry').click();

  await button(page, 'Reject').click();
  await dialog.getByLabel('Reason').fill('Add a logo.');
  await page.context().setOffline(true);
  await dialog.getByRole('button', { name: 'Reject' }).click();
  await expect(dialog.getByRole('alert')).toContainText('Couldn’t reach the server');
  await expect(dialog.getByLabel('Reason')).toHaveValue('Add a logo.');
  await page.context().setOffline(false);
  await dialog.getByRole('button', { name: 'Reject' }).click();
  await expect(page.getByText('Rejected Masala Mill')).toBeVisible();
});

test('An ended session leads back to sign-in and decides nothing', async ({
  actors,
  openConsole,
}) => {
  const brand = await actors.brand({ review: 'pending' });
  const page = await openConsole({ section: 'brands' });
  await expect(rows(page)).toHaveCount(1);

  await page.context().clearCookies();
  await approve(page);
  await expect(page.getByLabel('Mobile number')).toBeVisible();
  expect((await profileOf(brand)).reviewStatus).toBe('pending');
});

test('On a phone, in Hindi and in the dark, list and detail take turns', async ({
  actors,
  openConsole,
}) => {
  await actors.brand({ review: 'pending', gstin: GSTIN });
  const page = await openConsole({ ...phone, section: 'brands', colorScheme: 'dark' });

  await button(page, 'हिन्दी').click();
  await rows(page).getByRole('link').click();
  await expect(page.getByRole('article')).toContainText('महाराष्ट्र');
  await expect(button(page, 'मंज़ूर करें')).toBeInViewport();
  await expect(rows(page)).toHaveCount(0);
  await expectAccessible(page);

  await page.goBack();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'ब्रांड' })).toBeVisible();
  await expect(rows(page)).toHaveCount(1);
});
