import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { appPaths } from '@seedha/api';
import type { Person } from '../apps/server/src/sample/person';
import { expectAccessible } from './support/accessibility';
import { expect, laptop, test } from './support/test';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

async function addUpi(creator: Person, upiId = 'asha@okhdfcbank') {
  await creator.api.PUT('/me/payout-details', {
    body: { method: 'upi', upiId, holderName: 'Asha Verma' },
  });
}

/** Presses the app's button, and then one on the gateway's page. */
async function payThen(page: Page, choice: string, start: string | RegExp = /^Pay ₹/) {
  await button(page, start).click();
  await expect(page.getByRole('heading', { name: 'Test payment' })).toBeVisible();
  await button(page, choice).click();
}

test('Check 8: paying a ₹10,000 deal online pays out ₹10,000 and invoices ₹1,800 GST', async ({
  actors,
  openAs,
}) => {
  // In Karnataka, as the platform is, so the GST is split in two.
  const billing = {
    legalName: 'Masala Mill LLP',
    address: '4 MG Road, Bengaluru 560001',
    state: '29',
  } as const;
  const deal = await actors.deal('approved', { brand: await actors.brand({ billing }) });
  await addUpi(deal.creator);

  const brand = await openAs(deal.brand, appPaths.deal(deal.id));
  const invoice = brand.getByRole('group', { name: 'Tax invoice' });
  await expect(invoice).toContainText('Unpaid');
  await payThen(brand, 'Pay ₹11,800');
  await expect(brand.getByText('Payment received')).toBeVisible();
  await expectAccessible(brand);
  await button(brand, 'Back to the deal').click();

  await expect(invoice).toContainText(/Paid \d/);
  await expect(invoice).toContainText('GST (18%)₹1,800');
  await expect(invoice).toContainText('CGST ₹900 + SGST ₹900');
  await expect(button(brand, /^Pay ₹/)).toBeHidden();

  const downloading = brand.waitForEvent('download');
  await button(brand, 'Download PDF').click();
  const download = await downloading;
  expect(download.suggestedFilename()).toMatch(/INV.*\.pdf$/);
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-/);

  const creator = await openAs(deal.creator);
  await expect(creator.getByRole('link', { name: '1 Paid' })).toBeVisible();
  await creator.getByRole('link', { name: 'Earnings' }).click();
  await expect(creator.getByRole('link', { name: /Masala Mill/ })).toContainText(/₹10,000.*Sent/);
  await expectAccessible(creator);
});

test('a payment that is refused, and then times out, can still be made', async ({
  actors,
  openAs,
}) => {
  const { brand } = await actors.deal('approved');
  const page = await openAs(brand, appPaths.billing);

  await payThen(page, 'Refuse');
  await expect(page.getByText('The bank refused this payment')).toBeVisible();

  await payThen(page, 'Time out', 'Try again');
  await expect(page.getByText('it is safe to leave')).toBeVisible({ timeout: 30_000 });

  await payThen(page, 'Pay ₹11,800');
  await expect(page.getByText('Payment received')).toBeVisible();
});

test('closing the page after paying still ends in paid', async ({ actors, openAs }) => {
  const { brand } = await actors.deal('approved');
  const page = await openAs(brand, appPaths.billing);
  await payThen(page, 'never return to the app');
  await expect(page.getByText('The money is sent')).toBeVisible();
  await page.close();

  const later = await openAs(brand, appPaths.billing);
  await expect(async () => {
    await later.reload();
    await expect(later.getByText('You owe nothing.')).toBeVisible({ timeout: 5_000 });
  }).toPass({ timeout: 45_000 });
  await expect(later.getByText(/^Paid \d/)).toBeVisible();
});

test('on a laptop, ticked invoices are paid together', async ({ actors, openAs }) => {
  const { brand, campaignId } = await actors.deal('approved');
  await actors.deal('approved', { brand, campaignId });
  await actors.deal('approved', { brand, campaignId });
  const page = await openAs(brand, appPaths.billing, laptop);
  const owed = page.getByRole('group', { name: 'To pay' });
  await expect(owed).toContainText('₹35,400');

  const boxes = page.getByRole('checkbox', { name: /^Select INV/ });
  await boxes.nth(0).click();
  await boxes.nth(1).click();
  await expectAccessible(page);
  await payThen(page, 'Pay ₹23,600');
  await button(page, 'Back to Billing').click();

  await expect(owed).toContainText('₹11,800');
  await page.getByRole('tab', { name: 'Paid', exact: true }).click();
  await expect(page).toHaveURL(/tab=paid/);
  await expect(page.getByRole('row', { name: /INV/ })).toHaveCount(2);
});

test('a payout waits for details, and goes once the account number is typed right twice', async ({
  actors,
  openAs,
}) => {
  const { creator } = await actors.deal('paid');
  const page = await openAs(creator);
  await page.getByRole('link', { name: 'Get your ₹10,000' }).click();

  await page.getByRole('radio', { name: 'Bank account' }).click();
  await page.getByLabel('Account number', { exact: true }).fill('5010 0123 4567 890');
  await page.getByLabel('Account number again').fill('501001234567809');
  await page.getByLabel('IFSC').fill('hdfc0001234');
  await page.getByLabel('Account holder’s name').fill('Asha Verma');
  await button(page, 'Save payout details').click();
  await expect(page.getByText('The two account numbers differ')).toBeVisible();
  await expectAccessible(page);

  await page.getByLabel('Account number again').fill('501001234567890');
  await button(page, 'Save payout details').click();
  await expect(page.getByText('Payout details saved')).toBeVisible();
  await page.getByRole('link', { name: 'Earnings' }).click();
  await expect(page.getByRole('link', { name: /Masala Mill/ })).toContainText(
    /₹10,000.*Sent.*HDFC •••• 7890/,
  );
});

test('correcting refused details takes a code, and holds the payout as it warned', async ({
  actors,
  openAs,
}) => {
  const creator = await actors.creator();
  await addUpi(creator, 'refused@local');
  await actors.deal('paid', { creator });
  const page = await openAs(creator, appPaths.earnings);
  const payout = page.getByRole('link', { name: /Masala Mill/ });
  await expect(payout).toContainText('Sent back');

  await button(page, 'Correct payout details').click();
  await expect(page.getByText('Payouts will wait for 24 hours')).toBeVisible();
  await page.getByRole('textbox', { name: 'UPI ID' }).fill('asha@okhdfcbank');
  await button(page, 'Get a code').click();

  const shown = await page.getByText(/^Your code is/).innerText();
  await page.getByLabel('6-digit code').fill(shown.endsWith('000000') ? '111111' : '000000');
  await button(page, 'Change payout details').click();
  await expect(page.getByRole('alert')).toContainText('4 tries');
  await button(page, 'Use this code').click();
  await button(page, 'Change payout details').click();

  await expect(payout).toContainText('On hold');
  await expect(page.getByRole('group', { name: 'Payout details' })).toContainText(
    /as•••@okhdfcbank.*payouts wait until/,
  );
});
