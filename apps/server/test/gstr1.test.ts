import { addDays, financialYear, gstr1Files, istDay } from '@seedha/domain';
import { beforeAll, expect, test } from 'vitest';
import { Dice } from '../src/local/dice';
import { signIn } from '../src/sample/person';
import { bytesAt, credit, csvAt, invoiceOf, moveClockTo, paiseOf } from './support/books';
import { expectBooksToAgree } from './support/money';
import { billingIn, gstinIn } from './support/people';
import { useServer } from './support/server';
import { desk } from './support/transfers';

const world = useServer();
const dice = new Dice(`gstr1 ${process.env.SEED ?? 46}`);

/** A year far enough ahead that the clock only moves forward. */
const YEAR = financialYear(new Date()) + 2;
const YY = String(YEAR).slice(2);

const link = async (month, file) => (await desk(world)).linkGstr1File({ month, file });
const sum = (rows, amountOf) => rows.reduce((total, row) => total + amountOf(row), 0);
const column = (rows, heading) => sum(rows, (row) => paiseOf(row[heading]));

let buyers, creator;
beforeAll(async () => {
  const brandIn = (state, gstin) =>
    world.actors.brand({ gstin, billing: billingIn(state, 'श्री फ़ूड्स') });
  buyers = {
    registeredHere: await brandIn('29', gstinIn('29')),
    registeredAway: await brandIn('27', gstinIn('27')),
    here: await brandIn('29'),
    away: await brandIn('07'),
  };
});

/** Sessions and Instagram links do not last a year, so people come back or are new. */
async function arrive(at) {
  moveClockTo(world, at);
  creator = await world.actors.creator();
  for (const buyer of Object.values(buyers))
    await buyer.api
      .GET('/me')
      .catch(async () => Object.assign(buyer, await signIn(world.actors.site, buyer.phone)));
}

const invoice = (brand, budget) =>
  world.actors.deal('approved', { brand, creator, campaign: { budget } });

test('each document lands in its table, under the offline tool’s columns', async () => {
  const month = `${YEAR}-06`;
  await arrive(`${month}-05T00:00:00`);
  await credit(world, await invoice(buyers.registeredHere, '4500.50'), '500');
  // With tax, these two come to a paisa over ₹1 lakh and to exactly ₹1 lakh.
  await credit(world, await invoice(buyers.away, '84745.77'), '1000');
  await credit(world, await invoice(buyers.away, '84745.76'), '745.76');
  await invoice(buyers.here, '2 lakh');

  const files = {};
  for (const file of gstr1Files)
    files[file] = (await bytesAt(world, link(month, file)))
      .toString()
      .slice(1)
      .trim()
      .split('\r\n');
  const [INV, CRN] = ['INV', 'CRN'].map((series) => `${series}/${YY}-${Number(YY) + 1}/00000`);
  const sacHeadings =
    'HSN,Description,UQC,Total Quantity,Total Value,Rate,Taxable Value,Integrated Tax Amount,Central Tax Amount,State/UT Tax Amount,Cess Amount';
  expect(files).toEqual({
    b2b: [
      'GSTIN/UIN of Recipient,Receiver Name,Invoice Number,Invoice date,Invoice Value,Place Of Supply,Reverse Charge,Applicable % of Tax Rate,Invoice Type,E-Commerce GSTIN,Rate,Taxable Value,Cess Amount',
      `${gstinIn('29')},श्री फ़ूड्स,${INV}1,05-Jun-${YY},5310.60,29-Karnataka,N,,Regular B2B,,18,4500.50,0.00`,
    ],
    b2cl: [
      'Invoice Number,Invoice date,Invoice Value,Place Of Supply,Applicable % of Tax Rate,Rate,Taxable Value,Cess Amount,E-Commerce GSTIN',
      `${INV}2,05-Jun-${YY},100000.01,07-Delhi,,18,84745.77,0.00,`,
    ],
    b2cs: [
      'Type,Place Of Supply,Applicable % of Tax Rate,Rate,Taxable Value,Cess Amount,E-Commerce GSTIN',
      'OE,07-Delhi,,18,84000.00,0.00,',
      'OE,29-Karnataka,,18,200000.00,0.00,',
    ],
    cdnr: [
      'GSTIN/UIN of Recipient,Receiver Name,Note Number,Note Date,Note Type,Place Of Supply,Reverse Charge,Note Supply Type,Note Value,Applicable % of Tax Rate,Rate,Taxable Value,Cess Amount',
      `${gstinIn('29')},श्री फ़ूड्स,${CRN}1,05-Jun-${YY},C,29-Karnataka,N,Regular B2B,590.00,,18,500.00,0.00`,
    ],
    cdnur: [
      'UR Type,Note Number,Note Date,Note Type,Place Of Supply,Note Value,Applicable % of Tax Rate,Rate,Taxable Value,Cess Amount',
      `B2CL,${CRN}2,05-Jun-${YY},C,07-Delhi,1180.00,,18,1000.00,0.00`,
    ],
    hsn_b2b: [
      sacHeadings,
      '998361,Advertising services,NA,0,4720.60,18,4000.50,0.00,360.05,360.05,0.00',
    ],
    hsn_b2c: [
      sacHeadings,
      '998361,Advertising services,NA,0,433940.01,18,367745.77,30194.24,18000.00,18000.00,0.00',
    ],
    docs: [
      'Nature of Document,Sr. No. From,Sr. No. To,Total Number,Cancelled',
      `Invoices for outward supply,${INV}1,${INV}4,4,0`,
      `Credit Note,${CRN}1,${CRN}3,3,0`,
    ],
  });
});

async function tradeAt(at, earlier) {
  await arrive(at);
  const paise = Math.floor(dice.between(1000_00, dice.pick([9000_00, 3_00_000_00])));
  const deal = await invoice(dice.pick(Object.values(buyers)), (paise / 100).toFixed(2));
  if (dice.chance(0.4)) await world.actors.pay(deal.brand, [deal.id]);
  earlier.push(deal);
  if (dice.chance(0.6)) await credit(world, dice.pick(earlier), dice.between(1, 40).toFixed(2));
  return deal;
}

test(
  'over a random year across 31 March, each month’s totals equal the ledger’s',
  { timeout: 300_000 },
  async () => {
    const months = Array.from({ length: 12 }, (_, n) =>
      istDay(new Date(Date.UTC(YEAR, 9 + n, 15))).slice(0, 7),
    );
    const deals = [];
    for (const month of months) {
      // Both fall on the same day in UTC, and in different months in India.
      await tradeAt(`${addDays(`${month}-01`, -1)}T23:50:00`, deals);
      const first = await tradeAt(`${month}-01T00:00:00`, deals);
      if (month.endsWith('-04')) expect((await invoiceOf(first)).number).toMatch(/\/000001$/);
    }

    const inIndia = new Intl.DateTimeFormat('en-CA', { timeZone: 'Asia/Kolkata' });
    const ledger = await world.db.selectFrom('ledger').selectAll().execute();
    for (const month of [`${YEAR}-09`, ...months]) {
      const entries = ledger.filter(({ at }) => inIndia.format(at).startsWith(month));
      const moved = (side, account, event) =>
        sum(
          entries.filter((entry) => entry[side] === account && entry.event === event),
          (entry) => entry.amountPaise,
        );
      const taxable =
        moved('credit', 'payouts_due', 'invoice') -
        moved('debit', 'credit_notes_expense', 'credit_note');
      const gst =
        moved('credit', 'gst_payable', 'invoice') - moved('debit', 'gst_payable', 'credit_note');
      const documents = entries.filter(
        ({ event }) => event === 'invoice' || event === 'credit_note',
      );
      expect(documents).not.toEqual([]);

      const [b2b, b2cl, b2cs, cdnr, cdnur, sacB2b, sacB2c, docs] = await Promise.all(
        gstr1Files.map((file) => csvAt(world, link(month, file))),
      );
      const sac = [...sacB2b, ...sacB2c];
      const { tables } = await (await desk(world)).getGstr1({ month });
      expect(
        {
          taxable:
            column([...b2b, ...b2cl, ...b2cs], 'Taxable Value') -
            column([...cdnr, ...cdnur], 'Taxable Value'),
          taxableBySac: column(sac, 'Taxable Value'),
          taxableOnScreen: sum(tables, (table) => table.taxablePaise),
          gstBySac: sum(['Integrated', 'Central', 'State/UT'], (tax) =>
            column(sac, `${tax} Tax Amount`),
          ),
          gstOnScreen: sum(tables, (table) => table.igstPaise + table.cgstPaise + table.sgstPaise),
          documents: sum(docs, (row) => Number(row['Total Number'])),
        },
        month,
      ).toEqual({
        taxable,
        taxableBySac: taxable,
        taxableOnScreen: taxable,
        gstBySac: gst,
        gstOnScreen: gst,
        documents: new Set(documents.map((entry) => entry.sourceId)).size,
      });
    }
    await expectBooksToAgree(world);
  },
);
