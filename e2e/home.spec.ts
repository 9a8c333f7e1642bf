import { appPaths } from '@seedha/api';
import { expectAccessible } from './support/accessibility';
import { expect, laptop, test } from './support/test';

test('new accounts are shown their first step', async ({ actors, openAs }) => {
  const creator = await openAs(await actors.creator({ instagram: null }));
  await expect(creator.getByRole('heading', { name: 'Get your first deal' })).toBeVisible();
  await expectAccessible(creator);
  await creator.getByRole('button', { name: 'Connect Instagram' }).click();
  await expect(creator).toHaveURL('/instagram');

  const brand = await openAs(await actors.brand({ review: 'pending' }));
  await expect(brand.getByText('Under review').first()).toBeVisible();
  await brand.getByRole('button', { name: 'Draft a campaign' }).click();
  await expect(brand).toHaveURL(appPaths.newCampaign);
});

test('a creator’s Home has her work, her figures and campaigns for her', async ({
  actors,
  openAs,
}) => {
  const { id, brand, creator } = await actors.deal('in_progress');
  await actors.deal('approved', { brand, creator, campaign: { budget: '2500' } });
  await actors.campaign(brand, { title: 'Sunday biryani' });
  const page = await openAs(creator);

  await expect(page.getByRole('link', { name: /Paid to you/ })).toContainText('Pending₹2,500');
  await expect(page.getByRole('link', { name: '1 Accepted' })).toBeVisible();
  // Other tests' campaigns may rank higher, so any one will do.
  await expect(page.getByRole('button', { name: 'Apply' }).first()).toBeEnabled();
  await expectAccessible(page);

  await page.getByRole('link', { name: /Send your draft.*Due in/ }).click();
  await expect(page).toHaveURL(appPaths.deal(id));
});

test('a brand’s Home has its bills, drafts, applicants and campaigns', async ({
  actors,
  openAs,
}) => {
  const { brand, campaignId } = await actors.deal('approved');
  const creator = await actors.creator({ name: 'Meera Nair' });
  const { id } = await actors.deal('submitted', { brand, campaignId, creator });
  await actors.apply(await actors.creator(), campaignId);
  const page = await openAs(brand, appPaths.home, laptop);

  for (const name of [
    'Pay ₹11,800 for 1 invoice',
    'Answer 1 applicant',
    '1 Active campaigns',
    '2 of 5 slots filled',
  ])
    await expect(page.getByRole('link', { name })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('link', { name: 'Review Meera Nair’s draft' }).click();
  await expect(page).toHaveURL(appPaths.deal(id));
});

test('a notification opens its screen and is read, and the rest can be read at once', async ({
  actors,
  openAs,
}) => {
  const { id, brand } = await actors.deal('submitted');
  const page = await openAs(brand);
  await page.getByRole('link', { name: 'Notifications, 3 unread' }).click();
  const dots = page.getByRole('img', { name: 'Unread' });
  await expect(dots).toHaveCount(3);
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Unread' }).first().click();
  await expect(page).toHaveURL(appPaths.deal(id));
  await page.goBack();
  await expect(dots).toHaveCount(2);

  await page.getByRole('button', { name: 'Mark all read' }).click();
  await expect(dots).toHaveCount(0);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('link', { name: 'Notifications', exact: true })).toBeVisible();
});
