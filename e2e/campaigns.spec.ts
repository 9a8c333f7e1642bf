import { randomUUID } from 'node:crypto';
import type { Locator, Page } from '@playwright/test';
import { appPaths } from '@seedha/api';
import { expectAccessible } from './support/accessibility';
import { dataOf, expect, laptop, test } from './support/test';

type Scope = Page | Locator;

const button = (scope: Scope, name: string) => scope.getByRole('button', { name, exact: true });
const field = (scope: Scope, name: string) => scope.getByRole('textbox', { name, exact: true });
const tab = (page: Page, name: string) => page.getByRole('tab', { name });
const group = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
const row = (page: Page, text: string) => page.getByRole('row').filter({ hasText: text });
const dialog = (page: Page) => page.getByRole('dialog');

/** The feed is shared by every test, so each finds its own campaign by a title nobody else has. */
const unique = (title: string) => `${title} ${randomUUID().slice(0, 8)}`;

async function describeWork(page: Page, title: string) {
  await field(page, 'Title').fill(title);
  await page.getByRole('button', { name: 'Category' }).click();
  await dialog(page).getByRole('radio', { name: 'Food' }).click();
  await field(page, 'Brief').fill('Show a weeknight dinner.');
  await field(page, 'Deliverable 1').fill('1 Reel');
}

test('Check 3: a pending brand that taps Publish is blocked with "Under review"', async ({
  actors,
  openAs,
}) => {
  const brand = await actors.brand({ review: 'pending' });
  const page = await openAs(brand, appPaths.brandCampaigns);
  await button(page, 'New campaign').click();
  await describeWork(page, 'Monsoon snacks');
  await field(page, 'Budget per creator').fill('10000');
  await button(page, 'Publish').click();

  await expect(page.getByRole('alert')).toContainText('Under review');
  await expect(page.getByRole('heading', { name: 'Monsoon snacks' })).toBeVisible();
  await expect(page.getByText('Draft', { exact: true })).toBeVisible();
  await expect(page.getByText('Show a weeknight dinner.')).toBeVisible();

  await actors.review(brand.brandId);
  await button(page, 'Publish').click();
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
});

test('Check 4: with 5,000 followers, Apply is disabled on a campaign for 10,000', async ({
  actors,
  openAs,
}) => {
  const title = unique('Big kitchens');
  const creator = await actors.creator({ instagram: { followers: 5000 } });
  await actors.campaign(await actors.brand(), { title, category: 'finance', minFollowers: 10_000 });
  const page = await openAs(creator, `${appPaths.feed}?category=finance`);
  await expect(button(group(page, title), 'Apply')).toBeDisabled();
  await page.getByRole('link', { name: title }).click();

  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await expect(button(page, 'Apply')).toBeDisabled();
  await expect(page.getByText('Needs 10,000 followers. You have 5,000.')).toBeVisible();
  await expectAccessible(page);
});

test('Check 5: an application appears under Applied, and the brand is notified', async ({
  actors,
  openAs,
}) => {
  const title = unique('Study snacks');
  const brand = await actors.brand();
  const creator = await actors.creator({ name: 'Ritu Sharma' });
  await actors.campaign(brand, { title, category: 'education' });
  const page = await openAs(creator, `${appPaths.feed}?category=education`);
  await button(group(page, title), 'Apply').click();
  await field(page, 'Note to the brand').fill('My viewers are students.');
  await button(page, 'Send application').click();
  await expect(group(page, title)).toContainText('Applied');

  await page.getByRole('link', { name: 'My work' }).click();
  await tab(page, 'Applied').click();
  await expect(page.getByText(title)).toBeVisible();

  const brandPage = await openAs(brand);
  await brandPage.getByRole('link', { name: /Notifications, \d+ unread/ }).click();
  await brandPage.getByText('Ritu Sharma applied').click();
  await expect(group(brandPage, 'Ritu Sharma')).toContainText('My viewers are students.');
});

test('Check 6: once 2 slots are taken, a third creator sees that applications are closed', async ({
  actors,
  openAs,
}) => {
  const brand = await actors.brand();
  const campaignId = await actors.campaign(brand, { slots: 2 });
  for (const name of ['Asha Verma', 'Kabir Khan', 'Meera Nair'])
    await actors.apply(await actors.creator({ name }), campaignId);

  const inbox = await openAs(brand, appPaths.applicants(campaignId), laptop);
  for (const name of ['Asha Verma', 'Kabir Khan']) {
    await button(row(inbox, name), 'Accept').click();
    await expect(dialog(inbox)).toContainText('₹11,800');
    await button(inbox, 'Accept for ₹10,000').click();
    await expect(button(row(inbox, name), 'Open deal')).toBeVisible();
  }
  await expect(button(row(inbox, 'Meera Nair'), 'Accept')).toBeDisabled();
  await expect(row(inbox, 'Meera Nair')).toContainText('All slots are taken.');
  await expectAccessible(inbox);

  const page = await openAs(await actors.creator(), appPaths.campaign(campaignId));
  await expect(page.getByText('Applications are closed')).toBeVisible();
  await expect(button(page, 'Apply')).toBeDisabled();
});

test('a brand publishes paid, barter and open-budget campaigns', async ({ actors, openAs }) => {
  const page = await openAs(await actors.brand(), appPaths.newCampaign, laptop);
  const publish = async () => {
    await button(page, 'Publish').click();
    await expect(page.getByText('No applications yet')).toBeVisible();
    await page.getByRole('link', { name: 'Campaigns' }).click();
  };

  await button(page, 'Publish').click();
  // Title, category, brief, deliverables and budget, all at the first try.
  await expect(page.getByText('This is needed.')).toHaveCount(5);
  await describeWork(page, 'Paid one');
  await field(page, 'Budget per creator').fill('1.5 lakh');
  await expect(group(page, 'Cost per creator')).toContainText(/₹1,50,000.*₹27,000.*₹1,77,000/);
  await expectAccessible(page);
  await publish();

  await button(page, 'New campaign').click();
  await describeWork(page, 'Barter one');
  await field(page, 'Budget per creator').fill('not decided');
  await page.getByRole('radio', { name: 'Barter' }).click();
  await field(page, 'What the creator gets').fill('A box of masalas');
  await publish();

  await button(page, 'New campaign').click();
  await describeWork(page, 'Open one');
  await page.getByRole('radio', { name: 'Open budget' }).click();
  await publish();

  await expect(row(page, 'Paid one')).toContainText(/Live.*₹1,50,000/);
  await expect(row(page, 'Barter one')).toContainText(/Live.*Barter$/);
  await expect(row(page, 'Open one')).toContainText(/Live.*Open budget$/);
});

test('a save whose answer was lost makes one draft, which can be deleted', async ({
  actors,
  openAs,
  browserErrors,
}) => {
  browserErrors.allow(/ERR_FAILED/);
  const brand = await actors.brand();
  const page = await openAs(brand, appPaths.brandCampaigns);
  await button(page, 'New campaign').click();
  await describeWork(page, 'First thought');
  await page.route(
    '**/brands/*/campaigns',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await button(page, 'Save draft').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await field(page, 'Title').fill('Second thought');
  await button(page, 'Save draft').click();

  await expect(page.getByRole('heading', { name: 'Second thought' })).toBeVisible();
  await expect(page.getByText('Edit the draft first')).toBeVisible();
  const params = { path: { brandId: brand.brandId } };
  const { items } = await dataOf(brand.api.GET('/brands/{brandId}/campaigns', { params }));
  expect(items).toMatchObject([{ title: 'Second thought', status: 'draft' }]);

  await button(page, 'Delete draft').click();
  await button(dialog(page), 'Delete draft').click();
  await expect(page.getByText('No campaigns yet')).toBeVisible();
});

test('the feed filters by category and type, and keeps them in the address', async ({
  actors,
  openAs,
}) => {
  const brand = await actors.brand();
  const [paid, barter] = [unique('Paid oddity'), unique('Barter oddity')];
  await actors.campaign(brand, { title: paid, category: 'other' });
  await actors.campaign(brand, { title: barter, category: 'other', type: 'barter' });
  const page = await openAs(await actors.creator(), appPaths.feed, laptop);

  await page.getByRole('radio', { name: 'Other' }).click();
  await group(page, paid).getByText(paid).click();
  await expect(group(page, 'Campaign').getByRole('heading', { name: paid })).toBeVisible();
  await expectAccessible(page);

  await tab(page, 'Barter').click();
  await expect(group(page, paid)).toBeHidden();
  await page.reload();
  await expect(group(page, barter)).toBeVisible();
  await expect(group(page, paid)).toBeHidden();

  await tab(page, 'Open budget').click();
  await expect(page.getByText('No campaigns match; clear filters')).toBeVisible();
  await button(page, 'Clear filters').click();
  await expect(page).toHaveURL(appPaths.feed);
  await expect(group(page, 'Campaign')).toBeVisible();
});

test('a creator quotes for an open budget, and withdraws for good', async ({ actors, openAs }) => {
  const brand = await actors.brand();
  const campaignId = await actors.campaign(brand, { type: 'open' });
  const page = await openAs(await actors.creator(), appPaths.campaign(campaignId));
  await button(page, 'Apply').click();
  await field(page, 'Your quote').fill('12k');
  await button(page, 'Send application').click();
  await expect(page.getByText('Your quote: ₹12,000')).toBeVisible();

  await button(page, 'Withdraw application').click();
  await expect(dialog(page)).toContainText('This is final');
  await button(page, 'Withdraw').click();
  await expect(page.getByText('You withdrew your application')).toBeVisible();
  await expect(button(page, 'Apply')).toBeHidden();

  const inbox = await openAs(brand, appPaths.applicants(campaignId));
  await expect(group(inbox, 'Asha Verma')).toContainText(/₹12,000.*Withdrawn/);
});

test('after the terms change, an applicant must agree before being accepted', async ({
  actors,
  openAs,
}) => {
  const brand = await actors.brand();
  const creator = await actors.creator();
  const campaignId = await actors.campaign(brand);
  await actors.apply(creator, campaignId);

  const inbox = await openAs(brand, appPaths.applicants(campaignId));
  const warning = inbox.getByText('1 waiting applicant must agree again');
  await button(inbox, 'Edit').click();
  await field(inbox, 'Title').fill('A better title');
  await expect(warning).toBeHidden();
  await field(inbox, 'Budget per creator').fill('8000');
  await expect(warning).toBeVisible();
  await button(inbox, 'Save changes').click();
  await expect(button(inbox, 'Accept')).toBeDisabled();
  await expect(inbox.getByText('hasn’t agreed to the new terms yet')).toBeVisible();

  const page = await openAs(creator, appPaths.campaign(campaignId));
  await expect(page.getByText('Masala Mill changed the terms')).toBeVisible();
  await button(page, 'Agree to new terms').click();
  await expect(page.getByText('You have applied')).toBeVisible();

  await inbox.reload();
  await button(inbox, 'Accept').click();
  await button(inbox, 'Accept for ₹8,000').click();
  await expect(button(inbox, 'Open deal')).toBeVisible();
  await page.reload();
  await button(page, 'Open deal').click();
  await expect(page).toHaveURL(/\/deals\//);
});

test('closing stops new applications, and those waiting can still be rejected', async ({
  actors,
  openAs,
}) => {
  const brand = await actors.brand();
  const creator = await actors.creator();
  const campaignId = await actors.campaign(brand);
  await actors.apply(creator, campaignId);

  const inbox = await openAs(brand, appPaths.applicants(campaignId));
  await button(inbox, 'Close campaign').click();
  await button(dialog(inbox), 'Close campaign').click();
  await expect(inbox.getByText('Closed', { exact: true })).toBeVisible();
  await expect(button(inbox, 'Edit')).toBeHidden();

  await tab(inbox, 'Waiting').click();
  await button(inbox, 'Reject').click();
  await button(dialog(inbox), 'Reject').click();
  await expect(inbox.getByText('Nobody is waiting for an answer')).toBeVisible();
  await tab(inbox, 'Rejected').click();
  await expect(group(inbox, 'Asha Verma')).toBeVisible();

  const rejected = await openAs(creator, appPaths.campaign(campaignId));
  await expect(rejected.getByText('Not picked this time')).toBeVisible();
  const late = await openAs(await actors.creator(), appPaths.campaign(campaignId));
  await expect(late.getByText('Applications are closed')).toBeVisible();
});
