import { randomUUID } from 'node:crypto';
import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { API_PREFIX, appPaths } from '@seedha/api';
import { preview } from 'vite';
import { repoRoot } from '../scripts/bootstrap/run.js';
import { writeServiceWorker } from '../scripts/build/service-worker';
import { freePort, LOOPBACK } from '../scripts/support/free-port';
import { expectAccessible } from './support/accessibility';
import { installed, NO_NETWORK, untilInstalled } from './support/offline';
import { userState } from './support/signed-in';
import { expect, randomPhone, readCode, test } from './support/test';

const button = (scope, name: string) => scope.getByRole('button', { name, exact: true });
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const heading = (page: Page, name: string) => page.getByRole('heading', { name });
const banner = (page: Page) => page.getByRole('status').filter({ hasText: 'You are offline' });
const unique = (title: string) => `${title} ${randomUUID().slice(0, 8)}`;

async function askForCode(page: Page, phone: string) {
  await field(page, 'Mobile number').fill(phone);
  await button(page, 'Get code').click();
  await expect(field(page, '6-digit code')).toBeVisible();
}

async function enterCode(page: Page, phone: string) {
  const { origin } = new URL(page.url());
  await field(page, '6-digit code').fill(await readCode(origin, phone));
}

/** Everything that the site has left in this tab and this browser. */
const storageOf = (page: Page) =>
  page.evaluate(async () => {
    const opened = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(opened.map((cache) => cache.keys()));
    const files = requests.flat().map(({ url }) => new URL(url).pathname);
    return { text: JSON.stringify([{ ...localStorage }, { ...sessionStorage }]), files };
  });

test.beforeEach(({ browserErrors }) => browserErrors.allow(NO_NETWORK));

test('Check 12: offline, the feed opens from cache with a banner and Apply is disabled', async ({
  actors,
  openAs,
}) => {
  const title = unique('Tiffin ideas');
  await actors.campaign(await actors.brand(), { title, category: 'parenting' });
  const page = await openAs(
    await actors.creator(),
    `${appPaths.feed}?category=parenting`,
    installed,
  );
  const apply = button(page.getByRole('group', { name: title }), 'Apply');
  await apply.click();
  await field(page, 'Note to the brand').fill('I pack two a day');
  await untilInstalled(page);

  await page.context().setOffline(true);
  await expect(button(page, 'Send application')).toBeDisabled();
  await page.reload();
  await expect(banner(page)).toBeVisible();
  await expect(apply).toBeDisabled();
  await expect(page.getByRole('group', { name: title })).toContainText('Go online to do this');
  await expectAccessible(page);

  await page.context().setOffline(false);
  await expect(banner(page)).toBeHidden({ timeout: 45_000 });
  await apply.click();
  await expect(field(page, 'Note to the brand')).toHaveValue('I pack two a day');
});

test('Home and a deal open offline in a new page, and a screen never seen says so', async ({
  actors,
  openAs,
}) => {
  const title = unique('Festive thali');
  const deal = await actors.deal('approved', { campaign: { title } });
  const first = await openAs(deal.brand, appPaths.home, installed);
  await first.getByRole('link', { name: title }).first().waitFor();
  await first.goto(appPaths.deal(deal.id));
  await expect(button(first, 'Pay ₹11,800')).toBeEnabled();
  await untilInstalled(first);
  const context = first.context();
  await first.close();

  await context.setOffline(true);
  const page = await context.newPage();
  await page.goto('/');
  await expect(banner(page)).toBeVisible();
  await expect(page.getByRole('link', { name: title }).first()).toBeVisible();
  await page.goto(appPaths.deal(deal.id));
  await expect(button(page, 'Pay ₹11,800')).toBeDisabled();
  await expect(page.getByText('Go online to do this').first()).toBeVisible();

  await page.goto(appPaths.brandDeals);
  await expect(heading(page, 'Not saved on this device')).toBeVisible();
  await context.setOffline(false);
  await expect(heading(page, 'Not saved on this device')).toBeHidden({ timeout: 45_000 });
});

test('a repeat visit draws before the server answers, and a lost server is found again', async ({
  actors,
  openAs,
  browserErrors,
}) => {
  browserErrors.allow(/ERR_CONNECTION_REFUSED/);
  const title = unique('Pickle week');
  const deal = await actors.deal('submitted', { campaign: { title } });
  const page = await openAs(deal.creator, appPaths.deal(deal.id));
  await expect(heading(page, title)).toBeVisible();

  let lose;
  const lost = new Promise((resolve) => (lose = resolve));
  await page.route(/\/(api\/|healthz)/, async (route) => {
    await lost;
    await route.abort('connectionrefused');
  });
  await page.reload();
  await expect(heading(page, title)).toBeVisible();
  lose();
  await expect(banner(page)).toBeVisible();

  await deal.brand.api.POST('/deals/{dealId}/request-changes', {
    params: { path: { dealId: deal.id } },
    body: { version: 1, comment: 'Show the jar sooner.' },
  });
  await page.unrouteAll({ behavior: 'wait' });
  await expect(banner(page)).toBeHidden({ timeout: 45_000 });
  await expect(page.getByText('Show the jar sooner.').first()).toBeVisible();
});

test('a link stays in the address bar while a first visit waits for the server', async ({
  actors,
  newPage,
  browserErrors,
}) => {
  browserErrors.allow(/ERR_CONNECTION_REFUSED/);
  const page = await newPage({ storageState: userState(await actors.creator()) });
  await page.route(`**${API_PREFIX}/me`, (route) => route.abort('connectionrefused'));
  await page.goto(appPaths.work);
  await expect(button(page, 'Retry')).toBeVisible();

  await page.unrouteAll();
  await page.reload();
  await expect(heading(page, 'My work')).toBeVisible();
});

test('after an offline sign-out, no tab and no next account sees anything of the last', async ({
  actors,
  openAs,
}) => {
  const title = unique('Secret launch');
  const { id, brand, creator, campaignId } = await actors.deal('in_progress', {
    campaign: { title },
  });
  // Closed, the campaign is in nobody else's feed.
  await brand.api.POST('/campaigns/{campaignId}/close', { params: { path: { campaignId } } });
  const next = await actors.creator({ name: 'Meera Nair' });
  const other = await openAs(creator, appPaths.deal(id), installed);
  await expect(heading(other, title)).toBeVisible();
  await other.goto('/profile/edit');
  await field(other, 'Your name').fill('Half-typed name');
  await untilInstalled(other);
  const context = other.context();
  const page = await context.newPage();
  await page.goto(appPaths.profile);
  await button(page, 'Sign out').click();
  expect((await storageOf(page)).text).toContain(title);
  expect((await storageOf(other)).text).toContain('Half-typed name');

  await context.setOffline(true);
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(page).toHaveURL(appPaths.welcome);
  await expect(other).toHaveURL(appPaths.welcome);
  await page.goto(appPaths.home);
  await expect(field(page, 'Mobile number')).toBeVisible();

  // The server is told as soon as it can be.
  await context.setOffline(false);
  await expect.poll(() => context.cookies(), { timeout: 45_000 }).toEqual([]);
  await expect(creator.api.GET('/me')).rejects.toThrow('not_signed_in');
  expect((await storageOf(other)).text).not.toContain('Half-typed name');
  await other.close();

  await askForCode(page, next.phone);
  await enterCode(page, next.phone);
  await expect(heading(page, 'Meera')).toBeVisible();
  const { text, files } = await storageOf(page);
  for (const trace of [creator.id, creator.phone, id, title]) expect(text).not.toContain(trace);
  expect(files.filter((path) => /^\/(api|files|local|admin)/.test(path))).toEqual([]);
  await context.setOffline(true);
  await page.goto(appPaths.deal(id));
  await expect(heading(page, 'Not saved on this device')).toBeVisible();
});

test('a new release is offered to an open page, and updating keeps what was typed', async ({
  actors,
  openAs,
  baseURL,
}, testInfo) => {
  // A copy of the web build stands in front of the shared server, so that it can be replaced.
  const outDir = testInfo.outputPath('web');
  await cp(join(repoRoot, 'dist/web'), outDir, { recursive: true });
  const port = await freePort();
  const site = await preview({
    configFile: false,
    logLevel: 'silent',
    build: { outDir },
    preview: {
      host: LOOPBACK,
      port,
      proxy: {
        '^/(api|files|healthz)': { target: baseURL, ws: true, headers: { origin: baseURL } },
      },
    },
  });
  try {
    const address = `http://${LOOPBACK}:${port}/profile/edit`;
    const page = await openAs(await actors.creator(), address, installed);
    await field(page, 'Your name').fill('Asha from Pune');
    await untilInstalled(page);
    await expect(button(page, 'Update')).toBeHidden();

    const index = join(outDir, 'index.html');
    await writeFile(index, (await readFile(index, 'utf8')).replace('<body>', '<body id="next">'));
    await writeServiceWorker(outDir);
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(page.getByText('A new version is ready')).toBeVisible({ timeout: 45_000 });
    await expect(page.locator('body#next')).toHaveCount(0);
    await expectAccessible(page);

    await button(page, 'Update').click();
    await expect(page.locator('body#next')).toHaveCount(1);
    await expect(field(page, 'Your name')).toHaveValue('Asha from Pune');
    await expect(button(page, 'Update')).toBeHidden();
    await page.close();
  } finally {
    await site.close();
  }
});

test('the app is installable, and its service worker leaves the server’s addresses alone', async ({
  playwright,
  launchOptions,
  baseURL,
}, testInfo) => {
  // Chromium installs nothing from a private window, which is what the other tests get.
  const profile = testInfo.outputPath('profile');
  const options = { ...launchOptions, ...installed, baseURL };
  const context = await playwright.chromium.launchPersistentContext(profile, options);
  try {
    const page = await context.newPage();
    await page.goto(appPaths.welcome);
    await untilInstalled(page);
    const devtools = await context.newCDPSession(page);
    const { errors, data } = await devtools.send('Page.getAppManifest');
    expect(errors).toEqual([]);
    expect(JSON.parse(data)).toMatchObject({ name: 'Seedha', display: 'standalone' });
    expect(await devtools.send('Page.getInstallabilityErrors')).toEqual({
      installabilityErrors: [],
    });

    const isFromWorker = async (path: string) => (await page.goto(path)).fromServiceWorker();
    expect(await isFromWorker(`${appPaths.feed}?q=1.5`)).toBe(true);
    const servers = [`${API_PREFIX}/config`, '/admin', '/local/codes/1', `/files/${randomUUID()}`];
    for (const path of servers) expect(await isFromWorker(path), path).toBe(false);
  } finally {
    await context.close();
  }
});

test('a new creator’s link survives a reload of the code screen, setup and Instagram', async ({
  actors,
  page,
}) => {
  const title = unique('Street food');
  const campaignId = await actors.campaign(await actors.brand(), { title });
  const phone = randomPhone();
  await page.goto(appPaths.campaign(campaignId));
  await askForCode(page, phone);
  await page.reload();
  await enterCode(page, phone);

  await page.getByRole('radio', { name: /^Creator/ }).click();
  await page.getByRole('checkbox', { name: 'I agree to this use of my details' }).click();
  await page.getByRole('checkbox', { name: 'I am 18 or older' }).click();
  await button(page, 'Continue').click();
  await field(page, 'Your name').fill('Asha Rao');
  await field(page, 'City').fill('Pune');
  await page.getByRole('checkbox', { name: 'Food' }).click();
  await button(page, 'Continue').click();
  await button(page, 'Connect Instagram').click();
  await page.getByLabel('Username').fill(`asha_${phone.slice(3)}`);
  await page.getByLabel('Followers').fill('48210');
  await page.getByRole('button', { name: /^Log in/ }).click();
  await expect(heading(page, 'You’re verified')).toBeVisible();
  await button(page, 'Continue').click();
  await expect(heading(page, title)).toBeVisible();
});
