import { randomInt } from 'node:crypto';
import type { Page } from '@playwright/test';
import { appPaths } from '@seedha/api';
import { signIn } from '../apps/server/src/sample/person';
import { expectAccessible } from './support/accessibility';
import { dataOf, expect, phone, randomPhone, test } from './support/test';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const clipboard = (page: Page) => page.evaluate(() => navigator.clipboard.readText());

async function openInQueue(desk: Page, name: string) {
  await desk.getByRole('navigation').getByRole('link', { name: 'Referrals' }).click();
  await desk.getByRole('link', { name }).click();
  return desk.getByRole('article', { name });
}

test('A brand’s shared link brings a creator, whose first paid deal ends in a paid reward', async ({
  actors,
  openAs,
  openConsole,
  page: friend,
}) => {
  test.slow();
  const name = `Nisha ${randomInt(1e6)}`;
  const page = await openAs(await actors.brand(), appPaths.home, {
    ...phone,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await page.getByRole('link', { name: /^Refer and earn/ }).click();
  await expect(page.getByRole('heading', { name: 'Earn ₹500' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Copy code').click();
  await expect(page.getByText('Code copied')).toBeVisible();
  const code = await clipboard(page);
  await button(page, 'Share invitation').click();
  await expect(page.getByText('Invitation copied')).toBeVisible();
  const [link] = /http\S+/.exec(await clipboard(page));

  const number = randomPhone();
  await friend.goto(link);
  await expect(field(friend, 'Mobile number')).toBeVisible();
  await friend.reload();
  await field(friend, 'Mobile number').fill(number.slice(3));
  await button(friend, 'Get code').click();
  await button(friend, 'Use this code').click();
  await expect(field(friend, 'Referral code')).toHaveValue(code);
  await friend.getByRole('radio', { name: /^Creator/ }).click();
  await friend.getByRole('checkbox', { name: 'I agree to this use of my details' }).click();
  await friend.getByRole('checkbox', { name: 'I am 18 or older' }).click();
  await field(friend, 'Referral code').fill('ZZZZZZZ');
  await button(friend, 'Continue').click();
  await expect(friend.getByText('We don’t know this code')).toBeVisible();
  await field(friend, 'Referral code').fill(code.toLowerCase());
  await button(friend, 'Continue').click();
  await field(friend, 'Your name').fill(name);
  await field(friend, 'City').fill('Pune');
  await friend.getByRole('checkbox', { name: 'Food' }).click();
  await button(friend, 'Continue').click();
  await expect(friend.getByRole('heading', { name: 'Get verified to apply' })).toBeVisible();

  const invited = page.getByRole('group', { name });
  await page.reload();
  await expect(invited).toContainText('No paid deal yet.');
  const creator = await signIn(actors.site, number);
  await actors.connectInstagram(creator);
  await actors.deal('paid', { creator });
  await page.reload();
  await expect(invited).toContainText('Being checked');

  const desk = await openConsole();
  const referral = await openInQueue(desk, name);
  await expect(referral).toContainText('No flags');
  await expect(referral).toContainText('₹10,000');
  await button(desk, 'Mark reward').click();
  await expect(desk.getByRole('dialog')).toContainText('Pay ₹500 to Masala Mill?');
  await button(desk, 'Pay ₹500').click();
  await expect(desk.getByRole('link', { name })).toBeHidden();

  await page.reload();
  await expect(invited).toContainText('Needs your details');
  await button(page, 'Add payout details').click();
  await field(page, 'UPI ID').fill(`mill${randomInt(1e6)}@oksbi`);
  await field(page, 'Account holder’s name').fill('Made Up');
  await button(page, 'Save payout details').click();
  await expect(page).toHaveURL(appPaths.referrals);
  await expect(invited).toContainText(/₹500.*Sent.*Bank reference/, { timeout: 45_000 });
});

test('The console spells out a referral’s flags, and a declined one earns nothing', async ({
  actors,
  openAs,
  openConsole,
}) => {
  const name = `Tara ${randomInt(1e6)}`;
  const brand = await actors.brand();
  const { code } = await dataOf(brand.api.GET('/me/referrals'));
  const creator = await actors.creator({ name, referralCode: code });
  await actors.deal('paid', { brand, creator, campaign: { budget: '100' } });

  const desk = await openConsole();
  const referral = await openInQueue(desk, name);
  await expect(referral.getByRole('listitem')).toHaveText([
    'The deal was for less than ₹2,000.',
    'The inviter was on the other side of this deal.',
  ]);
  await expectAccessible(desk);
  await button(desk, 'Decline').click();
  const decline = desk.getByRole('dialog').getByRole('button', { name: 'Decline' });
  await decline.click();
  await expect(desk.getByText('Fill this in.')).toBeVisible();
  await desk.getByLabel('Reason').fill('Staged for the reward.');
  await decline.click();
  await expect(desk.getByRole('link', { name })).toBeHidden();

  const page = await openAs(brand, appPaths.profile);
  await page.getByRole('link', { name: /^Refer and earn/ }).click();
  await expect(page.getByRole('group', { name })).toContainText('No reward');
  await expect(button(page, 'Add payout details')).toBeHidden();
});
