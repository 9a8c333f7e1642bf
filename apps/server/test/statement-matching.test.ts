import { randomUUID } from 'node:crypto';
import { API_PREFIX, FILE_BODY_TYPE, fileBody } from '@seedha/api';
import { limits } from '@seedha/domain';
import { afterEach, expect, test, vi } from 'vitest';
import { Confirmations } from '../src/features/billing/transfers/confirmations.service';
import { as, times } from './support/calls';
import { expectBooksToAgree } from './support/money';
import { newUtr } from './support/people';
import { useServer } from './support/server';
import { statementOf } from './support/statements';
import { desk, reportTransfer } from './support/transfers';

const world = useServer();
afterEach(() => expectBooksToAgree(world));

async function match(file) {
  const { api } = await world.actors.admin();
  return (await api.POST('/admin/bank-statements/match', fileBody(new Blob([file])))).data;
}

async function confirm(credits) {
  const matches = credits.map(({ transferId, paise }) => ({ transferId, receivedPaise: paise }));
  const { items } = await (await desk(world)).confirmMatches({ matches });
  return items.map(({ outcome }) => outcome);
}

/** For ₹11,800, less any TDS. */
async function waiting(tds) {
  const deal = await world.actors.deal('approved');
  const extra = tds && { tds: { tan: 'MUMZ12345A', lines: [{ dealId: deal.id, amount: tds }] } };
  return { deal, ...(await reportTransfer(world, deal.brand, [deal.id], extra)) };
}

const statusOf = async ({ deal }) => (await as(deal.brand).getDeal({ dealId: deal.id })).status;
const ledger = () => world.db.selectFrom('ledger').selectAll().execute();

test('a statement sorts its credits, its matches are confirmed together, and a second import changes nothing', async () => {
  const [exact, lessTds, short, absent] = [
    await waiting(),
    await waiting('1000'),
    await waiting(),
    await waiting(),
  ];
  const stranger = newUtr();
  const file = statementOf([
    [exact.utr, '11800.00'],
    [lessTds.utr, '10800.00'],
    [short.utr, '11799.99'],
    [stranger, '11800.00'],
    [absent.utr, '', '11800.00'],
  ]);

  const report = await match(file);
  expect(report).toMatchObject({
    period: { from: '2027-01-05', to: '2027-01-05' },
    matches: {
      count: 2,
      paise: 22_600_00,
      items: [
        { transferId: exact.id, line: 2, payerName: exact.payer.legalName },
        { transferId: lessTds.id },
      ],
    },
    differences: {
      items: [{ transferId: short.id, finding: 'amount_differs', expectedPaise: 11_800_00 }],
    },
    confirmed: { count: 0 },
    unknown: { items: [{ utr: stranger }] },
  });
  expect(await statusOf(exact)).toBe('approved');

  expect(await confirm(report.matches.items)).toEqual(['settled', 'settled']);
  expect(await Promise.all([exact, lessTds, short, absent].map(statusOf))).toEqual([
    'paid',
    'paid',
    'approved',
    'approved',
  ]);

  await world.jobsDone();
  const books = await ledger();
  expect(await match(file)).toMatchObject({
    matches: { count: 0 },
    confirmed: { count: 2, paise: 22_600_00 },
  });
  await confirm(report.matches.items);
  expect(await ledger()).toHaveLength(books.length);
});

test('a UTR that is on two rows is never a match, even when one is its return', async () => {
  const [twice, returned] = await times(2, () => waiting());
  const { matches, differences } = await match(
    statementOf([
      [twice.utr, '11800'],
      [returned.utr, '11800'],
      [twice.utr, '11800'],
      [returned.utr, '', '11800'],
    ]),
  );
  expect(matches.count).toBe(0);
  expect(differences.items.map(({ finding }) => finding)).toEqual(Array(3).fill('utr_repeated'));
});

test('a transfer confirmed with another amount differs, and a rejected one is unknown', async () => {
  const [mistyped, rejected] = await times(2, () => waiting());
  await (await desk(world)).confirmTransfer({ transferId: mistyped.id, received: '11,080' });
  await (await desk(world)).rejectTransfer({ transferId: rejected.id, reason: 'Not found' });
  expect(
    await match(
      statementOf([
        [mistyped.utr, '11800'],
        [rejected.utr, '11800'],
      ]),
    ),
  ).toMatchObject({
    differences: {
      items: [{ isConfirmed: true, finding: 'amount_differs', expectedPaise: 11_080_00 }],
    },
    unknown: { items: [{ utr: rejected.utr }] },
  });
});

test('each row has its own outcome, and one that fails stops no other', async () => {
  const [broken, rejected, short, good] = await times(4, () => waiting());
  await (await desk(world)).rejectTransfer({ transferId: rejected.id, reason: 'Not found' });
  vi.spyOn(world.get(Confirmations), 'confirm').mockRejectedValueOnce(
    new Error('A planned outage'),
  );
  const rows = [broken, rejected, { transferId: randomUUID() }, { ...short, paise: 100 }, good];

  expect(await confirm(rows.map((row) => ({ paise: 11_800_00, ...row })))).toEqual([
    'failed',
    'already_decided',
    'not_found',
    'short',
    'settled',
  ]);
  expect([await statusOf(broken), await statusOf(good)]).toEqual(['approved', 'paid']);
  await expect(confirm(Array(limits.bulkRows + 1).fill({ ...good, paise: 1 }))).toBeRefused(
    'invalid_input',
  );
});

test('a long statement counts every credit, lists the first, and still finds its last row', async () => {
  const last = await waiting();
  const strangers = Array.from({ length: 5000 }, (_, n) => [7e11 + n, '1']);
  const { matches, unknown } = await match(statementOf([...strangers, [last.utr, '11800']]));
  expect(matches.items).toMatchObject([{ transferId: last.id, line: 5002 }]);
  expect(unknown).toMatchObject({ count: 5000, paise: 5000_00 });
  expect(unknown.items).toHaveLength(limits.bulkRows);
});

test('a bad file is refused with its line, and a large one with the limit', async () => {
  await expect(match(statementOf([[newUtr(), '11.800']]))).toBeRefused('table_unreadable', {
    fault: { cause: 'amount_unreadable', line: 2, value: '11.800' },
  });
  const large = Buffer.alloc(limits.importBytes + 1);
  await expect(match(large)).toBeRefused('file_too_large', { limit: limits.importBytes });

  const withoutLength = await fetch(`${world.url}${API_PREFIX}/admin/bank-statements/match`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${(await world.actors.admin()).token}`,
      'content-type': FILE_BODY_TYPE,
    },
    body: new Blob([large]).stream(),
    duplex: 'half',
  });
  expect(await withoutLength.json()).toMatchObject({ code: 'file_too_large' });
});

test('the OpenAPI document says that the body is a file', async () => {
  const { paths } = await (await fetch(`${world.url}/api/openapi.json`)).json();
  expect(paths['/admin/bank-statements/match'].post.requestBody.content).toEqual({
    [FILE_BODY_TYPE]: { schema: { type: 'string', format: 'binary' } },
  });
});
