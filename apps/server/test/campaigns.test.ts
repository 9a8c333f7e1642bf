import { randomUUID } from 'node:crypto';
import { addDays } from '@seedha/domain';
import { beforeAll, describe, expect, test } from 'vitest';
import { as, noticesOf, times } from './support/calls';
import { joinTeam } from './support/people';
import { useServer } from './support/server';

const world = useServer();

let brand;
beforeAll(async () => {
  brand = await world.actors.brand();
});

const edit = (campaignId, fields) =>
  as(brand).updateCampaign({ campaignId, ...world.actors.campaignFields(fields) });

async function applicantTo(campaignId, application) {
  const creator = await world.actors.creator();
  return { creator, applicationId: await world.actors.apply(creator, campaignId, application) };
}

/** The screen gives the same reason that applying does. */
async function expectBlocked(creator, campaignId, reason) {
  expect((await as(creator).getCampaign({ campaignId })).applyBlock).toBe(reason);
  await expect(as(creator).apply({ campaignId, note: 'Once more' })).toBeRefused(reason);
}

async function feedOf(creator, filters) {
  const { items } = await as(creator).getFeed({ limit: 100, ...filters });
  return items.map((campaign) => campaign.id);
}

describe('publishing', () => {
  test('a draft is invisible to creators, and goes live only when complete', async () => {
    const creator = await world.actors.creator();
    const campaignId = await world.actors.campaign(brand, { publish: false, budget: '' });
    await expect(as(creator).getCampaign({ campaignId })).toBeRefused('not_found');
    await expect(as(creator).apply({ campaignId })).toBeRefused('not_found');
    await expect(as(brand).publishCampaign({ campaignId })).toBeRefused('invalid_input', {
      fields: [{ field: 'budget', code: 'required' }],
    });
    expect(await feedOf(creator)).not.toContain(campaignId);

    await edit(campaignId, { budget: '1.5 लाख' });
    await as(brand).publishCampaign({ campaignId });
    expect((await as(creator).getCampaign({ campaignId })).budgetPaise).toBe(1_50_000_00);
    await expect(as(brand).deleteCampaign({ campaignId })).toBeRefused('campaign_published');
  });

  test('sending the form again after a lost reply makes one draft, with the latest budget', async () => {
    const form = { requestKey: randomUUID(), publish: false };
    const campaignId = await world.actors.campaign(brand, { ...form, budget: '100000' });
    const again = { ...form, budget: '10000', publish: true };
    expect(await world.actors.campaign(brand, again)).toBe(campaignId);
    expect(await world.actors.campaign(brand, { ...form, budget: '5' })).toBe(campaignId);
    expect((await as(brand).getBrandCampaign({ campaignId })).budgetPaise).toBe(10_000_00);
  });

  test('the feed filters, and its pages neither repeat nor skip', async () => {
    const creator = await world.actors.creator();
    const filters = { category: 'gaming', type: 'barter' };
    const wanted = await times(5, () => world.actors.campaign(brand, filters));
    await world.actors.campaign(brand, { category: 'gaming' });
    await world.actors.campaign(brand, { type: 'barter' });

    const seen = [];
    let cursor;
    do {
      const page = await as(creator).getFeed({ ...filters, limit: 2, cursor });
      seen.push(...page.items.map((campaign) => campaign.id));
      cursor = page.nextCursor;
    } while (cursor);
    expect(seen.toSorted()).toEqual(wanted.toSorted());
  });
});

describe('applying', () => {
  test('a creator applies once, and the brand is told once', async () => {
    const campaignId = await world.actors.campaign(brand, { title: 'Told once' });
    const { creator, applicationId } = await applicantTo(campaignId);
    expect(await world.actors.apply(creator, campaignId)).toBe(applicationId);
    expect((await as(creator).listWork({ tab: 'applied' })).items).toMatchObject([
      { applicationId },
    ]);
    const told = await noticesOf(brand, 'application_received');
    expect(told.filter((notice) => notice.body === 'Told once')).toHaveLength(1);
    await expectBlocked(creator, campaignId, 'already_applied');
  });

  test('the unverified, the too small and the brand’s own team are told why they cannot', async () => {
    const campaignId = await world.actors.campaign(brand, { minFollowers: 10_000 });
    const withFollowers = (followers) => world.actors.creator({ instagram: { followers } });
    await expectBlocked(
      await world.actors.creator({ instagram: null }),
      campaignId,
      'creator_unverified',
    );
    await expectBlocked(await withFollowers(9999), campaignId, 'too_few_followers');
    const teammate = await joinTeam(world, brand, 'viewer', await withFollowers(50_000));
    await expectBlocked(teammate, campaignId, 'own_brand');
    expect(await as(await withFollowers(10_000)).apply({ campaignId })).toHaveProperty('id');
  });

  test('a deadline is open at 23:59 IST and closed at midnight', async () => {
    const deadline = addDays(world.clock.today(), 1);
    const campaignId = await world.actors.campaign(brand, { deadline });
    const [punctual, late] = await times(2, () => world.actors.creator());

    world.clock.moveTo(new Date(`${deadline}T23:59:00+05:30`));
    expect(await feedOf(late)).toContain(campaignId);
    const applicationId = await world.actors.apply(punctual, campaignId);

    world.clock.moveTo(new Date(`${addDays(deadline, 1)}T00:00:00+05:30`));
    await expectBlocked(late, campaignId, 'deadline_passed');
    expect(await feedOf(late)).not.toContain(campaignId);
    const dealId = await world.actors.accept(brand, applicationId);
    expect((await as(brand).getDeal({ dealId })).dueOn).toBe(addDays(deadline, 8));
  });

  test('closing stops new applications, and those waiting can still be accepted', async () => {
    const campaignId = await world.actors.campaign(brand);
    const { applicationId } = await applicantTo(campaignId);
    await as(brand).closeCampaign({ campaignId });
    await expectBlocked(await world.actors.creator(), campaignId, 'campaign_closed');
    expect(await as(brand).acceptApplication({ applicationId, version: 1 })).toHaveProperty('id');
  });

  test('withdrawing and rejecting are final', async () => {
    const campaignId = await world.actors.campaign(brand);
    const [leaver, loser] = await times(2, () => applicantTo(campaignId));
    await times(2, () =>
      as(leaver.creator).withdrawApplication({ applicationId: leaver.applicationId }),
    );
    await times(2, () => as(brand).rejectApplication({ applicationId: loser.applicationId }));

    for (const { creator, applicationId } of [leaver, loser]) {
      await expect(world.actors.accept(brand, applicationId)).toBeRefused('application_decided');
      await expectBlocked(creator, campaignId, 'already_applied');
    }
    expect((await as(brand).getBrandCampaign({ campaignId })).applicantsWaiting).toBe(0);
    expect(await noticesOf(loser.creator, 'application_rejected')).toHaveLength(1);
  });

  test('a full campaign is closed until a cancellation frees one slot', async () => {
    const campaignId = await world.actors.campaign(brand, { slots: 2 });
    const { applicationId } = await applicantTo(campaignId);
    const [deal] = await times(2, () => world.actors.deal('in_progress', { brand, campaignId }));
    await expectBlocked(await world.actors.creator(), campaignId, 'campaign_full');
    await expect(world.actors.accept(brand, applicationId)).toBeRefused('campaign_full');
    await expect(edit(campaignId, { slots: 1 })).toBeRefused('slots_below_deals', { limit: 2 });

    await times(2, () => as(deal.creator).cancelDeal({ dealId: deal.id, reason: 'I am unwell' }));
    expect((await as(brand).getBrandCampaign({ campaignId })).slotsTaken).toBe(1);
    expect(await as(brand).acceptApplication({ applicationId, version: 1 })).toHaveProperty('id');
  });
});

describe('offers', () => {
  const amountOf = async (dealId) => (await as(brand).getDeal({ dealId })).amountPaise;

  test('a deal is worth the budget when paid, the quote when open and nothing when barter', async () => {
    const amounts = {};
    for (const type of ['paid', 'open', 'barter']) {
      const campaignId = await world.actors.campaign(brand, { type });
      const { applicationId } = await applicantTo(campaignId, { quote: '₹12.5k' });
      amounts[type] = await amountOf(await world.actors.accept(brand, applicationId));
    }
    expect(amounts).toEqual({ paid: 10_000_00, open: 12_500_00, barter: 0 });
    await expect(applicantTo(await world.actors.campaign(brand, { type: 'open' }))).toBeRefused(
      'invalid_input',
      { fields: [{ field: 'quote', code: 'required' }] },
    );
  });

  test('a lowered budget binds nobody who has not agreed to it, and no deal already made', async () => {
    const { id: earlierDeal, campaignId } = await world.actors.deal('in_progress', { brand });
    const { creator, applicationId } = await applicantTo(campaignId);
    await edit(campaignId, { budget: '4000' });

    expect(await noticesOf(creator, 'terms_changed')).toHaveLength(1);
    await expect(world.actors.accept(brand, applicationId, 1)).toBeRefused('terms_changed');
    await expect(world.actors.accept(brand, applicationId, 2)).toBeRefused('offer_not_agreed');
    await expect(as(brand).agreeToOffer({ applicationId, version: 2 })).toBeRefused('not_found');
    await expect(applicantTo(campaignId, { termsVersion: 1 })).toBeRefused('terms_changed');

    await edit(campaignId, { budget: '3000' });
    await expect(as(creator).agreeToOffer({ applicationId, version: 2 })).toBeRefused(
      'terms_changed',
    );
    await as(creator).agreeToOffer({ applicationId, version: 3 });
    expect(await amountOf(await world.actors.accept(brand, applicationId, 3))).toBe(3000_00);
    expect(await amountOf(earlierDeal)).toBe(10_000_00);
  });

  test('new deliverables keep a creator’s own quote, and a new title asks nothing of them', async () => {
    const campaignId = await world.actors.campaign(brand, { type: 'open' });
    const { creator } = await applicantTo(campaignId, { quote: '7000' });
    const offer = async () => (await as(creator).getCampaign({ campaignId })).application.offer;

    await edit(campaignId, { type: 'open', title: 'A better title' });
    expect(await offer()).toMatchObject({ version: 1, agreed: true });
    await edit(campaignId, { type: 'open', deliverables: ['5 Reels'] });
    expect(await offer()).toMatchObject({
      amountPaise: 7000_00,
      deliverables: ['5 Reels'],
      agreed: false,
    });
    await expect(edit(campaignId, { type: 'barter' })).toBeRefused('campaign_published');
  });
});
