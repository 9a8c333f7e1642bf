import { randomInt } from 'node:crypto';
import type { Locator, Page } from '@playwright/test';
import type { Schemas } from '@seedha/api';
import { expectAccessible } from './support/accessibility';
import { expect, laptop, randomPhone, test } from './support/test';

const LOGO = 'apps/mobile/assets/icon.png';
const KARNATAKA_GSTIN = '29ABCDE1234F1ZW';

const button = (page: Page, name: string): Locator =>
  page.getByRole('button', { name, exact: true });
const field = (page: Page, name: string): Locator =>
  page.getByRole('textbox', { name, exact: true });
const unique = (name: string): string => `${name} ${randomInt(1e6)}`;

async function signIn(page: Page, phone = randomPhone().slice(3)): Promise<string> {
  await field(page, 'Mobile number').fill(phone);
  await button(page, 'Get code').click();
  const shown = await page.getByText(/^Your code is/).innerText();
  await field(page, '6-digit code').fill(shown.slice(-6));
  return phone;
}

async function join(page: Page, role: 'Creator' | 'Brand' | 'Agency'): Promise<string> {
  await page.goto('/');
  const phone = await signIn(page);
  await page.getByRole('radio', { name: new RegExp(`^${role}`) }).click();
  await page.getByRole('checkbox', { name: 'I agree to this use of my details' }).click();
  await page.getByRole('checkbox', { name: 'I am 18 or older' }).click();
  await button(page, 'Continue').click();
  return phone;
}

async function joinAsCreator(page: Page): Promise<string> {
  const phone = await join(page, 'Creator');
  await field(page, 'Your name').fill('Asha Rao');
  await field(page, 'City').fill('bangalore');
  await page.getByRole('checkbox', { name: 'Travel' }).click();
  await button(page, 'Continue').click();
  await expect(page.getByRole('heading', { name: 'Get verified to apply' })).toBeVisible();
  return phone;
}

async function readMe(page: Page): Promise<Schemas['Me']> {
  return (await (await page.request.get('/api/v1/me')).json()) as Schemas['Me'];
}

async function choose(page: Page, list: string, option: string): Promise<void> {
  await page.getByRole('button', { name: list }).click();
  await page.getByRole('radio', { name: option }).click();
}

async function describeBrand(page: Page, name: string): Promise<void> {
  await field(page, 'Brand name').fill(name);
  await field(page, 'Website').fill('brand.example');
  await choose(page, 'Category', 'Food');
}

test('Check 1: a valid number and its code lead to role choice', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('No real money or messages move')).toBeVisible();
  await expectAccessible(page);
  await signIn(page);

  await expect(page.getByRole('heading', { name: 'What brings you here?' })).toBeVisible();
  await expect(page.getByRole('radio')).toHaveText([/^Creator/, /^Brand/, /^Agency/]);
  await expectAccessible(page);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'What brings you here?' })).toBeVisible();
});

test('Check 2: a personal Instagram account is told to switch, and stays unverified', async ({
  page,
}) => {
  await joinAsCreator(page);
  await button(page, 'Connect Instagram').click();
  await page.getByRole('button', { name: /Personal account/ }).click();

  await expect(page.getByText('Switch to a business or creator account and retry')).toBeVisible();
  await expect(page.getByText('Not verified')).toBeVisible();
  expect((await readMe(page)).creator?.verification).toBe('unverified');
  await expectAccessible(page);
});

test('a cancelled Instagram login can be tried again, and a creator account verifies', async ({
  page,
}) => {
  await joinAsCreator(page);
  await button(page, 'Connect Instagram').click();
  await page.getByRole('button', { name: /^Cancel/ }).click();
  await expect(page.getByText('Instagram wasn’t connected')).toBeVisible();

  await button(page, 'Connect Instagram').click();
  await page.getByLabel('Username').fill(`asha_${randomInt(1e9)}`);
  await page.getByLabel('Followers').fill('48210');
  await page.getByRole('button', { name: /^Log in/ }).click();
  await expect(page.getByRole('heading', { name: 'You’re verified' })).toBeVisible();
  await expect(page.getByText('48.2K')).toBeVisible();
  await button(page, 'Continue').click();
  await expect(page).toHaveURL('/home');
});

test('an unreachable server keeps the number, and a retry works', async ({
  page,
  context,
  browserErrors,
}) => {
  browserErrors.allow(/ERR_INTERNET_DISCONNECTED/);
  await page.goto('/');
  const phone = randomPhone().slice(3);
  await field(page, 'Mobile number').fill(phone);
  await context.setOffline(true);
  await button(page, 'Get code').click();
  await expect(page.getByText('Couldn’t sign in, retry')).toBeVisible();
  await expect(field(page, 'Mobile number')).toHaveValue(phone);

  await context.setOffline(false);
  await button(page, 'Get code').click();
  await expect(field(page, '6-digit code')).toBeVisible();
});

test('a creator edits her profile, and what she typed survives leaving the form', async ({
  page,
}) => {
  await joinAsCreator(page);
  await button(page, 'Do this later').click();
  await page.getByRole('link', { name: 'Profile', exact: true }).click();
  await page.getByRole('link', { name: 'Edit profile' }).click();
  await expect(field(page, 'City')).toHaveValue('Bengaluru');
  await field(page, 'Your name').fill('आशा अय्यर');
  await page.goBack();
  await page.getByRole('link', { name: 'Edit profile' }).click();
  await expect(field(page, 'Your name')).toHaveValue('आशा अय्यर');
  await button(page, 'Save').click();

  await expect(page).toHaveURL('/profile');
  await expect(page.getByRole('heading', { name: 'आशा अय्यर' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'हिंदी' }).click();
  await expect(page.getByRole('heading', { name: 'सेटिंग' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'सेटिंग' })).toBeVisible();
});

test('signing out ends the session, and a link asks for sign-in and then opens', async ({
  page,
}) => {
  const phone = await joinAsCreator(page);
  await page.goto('/profile');
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveURL('/welcome');
  expect((await page.request.get('/api/v1/me')).status()).toBe(401);

  await page.goto('/profile/edit');
  await signIn(page, phone);
  await expect(field(page, 'Your name')).toHaveValue('Asha Rao');
});

test('a rejected brand sees why and resubmits; once approved, a new name is reviewed again', async ({
  page,
  actors,
}) => {
  const name = unique('Kesar Chai');
  await join(page, 'Brand');
  await describeBrand(page, name);
  const picker = page.waitForEvent('filechooser');
  await button(page, 'Add logo').click();
  await (await picker).setFiles(LOGO);
  await expect(button(page, 'Change logo')).toBeVisible();
  await field(page, 'Legal name').fill('Kesar Foods LLP');
  await field(page, 'Billing address').fill('12 Made-up Road, Bengaluru 560001');
  await field(page, 'GSTIN').fill('29ABCDE1234F1Z0');
  await button(page, 'Send for review').click();
  await expect(page.getByText('This isn’t a valid GSTIN')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'GSTIN').fill(KARNATAKA_GSTIN);
  await expect(button(page, 'State, Karnataka')).toBeVisible();
  await button(page, 'Send for review').click();
  await expect(page).toHaveURL('/home');
  await page.goto('/brand/profile');
  await expect(page.getByText('Under review', { exact: true })).toBeVisible();
  await expect(page.getByRole('main').locator('img')).not.toHaveJSProperty('naturalWidth', 0);

  const brandId = (await readMe(page)).workspaces[0]?.id ?? '';
  await actors.review(brandId, 'The website does not open.');
  await page.reload();
  await expect(page.getByText('Reason: The website does not open.')).toBeVisible();
  await button(page, 'Correct and resubmit').click();
  await field(page, 'Website').fill('kesar.example');
  await button(page, 'Resubmit for review').click();
  await expect(page.getByText('Under review', { exact: true })).toBeVisible();

  await actors.review(brandId);
  await page.reload();
  await expect(page.getByText('Approved', { exact: true })).toBeVisible();
  await button(page, 'Edit brand').click();
  await field(page, 'Brand name').fill(`${name} & Co`);
  await button(page, 'Save').click();
  await expect(page.getByText('Your changes are under review')).toBeVisible();
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  await expect(page.getByText(`${name} & Co`)).toBeVisible();
});

test('an agency adds two brands and switches between them', async ({ newPage }) => {
  const page = await newPage(laptop);
  const [first, second] = [unique('Neel Denim'), unique('Tara Tiffin')];
  await join(page, 'Agency');
  await field(page, 'Agency’s legal name').fill('Setu Media LLP');
  await field(page, 'Billing address').fill('4 Made-up Lane, Pune 411001');
  await choose(page, 'State', 'Maharashtra');
  await button(page, 'Continue').click();
  await describeBrand(page, first);
  await button(page, 'Send for review').click();

  await button(page, `Switch brand, now ${first}`).click();
  await button(page, 'Add brand').click();
  await describeBrand(page, second);
  await button(page, 'Send for review').click();
  await expect(page.getByRole('heading', { name: second })).toBeVisible();
  await choose(page, `Switch brand, now ${second}`, first);
  await expect(button(page, `Switch brand, now ${first}`)).toBeVisible();
  await expectAccessible(page);
});

test('a sample account signs in with one tap', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Creator · made up' }).first().click();

  await expect(page).toHaveURL('/home');
  await expect(page.getByRole('link', { name: 'My work', exact: true })).toBeVisible();
});
