import { limits } from '@seedha/domain';
import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { describe, expect, test, vi } from 'vitest';
import { readStatement } from '../src/features/billing/statements/read-statement';
import { expectedCredits, sample, statementOf } from './support/statements';
import { workbook, zip } from './support/workbook';

// Some files here are as large as the limits allow.
vi.setConfig({ testTimeout: 180_000 });

const creditsIn = async (file) =>
  (await readStatement(Buffer.from(file))).credits.map(({ date, paise, utr }) => ({
    date,
    paise,
    utr,
  }));
const faultIn = (file) => creditsIn(file).catch((error) => error.details?.fault ?? error);

const UTR = '633612345678';
const NEFT = 'YESBN26343000417';
const ONE_CREDIT = [{ date: '2026-12-02', paise: 11_800_00, utr: UTR }];
const HEADER = ['Date', 'Narration', 'Ref No.', 'Debit', 'Credit', 'Balance'];

function withRow({
  date = '02/12/2026',
  narration = `UPI/${UTR}/DEMO`,
  reference = '',
  debit = '',
  credit = '11800',
}) {
  return stringify([HEADER, [date, narration, reference, debit, credit, '36800']]);
}

describe.each(Object.keys(expectedCredits))('%s gives its credits', (name) => {
  const text = sample(name);
  const rows = parse(text, { relax_column_count: true });
  const width = Math.max(...rows.map((row) => row.length));
  const padded = rows.map((row) => [...row, ...Array(width - row.length).fill('')]);

  test.each([
    ['as the bank wrote it', text],
    ['with a byte-order mark and Windows line ends', `\uFEFF${text.replaceAll('\n', '\r\n')}`],
    ['with old Mac line ends', text.replaceAll('\n', '\r')],
    [
      'as Excel’s Unicode text',
      Buffer.from(`\uFEFF${stringify(rows, { delimiter: '\t' })}`, 'utf16le'),
    ],
    ['with semicolons, under a sep line', `sep=;\n${stringify(rows, { delimiter: ';' })}`],
    ['with tabs', stringify(rows, { delimiter: '\t' })],
    [
      'all quoted, with a space after each comma',
      stringify(rows, { quoted: true, delimiter: ', ' }),
    ],
    ['with its columns reversed', stringify(padded.map((row) => row.toReversed()))],
    ['in lower case, with blank rows between', text.toLowerCase().replaceAll('\n', '\n,,\n')],
  ])('%s', async (_, file) => expect(await creditsIn(file)).toEqual(expectedCredits[name]));
});

describe('a bank that is not among the samples', () => {
  test.each([
    [
      'one signed amount',
      `Booking Date;Transaction Details;Amount (₹);Running Bal.
       2026-12-02;UPI CR ${UTR} DEMO;11.800,00;11.800,00
       2026-12-03;UPI DR 633798761234 DEMO;-500,00;11.300,00`,
    ],
    [
      'Cr and Dr after the amount, and a UTR column',
      `Posting Dt|Payer|UTR Number|Txn Amount
       Dec 2, 2026|Demo Foods|${UTR}|INR 11,800.00 Cr
       Dec 3, 2026|Demo Rent|633798761234|INR 500.00 Dr`,
    ],
    [
      'a type before the amount, and the value date first',
      `value_date,txn_date,txn_type,remarks,reference_id,amount_inr
       04.12.2026,02.12.2026,Credit,From Demo Foods,="${UTR}",11800
       04.12.2026,03.12.2026,Debit,Rent,="633798761234",500`,
    ],
    [
      'Hindi headings, an opening balance and a total',
      `दिनांक,विवरण,निकासी,जमा,शेष
       01-12-26,Opening Balance,,25000,25000
       02-12-26,IMPS${UTR} डेमो,-,"₹ 11,800",36800
       ,कुल,0,11800,`,
    ],
    [
      'one column for withdrawals and deposits, above small print full of commas',
      `Date,Narration,Withdrawal (Dr)/ Deposit (Cr)
02-12-2026,UPI/DEMO/${UTR}/AD,"11,800.00(Cr)"
03-12-2026,ATM,500.00(Dr)
Registered office, 3rd Floor, Demo Towers, Sample Nagar, Pune 411001`,
    ],
    [
      'a header on every page, in another order',
      `Date,Particulars,Money Out,Money In
       01DEC2026,CHARGES,59.00,
       Page 1 of 2
       Date,Particulars,Money In,Money Out
       02DEC2026,UPI/RRN ${UTR}/DEMO,11800.00,
       02DEC2026,Page Total,11800.00,59.00`,
    ],
  ])('%s', async (_, file) => expect(await creditsIn(file)).toEqual(ONE_CREDIT));
});

describe('the UTR', () => {
  test.each([
    ['past a phone number in a UPI ID', `UPI-DEMO-919000012345@YBL-YESB0000001-${UTR}-AD`, '', UTR],
    ['past a number in the remarks', `UPI/DEMO/111122223333/YES BANK/${UTR}/YBL1`, '', UTR],
    ['past a UTR that the payer typed as a remark', `UPI/${UTR}/UTR 111122223333`, '', UTR],
    ['past an account number', `NEFT-${NEFT}-DEMO-222687755194`, '', NEFT],
    ['in a reference column, padded', 'IMPS FROM DEMO', `0000${UTR}`, UTR],
    ['beside a rounded reference', `IMPS-${UTR}-DEMO`, '6.33612E+11', UTR],
    ['of an unusual shape, after NEFT', 'NEFT/CMS4401234567/DEMO', '', 'CMS4401234567'],
    ['in a narration of two lines', `UPI/DEMO\n/${UTR}`, '', UTR],
    ['is none for interest', 'INT.PD:123456789012:01-10-2026', '000000000000000', null],
    ['is none for a cheque', 'CHQ DEP DEMO', '0000000000123456', null],
    ['is not the bank’s own number', 'UPI/DEMO/REEL', 'UPI-633664252523', null],
    ['is none where two are as likely', 'UPI/DEMO/111122223333/444455556666', '', null],
  ])('%s', async (_, narration, reference, utr) => {
    expect(await creditsIn(withRow({ narration, reference }))).toMatchObject([{ utr }]);
  });
});

test.each([
  { date: '2/12/26 9:05 PM' },
  { date: '2nd December, 2026' },
  { date: '2026-12-01T19:00:00Z' },
  { credit: 'Rs. 11,800/-' },
  { credit: '11\u00a0800,00' },
  { credit: '+11800.000' },
  { credit: '１１８００' },
])('%o is understood', async (cells) =>
  expect(await creditsIn(withRow(cells))).toEqual(ONE_CREDIT),
);

test('a reversed credit is not money in, and a statement may have no rows', async () => {
  expect(await creditsIn(withRow({ credit: '(11,800.00)' }))).toEqual([]);
  expect(await creditsIn(HEADER.join())).toEqual([]);
});

describe('what could be misread is refused, naming the line', () => {
  test.each([
    [{ date: '12/18/2026' }, 'date_unreadable', '12/18/2026'],
    [{ date: '31/11/2026' }, 'date_unreadable', '31/11/2026'],
    [{ date: '26-12-02' }, 'date_unreadable', '26-12-02'],
    [{ date: '46358' }, 'date_unreadable', '46358'],
    [{ date: '' }, 'date_missing'],
    [{ date: '########', credit: '########' }, 'date_unreadable', '########'],
    [{ credit: '11.800' }, 'amount_unreadable', '11.800'],
    [{ credit: '1.18E+04' }, 'amount_unreadable', '1.18E+04'],
    [{ credit: '#VALUE!' }, 'amount_unreadable', '#VALUE!'],
    [{ credit: '' }, 'amount_missing'],
    [{ credit: '', debit: '0.00' }, 'amount_missing'],
    [{ debit: '5' }, 'both_directions'],
    [{ narration: 'IMPS DEMO', reference: '6.33612E+11' }, 'reference_rounded', '6.33612E+11'],
  ])('%o', async (cells, cause, value) => {
    expect(await faultIn(withRow(cells))).toEqual({ cause, line: 2, value });
  });

  const [axis, kotak] = [sample('axis.csv'), sample('kotak.csv')];
  const withoutColumn = (text, position) =>
    stringify(parse(text, { relax_column_count: true }).map((row) => row.toSpliced(position, 1)));

  test.each([
    ['a bare comma in a narration', axis.replace('KESAR DEMO', 'KESAR, DEMO'), 'extra_cells', 8],
    ['a quotation mark that never closes', axis.replace(',NEFT/Y', ',"NEFT/Y'), 'stray_quote', 8],
    [
      'quotation marks that swallow a row',
      axis.replace(',NEFT/Y', ',"NEFT/Y').replace('BANK/PAYOUT', 'BANK/PAYOUT"'),
      'stray_quote',
      8,
    ],
    ['a download that broke off', axis.slice(0, axis.indexOf('5000.00,335')), 'cut_short', 11],
    ['two credit columns', axis.replace(',SOL', ',Credit'), 'column_repeated', 5],
    ['a Dr / Cr that is the balance’s', withoutColumn(kotak, 6), 'direction_unknown', 7],
    [
      'one row without its Dr / Cr',
      kotak.replace('"58,000.00",CR', '"58,000.00",'),
      'direction_unknown',
      9,
    ],
  ])('%s', async (_, file, cause, line) =>
    expect(await faultIn(file)).toMatchObject({ cause, line }),
  );

  test.each([
    ['nothing', '', 'empty'],
    ['a PDF', '%PDF-1.7\n', 'not_a_table'],
    ['an old or locked workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'not_a_table'],
    ['one endless line', ','.repeat(1_000_000), 'not_a_table'],
    ['another table', 'Name,Phone\nDemo,9000012345', 'no_statement_header'],
    ['another zip', zip({ 'notes.txt': 'Hello' }), 'damaged'],
    ['half a workbook', workbook({ Sheet1: [HEADER] }).subarray(0, 300), 'damaged'],
  ])('%s', async (_, file, cause) => expect(await faultIn(file)).toEqual({ cause }));
});

describe('a workbook', () => {
  const lateOn = (day) => new Date(`${day}T23:59:00Z`);

  test('gives the credits of every sheet, from date and number cells', async () => {
    const file = workbook({
      Cover: [['Statement of account']],
      December: [HEADER, [lateOn('2026-12-02'), 'IMPS DEMO', Number(UTR), null, 11800, 36800]],
      January: [[], HEADER, [new Date('2027-01-04'), `NEFT/${NEFT}`, null, null, 0.1 + 0.2, 1]],
    });
    expect(await creditsIn(file)).toEqual([
      ...ONE_CREDIT,
      { date: '2027-01-04', paise: 30, utr: NEFT },
    ]);
  });

  test('names the sheet of a fault', async () => {
    const file = workbook({
      Cover: [],
      June: [[], HEADER, ['02/06/2026', 'UPI', null, null, 'ten']],
    });
    expect(await faultIn(file)).toEqual({
      cause: 'amount_unreadable',
      sheet: 'June',
      line: 3,
      value: 'ten',
    });
  });

  test.each([
    [
      'claims gigabytes',
      () => zip({ 'xl/workbook.xml': Buffer.alloc(100 * 2 ** 20) }, { claimedSize: 2 ** 31 }),
    ],
    [
      'has one cell in the far corner',
      () => workbook({ Sheet1: '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>' }),
    ],
  ])('that %s is refused', async (_, file) => {
    expect(await faultIn(file())).toEqual({ cause: 'unpacks_too_large' });
  });
});

test('100,000 rows are read, and one more row or byte than the limits is refused', async () => {
  const full = statementOf(Array.from({ length: limits.importRows }, (_, n) => [7e11 + n, '1']));
  expect(await creditsIn(`${full}\n,Total,,100000`)).toHaveLength(limits.importRows);
  expect(await faultIn(`${full}\n05/01/2027,CASH,,1`)).toEqual({ cause: 'too_many_rows' });
  expect(await faultIn(Buffer.alloc(limits.importBytes + 1))).toEqual({ cause: 'too_large' });
});
