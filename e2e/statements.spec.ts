import type { Page } from '@playwright/test';
import type { Actors } from '../apps/server/src/sample/actors';
import { as } from '../apps/server/test/support/calls';
import { newUtr } from '../apps/server/test/support/people';
import { statementOf } from '../apps/server/test/support/statements';
import { workbook } from '../apps/server/test/support/workbook';
import { expectAccessible } from './support/accessibility';
import { expect, phone, test } from './support/test';

async function reportedTransfer(actors: Actors) {
  const [deal, utr] = [await actors.deal('approved'), newUtr()];
  await as(deal.brand).submitTransfer({ dealIds: [deal.id], utr });
  const status = async () => (await as(deal.brand).getDeal({ dealId: deal.id })).status;
  return { utr, status };
}

async function choose(page: Page, name: string, content: string | Buffer) {
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
  await page.locator('input[type=file]').setInputFiles(file);
}

const tab = (page: Page, name: string) => page.getByRole('link', { name: new RegExp(`^${name}`) });
const row = (page: Page, utr: string) => page.getByRole('row').filter({ hasText: utr });

test('A dropped statement confirms its matches together, and leads to what differs', async ({
  actors,
  openConsole,
}) => {
  const [exact, unticked, short] = await Promise.all([1, 2, 3].map(() => reportedTransfer(actors)));
  const stranger = newUtr();
  const statement = statementOf([
    [exact.utr, '11800'],
    [unticked.utr, '11800'],
    [short.utr, '10800'],
    [stranger, '250.50'],
  ]);
  const page = await openConsole();
  await page.getByRole('link', { name: 'Bank statement' }).click();
  const dataTransfer = await page.evaluateHandle((text) => {
    const dragged = new DataTransfer();
    dragged.items.add(new File([text], 'january.csv'));
    return dragged;
  }, statement);
  await page.getByText('Drop the bank’s statement here').dispatchEvent('drop', { dataTransfer });

  await page.getByRole('checkbox', { name: `Include ${unticked.utr}` }).uncheck();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Confirm 1 transfer' }).click();
  await expect(page.getByRole('dialog')).toContainText('Confirm ₹11,800 in 1 transfer?');
  await page.getByRole('dialog').getByRole('button', { name: 'Confirm' }).click();
  await expect(row(page, exact.utr)).toContainText('Paid');
  expect([await exact.status(), await unticked.status()]).toEqual(['paid', 'approved']);

  await tab(page, 'Differ').click();
  await expect(row(page, short.utr)).toContainText('₹1,000 less than ₹11,800');
  await page.getByRole('link', { name: 'Open the transfer' }).click();
  await expect(page.getByRole('article')).toContainText(short.utr);

  await page.goBack();
  await tab(page, 'Unknown').click();
  await expect(row(page, stranger)).toContainText('₹250.50');
  await tab(page, 'Already confirmed').click();
  await expect(row(page, exact.utr)).toBeVisible();
});

test('In Hindi on a phone, an unclear file names its line, and a workbook is read', async ({
  openConsole,
}) => {
  const page = await openConsole({ ...phone, locale: 'hi-IN' });
  await page.goto('/admin/#/statement/unknown');
  await choose(page, 'january.csv', statementOf([[newUtr(), '11.800']]));
  await expect(page.getByText('लाइन 2, “11.800”: यह रकम साफ़ नहीं है')).toBeVisible();

  const rows = [
    ['Date', 'Particulars', 'Deposits'],
    [new Date('2026-12-31'), 'INTEREST', 412.5],
  ];
  await choose(page, 'january.xlsx', workbook({ Sheet1: rows }));
  await expect(page.getByText('₹412.50').last()).toBeVisible({ timeout: 30_000 });
  await expect(page.getByText('UTR नहीं है', { exact: true })).toBeVisible();
  await expectAccessible(page);
});
