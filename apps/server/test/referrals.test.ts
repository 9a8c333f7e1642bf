import { expect, test } from 'vitest';
import { dataOf } from '../src/sample/person';
import { useServer } from './support/server';

const world = useServer();

const referralsOf = (person) => dataOf(person.api.GET('/me/referrals'));
const statusesOf = async (person) =>
  (await referralsOf(person)).items.map((referral) => referral.status);
const chooseRole = (person, referralCode) =>
  person.api.PUT('/me/role', {
    body: { role: 'creator', consent: true, adult: true, referralCode },
  });
const payTo = (person, upiId) =>
  person.api.PUT('/me/payout-details', { body: { method: 'upi', upiId, holderName: 'Made Up' } });

async function decide(referrer, decision) {
  const params = { path: { referralId: (await referralsOf(referrer)).items[0].id } };
  return (await world.actors.admin()).api.POST(`/admin/referrals/{referralId}/${decision}`, {
    params,
    body: { reason: 'Staged' },
  });
}

async function flagsOf(referee) {
  const { items } = await dataOf((await world.actors.admin()).api.GET('/admin/referrals'));
  return items.find((referral) => referral.referee.phone === referee.phone).flags;
}

test('a first paid deal qualifies, the admin marks it, and the reward is paid once', async () => {
  const referrer = await world.actors.brand();
  const creator = await world.actors.creator({
    referralCode: (await referralsOf(referrer)).link,
    name: 'Nisha',
  });
  await world.actors.deal('approved', { creator, campaign: { type: 'barter' } });
  await world.actors.deal('approved', { creator });
  expect(await statusesOf(referrer)).toEqual(['joined']);
  await expect(decide(referrer, 'reward')).toBeRefused('not_found');

  await world.actors.deal('paid', { creator });
  expect(await flagsOf(creator)).toEqual([]);
  await Promise.all([decide(referrer, 'reward'), decide(referrer, 'reward')]);
  await expect(decide(referrer, 'decline')).toBeRefused('already_decided');
  await world.actors.deal('paid', { creator });
  await payTo(referrer, 'rewarded@oksbi');

  await expect
    .poll(async () => (await referralsOf(referrer)).items)
    .toMatchObject([
      { name: 'Nisha', status: 'rewarded', payout: { status: 'sent', amountPaise: 500_00 } },
    ]);
  expect(await dataOf(referrer.api.GET('/me/earnings'))).toMatchObject({
    paidPaise: 500_00,
    items: [{ dealId: null, brand: null }],
  });
});

test('a referred brand qualifies by paying, and a declined referral pays nothing', async () => {
  const referrer = await world.actors.creator();
  const brand = await world.actors.brand({
    referralCode: (await referralsOf(referrer)).code.toLowerCase(),
  });
  await world.actors.deal('paid', { brand });
  expect(await statusesOf(referrer)).toEqual(['qualified']);
  await decide(referrer, 'decline');
  expect((await referralsOf(referrer)).items).toMatchObject([
    { name: 'Masala Mill', status: 'declined', payout: null },
  ]);
});

test('nobody can refer themselves, by their own code or by moving their Instagram to a second number', async () => {
  const referrer = await world.actors.creator({ instagram: { username: 'same_person' } });
  const { code } = await referralsOf(referrer);
  await chooseRole(referrer, code);
  expect(await statusesOf(referrer)).toEqual([]);

  await world.actors.connectInstagram(referrer, { username: 'a_spare' });
  await world.actors.deal('paid', {
    creator: await world.actors.creator({
      referralCode: code,
      instagram: { username: 'same_person' },
    }),
  });
  expect(await statusesOf(referrer)).toEqual(['declined']);
});

test('an unknown code is refused beside its field, and the role stays unchosen', async () => {
  const newcomer = await world.actors.user(null);
  await expect(chooseRole(newcomer, 'ZZZZZZZ')).toBeRefused('invalid_input', {
    fields: [{ field: 'referralCode', code: 'referral_code_invalid' }],
  });
  expect((await dataOf(newcomer.api.GET('/me'))).account.role).toBeNull();
});

test('the admin sees every sign of a staged deal', async () => {
  const brand = await world.actors.brand();
  const referralCode = (await referralsOf(brand)).code;
  const creators = [
    await world.actors.creator({ referralCode }),
    await world.actors.creator({ referralCode }),
  ];
  for (const creator of creators) {
    await payTo(creator, 'one.account@ybl');
    await world.actors.deal('paid', { brand, creator, campaign: { budget: '1999' } });
  }
  expect(await flagsOf(creators[1])).toEqual([
    'small_deal',
    'deal_with_referrer',
    'repeated_brand',
    'shared_payout_account',
  ]);
});
