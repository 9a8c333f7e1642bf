import { randomInt } from 'node:crypto';
import type { Page } from '@playwright/test';
import { appPaths } from '@seedha/api';
import { expectAccessible } from './support/accessibility';
import { expect, laptop, test } from './support/test';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const link = (page: Page, name: string) => page.getByRole('link', { name, exact: true });
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const creators = (page: Page) => page.getByRole('link').filter({ hasText: '@' });
const starting = (...names: string[]) => names.map((name) => new RegExp(`^${name}`));

/** The server is shared, so each test searches for a word that only its own people have. */
const ownWord = () => `Zz${randomInt(1e8, 1e9)}`;

test('A brand filters and sorts creators on a laptop, under any name of a city', async ({
  actors,
  openAs,
}) => {
  const word = ownWord();
  const people = [
    { name: 'Anu', city: 'Bengaluru', followers: 90_000, languages: ['en'], categories: ['food'] },
    { name: 'Bela', city: 'bangalore', followers: 40_000, languages: ['hi'], categories: ['tech'] },
    { name: 'Chitra', city: 'बेंगलुरु', followers: 9000, languages: ['hi'], categories: ['food'] },
    { name: 'Devi', city: 'Pune', followers: 20_000, languages: ['hi'], categories: ['food'] },
  ];
  const profiles = [];
  for (const { name, followers, ...profile } of people) {
    const creator = await actors.creator({ ...profile, name: `${name} ${word}`, instagram: null });
    profiles.push(await actors.connectInstagram(creator, { followers }));
  }
  await actors.creator({ name: `Esha ${word}`, city: 'Bengaluru', instagram: null });

  const page = await openAs(await actors.brand(), appPaths.home, laptop);
  await link(page, 'Creators').click();
  await page.getByRole('searchbox').fill(word);
  await expect(creators(page)).toHaveText(starting('Anu', 'Bela', 'Devi', 'Chitra'));
  await expectAccessible(page);

  await page.getByRole('tab', { name: 'Best engagement' }).click();
  const shown = page.getByRole('cell').filter({ hasText: /%$/ });
  const best = profiles.map((profile) => profile.engagementPercent).sort((a, b) => b - a);
  await expect(shown).toHaveText(best.map((percent) => `${percent.toFixed(1)}%`));
  await page.getByRole('tab', { name: 'Most followers' }).click();

  for (const city of ['Bangalore', 'Bengaluru', 'बेंगलुरु']) {
    await button(page, 'Reset').click();
    await expect(creators(page)).toHaveCount(4);
    await field(page, 'City').fill(city);
    await button(page, 'Show creators').click();
    await expect(creators(page)).toHaveText(starting('Anu', 'Bela', 'Chitra'));
  }

  await field(page, 'Followers from').fill('10k');
  await expect(page.getByText('10,000', { exact: true })).toBeVisible();
  await field(page, 'Followers up to').fill('5k');
  await button(page, 'Show creators').click();
  await expect(page.getByText('Enter 10,000 or more.')).toBeVisible();
  await field(page, 'Followers up to').fill('1 lakh');
  await page.keyboard.press('Enter');
  await expect(creators(page)).toHaveText(starting('Anu', 'Bela'));
  await page.getByRole('radio', { name: 'Hindi' }).click();
  await button(page, 'Show creators').click();
  await expect(creators(page)).toHaveText(starting('Bela'));

  await page.reload();
  await expect(creators(page)).toHaveText(starting('Bela'));
  await expect(field(page, 'Followers from')).toHaveValue('10k');
  await page.getByRole('radio', { name: 'Food' }).click();
  await button(page, 'Clear filters').click();
  await expect(page.getByRole('searchbox')).toHaveValue('');
  await expect(field(page, 'City')).toHaveValue('');
  await expect(creators(page).nth(5)).toBeVisible();
});

test('On a phone, a brand stars creators, keeps a note, and renames, empties and deletes a list', async ({
  actors,
  openAs,
}) => {
  const word = ownWord();
  const [anu, bela] = [`Anu ${word}`, `Bela ${word}`];
  await actors.creator({ name: anu, bio: 'Ten-minute dinners.', instagram: { followers: 48_210 } });
  await actors.creator({ name: bela });
  const page = await openAs(await actors.brand());
  await link(page, 'Creators').click();
  await page.getByRole('searchbox').fill(word);
  await expect(creators(page)).toHaveText(starting(anu, bela));

  await button(page, 'Filters').click();
  await field(page, 'Minimum engagement (%)').fill('99');
  await button(page, 'Show creators').click();
  await expect(page.getByText('No creators match')).toBeVisible();
  await page.getByRole('checkbox', { name: '99%+ engagement' }).click();

  await button(page, `Shortlist ${anu}`).click();
  await expect(page.getByText('Added to Favourites')).toBeVisible();
  await creators(page).first().click();
  await expect(page.getByText('Ten-minute dinners.')).toBeVisible();
  await expect(page.getByText('48.2K')).toBeVisible();
  const pictures = page.getByRole('img', { name: 'Instagram post' });
  await expect(pictures).toHaveCount(6);
  await expect(pictures.first()).toHaveJSProperty('naturalWidth', 480);
  await expect(page.getByRole('checkbox', { name: 'Favourites' })).toBeChecked();
  await button(page, 'Add a note').click();
  await field(page, 'Private note').fill('Replies <b>fast</b>');
  await button(page, 'Save').click();
  await expect(button(page, 'Replies <b>fast</b>')).toBeVisible();
  await button(page, 'New list').click();
  await field(page, 'List name').fill('Diwali');
  await button(page, 'Create and add').click();
  await expect(page.getByRole('checkbox', { name: 'Diwali' })).toBeChecked();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expectAccessible(page);

  await button(page, 'Back').click();
  await button(page, `Shortlist ${bela}`).click();
  await page.getByRole('dialog').getByRole('checkbox', { name: 'Diwali' }).click();
  await expect(page.getByRole('dialog').getByText('2 creators')).toBeVisible();
  await button(page, 'Done').click();
  await button(page, 'Shortlists').click();
  await page.getByRole('link', { name: 'Diwali 2 creators' }).click();
  await expect(page.getByRole('group', { name: anu })).toContainText('Replies <b>fast</b>');

  await button(page, 'Rename list').click();
  await field(page, 'List name').fill('favourites');
  await button(page, 'Save').click();
  await expect(page.getByText('You already have one with this name.')).toBeVisible();
  await field(page, 'List name').fill('Holi');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Holi' })).toBeVisible();
  await button(page, `Remove ${bela}`).click();
  await expect(creators(page)).toHaveText(starting(anu));
  await expect(page.getByText('1 creator', { exact: true })).toBeVisible();

  await button(page, 'Delete list').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete list' }).click();
  await expect(page.getByRole('main').getByRole('link')).toHaveText(starting('Favourites'));
});

test('On a phone, a brand reaches a creator from the inbox and the deal, and Billing without its tab', async ({
  actors,
  openAs,
}) => {
  const deal = await actors.deal();
  await actors.apply(await actors.creator({ name: 'Nisha Rao' }), deal.campaignId);
  const page = await openAs(deal.brand, appPaths.applicants(deal.campaignId));
  await page.getByRole('link', { name: /^Nisha Rao/ }).click();
  await expect(page.getByRole('heading', { name: 'Nisha Rao' })).toBeVisible();
  await page.goto(appPaths.deal(deal.id));
  await page.getByRole('link', { name: /^Asha Verma/ }).click();
  await expect(page).toHaveURL(appPaths.creator(deal.creator.id));
  await button(page, 'Message').click();
  await expect(page).toHaveURL(/\/chats\/./);

  await page.goto(appPaths.home);
  const tabs = page.getByRole('navigation').getByRole('link');
  await expect(tabs).toHaveText(['Home', 'Campaigns', 'Creators', 'Deals', 'Chats']);
  for (const from of ['Home', 'Deals', 'Profile']) {
    await link(page, from).click();
    await page.getByRole('link', { name: /^Billing/ }).click();
    await expect(page.getByRole('heading', { name: 'Billing' })).toBeVisible();
    await button(page, 'Back').click();
  }
});

test('A creator searches the feed in English and Hindi, and reads why a campaign is shown', async ({
  actors,
  openAs,
}) => {
  const word = ownWord();
  const brand = await actors.brand();
  await actors.campaign(brand, { title: `Drape a saree ${word}`, category: 'fashion' });
  await actors.campaign(brand, { title: `घर का मसाला ${word}`, city: 'Jaipur', language: 'hi' });
  const page = await openAs(await actors.creator());
  await expect(page.getByText(/^Matches you: Food/).first()).toBeVisible();
  await link(page, 'Campaigns').click();
  const cards = page.getByRole('group').filter({ hasText: word });

  await page.getByRole('searchbox').pressSequentially(`${word} sarees`);
  await expect(cards).toHaveText([/Drape a saree/]);
  await expect(cards).not.toContainText('Matches you');
  await page.getByRole('searchbox').fill(`मसाले ${word}`);
  await expect(cards).toHaveText([/घर का मसाला.*Matches you: Food · Jaipur · Hindi/]);

  await page.reload();
  await expect(page.getByRole('searchbox')).toHaveValue(`मसाले ${word}`);
  await page.getByRole('tab', { name: 'Barter' }).click();
  await button(page, 'Clear filters').click();
  await expect(page.getByRole('searchbox')).toHaveValue('');
});
