import { DAY_MS } from '@seedha/domain';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { PaymentGateway } from '../src/features/billing';
import { REFUSED_UPI_ID } from '../src/local/gateway/local-gateway';
import { readCode } from '../src/sample/person';
import { as } from './support/calls';
import {
  callBack,
  expectBooksToAgree,
  orderOf,
  payAtGateway,
  sentByGateway,
} from './support/money';
import { billingIn, UPI } from './support/people';
import { useServer } from './support/server';

const world = useServer();

const DEALS = 3;
const SEED = Number(process.env.SEED ?? 46);

const unlessSettled = (error) => expect(error.problem?.code).toBe('nothing_to_pay');

async function setDetails(creator, upiId) {
  await as(creator).sendPayoutCode();
  await as(creator).savePayoutDetails({
    ...UPI,
    upiId,
    code: await readCode(world.url, creator.phone),
  });
}

async function passDay() {
  world.moveClockBy(DAY_MS);
  await world.sweep('payouts.sweep');
}

const onPayment = (act) => (scene, pick) =>
  scene.payments.length > 0 && act(scene.payments[pick % scene.payments.length]);

/** Each takes a number, by which it picks its payment, or the deals whose bits are set. */
const steps = {
  async start({ brand, dealIds, payments }, pick) {
    const chosen = dealIds.filter((_, bit) => pick & (1 << bit));
    await as(brand)
      .startPayment({ dealIds: chosen })
      .then((made) => payments.push(made), unlessSettled);
  },
  payUnseen: onPayment((payment) => payAtGateway(world, payment)),
  pay: onPayment((payment) => payAtGateway(world, payment).then(() => callBack(world, payment))),
  refuse: onPayment((payment) => world.get(PaymentGateway).markRefused(orderOf(payment))),
  callBack: onPayment((payment) => callBack(world, payment)),
  giveDetails: ({ creator }, pick) => setDetails(creator, `asha${pick}@oksbi`),
  giveWrongDetails: ({ creator }) => setDetails(creator, REFUSED_UPI_ID),
  returnPayout: ({ dealIds }, pick) =>
    sql`update local_gateway.transfers set is_refused = true
      from payout_attempts attempt join payouts on payouts.id = payout_id
      where key = attempt.id::text and deal_id = ${dealIds[pick % DEALS]}
        and attempt.created_at > ${world.clock.now()}::timestamptz - interval '2 days'`.execute(
      world.db,
    ),
  passDay,
};

const pick = fc.integer({ min: 1, max: 2 ** DEALS - 1 });
const stories = fc.record({
  state: fc.constantFrom('29', '27'),
  // Together they must fit the cap on one online payment.
  amounts: fc.array(fc.integer({ min: 1_00, max: 1_00_000_00 }), {
    minLength: DEALS,
    maxLength: DEALS,
  }),
  openedFor: fc.array(pick, { minLength: 1, maxLength: 4 }),
  events: fc.array(fc.tuple(fc.constantFrom(...Object.keys(steps)), pick), {
    minLength: 10,
    maxLength: 20,
  }),
});

async function play({ state, amounts, openedFor, events }) {
  const brand = await world.actors.brand({ billing: billingIn(state) });
  const creator = await world.actors.creator();
  const scene = { brand, creator, dealIds: [], payments: [] };
  for (const paise of amounts) {
    const campaign = { budget: (paise / 100).toFixed(2) };
    scene.dealIds.push((await world.actors.deal('approved', { brand, creator, campaign })).id);
  }
  for (const [step, picked] of [...openedFor.map((deals) => ['start', deals]), ...events]) {
    await steps[step](scene, picked);
    await expectBooksToAgree(world);
  }
  return scene;
}

/** Every order is paid and the creator's details are right. */
async function finish(scene) {
  for (let bit = 0; bit < DEALS; bit++) await steps.start(scene, 1 << bit);
  for (const index of scene.payments.keys()) await steps.pay(scene, index);
  await setDetails(scene.creator, UPI.upiId);
  for (let day = 0; day < 2; day++) {
    await passDay();
    await world.jobsDone();
  }
}

test(
  'whatever happens, the ledger agrees with the records and the creator gets every paisa once',
  { timeout: 300_000 },
  async () => {
    const property = fc.asyncProperty(stories, async (story) => {
      const scene = await play(story);
      await finish(scene);
      await expect
        .poll(() => Promise.all(scene.dealIds.map((dealId) => sentByGateway(world, dealId))))
        .toEqual(story.amounts.map((paise) => [paise]));
      await world.jobsDone();
      await expectBooksToAgree(world);

      const { rows } = await sql`select
      (select sum(amount_paise) from local_gateway.orders where is_paid)
        - (select coalesce(sum(amount_paise), 0) from local_gateway.transfers where not is_refused)
        - (select sum(total_paise - subtotal_paise) from invoices) as beyond_gst`.execute(world.db);
      expect(Number(rows[0].beyondGst)).toBe(0);
    });
    await fc.assert(property, { seed: SEED, numRuns: 6, endOnFailure: true });
  },
);

test.each(['ledger', 'invoices', 'settlements', 'offers', 'deal_history', 'admin_log'])(
  'the database itself refuses to change or delete rows of %s',
  async (name) => {
    const table = (await world.db.introspection.getTables()).find((found) => found.name === name);
    const column = sql.id(table.columns.at(-1).name);
    for (const statement of [
      sql`update ${sql.id(name)} set ${column} = ${column}`,
      sql`delete from ${sql.id(name)}`,
    ])
      await expect(statement.execute(world.db)).rejects.toThrow(`${name} is append-only`);
  },
);
