import type { Locator, Page } from '@playwright/test';
import { appPaths } from '@seedha/api';
import type { Actors, BrandPerson } from '../apps/server/src/sample/actors';
import type { Person } from '../apps/server/src/sample/person';
import { expectAccessible } from './support/accessibility';
import { dataOf, expect, laptop, randomPhone, test } from './support/test';

const AGENCY = 'Backstage Media LLP';

const button = (within: Page | Locator, name: string | RegExp): Locator =>
  within.getByRole('button', { name, exact: true });
const link = (within: Page | Locator, name: string | RegExp): Locator =>
  within.getByRole('link', { name });
const rail = (page: Page): Locator => page.getByRole('navigation', { name: 'Main' });
const switcher = (page: Page, now: string): Locator => button(page, `Switch brand, now ${now}`);

async function agencyOf(
  actors: Actors,
): Promise<{ owner: Person; amla: BrandPerson; bela: BrandPerson }> {
  const owner = await actors.agency({ legalName: AGENCY });
  const amla = await actors.brand({ owner, name: 'Amla Foods' });
  const bela = await actors.brand({ owner, name: 'Bela Beauty' });
  return { owner, amla, bela };
}

async function signIn(page: Page, phone: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Mobile number' }).fill(phone.slice(3));
  await button(page, 'Get code').click();
  await button(page, 'Use this code').click();
}

async function savedInBrowser(page: Page): Promise<string> {
  const { origins } = await page.context().storageState({ indexedDB: true });
  return JSON.stringify(origins);
}

test('Check 10: a viewer of brand A finds brand B absent and Pay hidden', async ({
  actors,
  openAs,
}) => {
  const { owner, amla, bela } = await agencyOf(actors);
  const deal = await actors.deal('approved', { brand: amla });
  await actors.apply(await actors.creator({ name: 'Meera Nair' }), deal.campaignId);
  const draft = await actors.campaign(amla, { publish: false, title: 'Not out yet' });
  const other = await actors.deal('approved', { brand: bela, campaign: { title: 'Rose serum' } });
  const viewer = await actors.teammate(owner, [{ brandId: amla.brandId, role: 'viewer' }]);
  const page = await openAs(viewer, appPaths.home, laptop);
  const actions = button(page, /^(Pay|Publish|Accept|Reject|Message|New campaign|Switch brand)\b/);

  await link(rail(page), 'Billing').click();
  await expect(page.getByText('₹11,800').first()).toBeVisible();
  await expect(page.getByText(/Bela Beauty|Rose serum/)).toHaveCount(0);
  await expect(actions).toHaveCount(0);
  await expect(link(rail(page), 'Team')).toHaveCount(0);

  for (const [path, shown] of [
    [appPaths.deal(deal.id), '₹11,800'],
    [appPaths.applicants(deal.campaignId), 'Meera Nair'],
    [appPaths.applicants(draft), 'Not out yet'],
    [appPaths.allBrands, 'Amla Foods'],
    [appPaths.deal(other.id), 'Couldn’t load this'],
  ] as const) {
    await page.goto(path);
    await expect(page.getByText(shown).first()).toBeVisible();
    await expect(actions).toHaveCount(0);
    await expect(page.getByText(/Bela Beauty|Rose serum/)).toHaveCount(0);
  }

  const ownersView = await openAs(owner, appPaths.deal(deal.id), laptop);
  await expect(button(ownersView, /^Pay\b/).first()).toBeVisible();
});

test('Check 11: a creator sees only the brand’s name on an agency’s campaign', async ({
  actors,
  openAs,
}) => {
  const { owner, amla } = await agencyOf(actors);
  const manager = await actors.teammate(owner, [{ brandId: amla.brandId, role: 'manager' }]);
  await manager.api.PATCH('/me', { body: { name: 'Ishaan Bedi' } });
  const brand = { ...manager, brandId: amla.brandId };
  const { id, campaignId, creator } = await actors.deal('changes_requested', { brand });
  const page = await openAs(creator, appPaths.campaign(campaignId));
  const expectOnlyTheBrand = async (): Promise<void> => {
    await expect(page.getByText('Amla Foods').first()).toBeVisible();
    expect(await page.content()).not.toMatch(/Backstage|Ishaan|Bela Beauty/);
  };

  await expectOnlyTheBrand();
  await page.goto(appPaths.notifications);
  await expectOnlyTheBrand();
  await page.goto(appPaths.deal(id));
  await expectOnlyTheBrand();
  await button(page, /^Message/).click();
  await expect(page).toHaveURL(/\/chats\/./);
  await expectOnlyTheBrand();
});

test('someone invited before signing up lands in the brand’s workspace', async ({
  actors,
  openAs,
  page,
}) => {
  const { owner } = await agencyOf(actors);
  const phone = randomPhone();
  const desk = await openAs(owner, appPaths.home, {
    ...laptop,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await link(rail(desk), 'Team').click();
  await button(desk, 'Invite someone').click();
  await desk.getByRole('textbox', { name: 'Their mobile number' }).fill(phone.slice(3));
  await expect(button(desk, 'Send invitation')).toBeDisabled();
  await desk.getByRole('checkbox', { name: 'Bela Beauty' }).click();
  await expectAccessible(desk);
  await button(desk, 'Send invitation').click();
  await button(desk, 'Share the invitation').click();
  await expect(desk.getByText('Message copied')).toBeVisible();
  const message = await desk.evaluate<string>('navigator.clipboard.readText()');
  expect(message).toContain(AGENCY);
  await button(desk, 'Done').click();
  const row = desk.getByRole('row').filter({ hasText: 'Manager · Bela Beauty' });
  await expect(row).toContainText('Invited');

  await page.goto(message.slice(message.indexOf('http')));
  await signIn(page, phone);
  await expect(page.getByText(`${AGENCY} invited you to its team`)).toBeVisible();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Ishaan Bedi');
  await page.getByRole('checkbox', { name: 'I agree to this use of my details' }).click();
  await button(page, 'Accept and join').click();
  await expect(page.getByRole('main').getByRole('alert')).toHaveCount(1);
  await page.getByRole('checkbox', { name: 'I am 18 or older' }).click();
  await expectAccessible(page);
  await button(page, 'Accept and join').click();

  await expect(page).toHaveURL(appPaths.home);
  await link(page, 'Profile').click();
  await expect(page.getByRole('heading', { name: 'Bela Beauty' })).toBeVisible();
  await expect(row).toContainText(/Ishaan Bedi.*Active/);
});

test('a newcomer who declines goes on to role choice', async ({ actors, openAs }) => {
  const brand = await actors.brand();
  const newcomer = await actors.user(null);
  const grants = [{ brandId: brand.brandId, role: 'viewer' } as const];
  await brand.api.PUT('/me/team', { body: { phone: newcomer.phone, grants } });
  const page = await openAs(newcomer);

  await button(page, 'Decline').click();
  await button(page.getByRole('dialog'), 'Decline').click();
  await expect(page.getByRole('heading', { name: 'What brings you here?' })).toBeVisible();
  expect((await dataOf(brand.api.GET('/me/team'))).items).toEqual([]);
});

test('a creator joins a direct brand’s team from Home, and switches between the two', async ({
  actors,
  openAs,
}) => {
  const creator = await actors.creator({ name: 'Asha Verma' });
  const page = await openAs(creator);
  const owner = await openAs(await actors.brand({ name: 'Amla Foods' }), appPaths.profile);
  await link(owner, /^Team/).click();
  await button(owner, 'Invite someone').click();
  await owner.getByRole('textbox', { name: 'Their mobile number' }).fill(creator.phone.slice(3));
  await owner.getByRole('radio', { name: /^Viewer/ }).click();
  await button(owner, 'Send invitation').click();

  await link(page, /invited you to its team/).click();
  await expect(page.getByText('Viewer · Amla Foods')).toBeVisible();
  await button(page, 'Accept and join').click();
  await expect(link(rail(page), 'Deals')).toBeVisible();

  await switcher(page, 'Amla Foods').click();
  await page.getByRole('radio', { name: /Asha Verma/ }).click();
  await expect(link(rail(page), 'My work')).toBeVisible();
});

test('an open page follows a changed role and a removal, and keeps nothing of the brand', async ({
  actors,
  openAs,
}) => {
  const { owner, amla, bela } = await agencyOf(actors);
  const deal = await actors.deal('approved', { brand: amla, campaign: { title: 'Amla candy' } });
  const member = await actors.teammate(owner, [
    { brandId: amla.brandId, role: 'manager' },
    { brandId: bela.brandId, role: 'manager' },
  ]);
  await member.api.PATCH('/me', { body: { name: 'Ishaan Bedi' } });
  const page = await openAs(member, appPaths.deal(deal.id), laptop);
  const desk = await openAs(owner, appPaths.team, laptop);
  const edit = button(desk, 'Change access of Ishaan Bedi');
  await expect(switcher(page, 'Amla Foods')).toBeVisible();
  await expect(button(page, /^Pay\b/).first()).toBeVisible();

  await edit.click();
  const roleAtAmla = desk.getByRole('radiogroup', { name: 'Role at Amla Foods' });
  await roleAtAmla.getByRole('radio', { name: 'Viewer' }).click();
  await button(desk, 'Save').click();
  await expect(button(page, /^Pay\b/)).toHaveCount(0);
  await expect(page.getByText('Amla candy').first()).toBeVisible();
  await expect.poll(() => savedInBrowser(page)).toContain('Amla candy');

  await edit.click();
  await desk.getByRole('checkbox', { name: 'Amla Foods' }).click();
  await button(desk, 'Save').click();
  await expect(desk.getByText('Ishaan Bedi loses access to Amla Foods at once')).toBeVisible();
  await button(desk, 'Remove access').click();
  await expect(page.getByText('You no longer have access to Amla Foods')).toBeVisible();
  await expect(page).toHaveURL(appPaths.home);
  await expect.poll(() => savedInBrowser(page)).not.toContain('Amla');

  await edit.click();
  await button(desk, 'Remove from team').click();
  await button(desk, 'Remove access').click();
  await expect(desk.getByText('It’s just you so far')).toBeVisible();
  await expect(page.getByText('You’re not on a team now')).toBeVisible();
});

test('an accountant has Billing and nothing else, whatever the link', async ({
  actors,
  openAs,
}) => {
  const { owner, amla } = await agencyOf(actors);
  const deal = await actors.deal('approved', { brand: amla });
  const accountant = await actors.teammate(owner, [{ brandId: amla.brandId, role: 'finance' }]);
  const page = await openAs(accountant, appPaths.home, laptop);

  await expect(page).toHaveURL(appPaths.billing);
  await expect(button(page, /^Pay\b/).first()).toBeVisible();
  await expect(link(rail(page), /Billing|Notifications|Profile/)).toHaveCount(3);
  await expect(rail(page).getByRole('link')).toHaveCount(3);
  for (const path of [appPaths.brandCampaigns, appPaths.chats, appPaths.deal(deal.id)]) {
    await page.goto(path);
    await expect(page).toHaveURL(appPaths.billing);
  }

  await page.setViewportSize({ width: 390, height: 844 });
  await link(page, 'Profile').click();
  await expect(button(page, 'Sign out')).toBeVisible();
  await expect(link(page, /^(Team|Activity|Brand profile)/)).toHaveCount(0);
});

test('the overview and a notification each lead into the right brand', async ({
  actors,
  openAs,
}) => {
  const { owner, amla, bela } = await agencyOf(actors);
  const submitted = await actors.deal('submitted', { brand: amla });
  await owner.api.POST('/notifications/read-all');
  await actors.deal('approved', { brand: bela, campaign: { title: 'Rose serum' } });
  const page = await openAs(owner, appPaths.home, laptop);

  await switcher(page, 'Amla Foods').click();
  await button(page, 'All brands').click();
  await expect(page.getByRole('row')).toHaveText([/Unpaid/, /Bela Beauty/, /Amla Foods/]);
  await expect(button(page, 'Amla Foods, Drafts to review: 1')).toBeVisible();
  await actors.apply(await actors.creator(), submitted.campaignId);
  await expect(button(page, 'Amla Foods, New applicants: 1')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Bela Beauty, Unpaid: ₹11,800').click();
  await expect(switcher(page, 'Bela Beauty')).toBeVisible();
  await expect(page.getByText('Rose serum').first()).toBeVisible();

  await link(rail(page), /^Notifications/).click();
  await page.getByRole('button', { name: 'Unread' }).first().click();
  await expect(page).toHaveURL(appPaths.applicants(submitted.campaignId));
  await expect(switcher(page, 'Amla Foods')).toBeVisible();
});

test('the activity log says who did what', async ({ actors, openAs }) => {
  const owner = await actors.brand();
  const { brandId } = owner;
  const manager = await actors.teammate(owner, [{ brandId, role: 'manager' }]);
  await manager.api.PATCH('/me', { body: { name: 'Ishaan Bedi' } });
  const deal = await actors.deal('approved', { brand: { ...manager, brandId } });
  const page = await openAs(owner, appPaths.profile);

  await link(page, /^Activity/).click();
  for (const sentence of [
    'You invited Ishaan Bedi as Manager',
    'Ishaan Bedi joined the team as Manager',
    'Ishaan Bedi published the campaign “Cook with our new masala”',
  ])
    await expect(page.getByText(sentence)).toBeVisible();
  await expectAccessible(page);
  await link(page, /Ishaan Bedi approved Asha Verma’s draft.*₹10,000/).click();
  await expect(page).toHaveURL(appPaths.deal(deal.id));
});
