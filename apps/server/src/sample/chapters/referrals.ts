import type { BrandKey } from '../cast/brands';
import { campaigns } from '../cast/campaigns';
import { crowd, kavita, meera, type SampleCreator } from '../cast/creators';
import { dataOf, type Person } from '../person';
import { until, type Chapter, type Story } from '../story';
import { applicantsTo } from './applications';

/** Every deal of a campaign is over this long after it opened. */
const DEAL_DAYS = 13;

type Referrer = SampleCreator | BrandKey;
type Decision = 'reward' | 'decline';

interface Referral {
  referrer: Referrer;
  refereePhone: string;
  decided?: { decision: Decision; daysAgo: number };
}

/** Who invited a creator whom this brand went on to pay. Those without a decision wait in the console. */
const paidInvitations: [Referrer, paidBy: BrandKey, Decision?][] = [
  [meera, 'neeldhaaga', 'reward'],
  [meera, 'gullakmitra', 'reward'],
  [meera, 'dhunvo', 'decline'],
  [meera, 'dhunvo'], // flagged: the same brand again
  [kavita, 'neeldhaaga', 'reward'],
  [kavita, 'teelatrails', 'decline'],
  [kavita, 'kesarkumud'],
  ['chaichowk', 'chaichowk'], // flagged: a deal with the referrer
];

/** Who invited the latest newcomers, who have no deal yet. */
const freshInvitations: Referrer[] = [meera, kavita, meera, 'chaichowk'];

export function plannedReferrals(): Referral[] {
  const everyone = crowd();
  const paid = campaigns.flatMap((campaign) =>
    applicantsTo(campaign, everyone)
      .filter(
        ([creator, outcome]) => outcome === 'paid' && creator.joinedDaysAgo < kavita.joinedDaysAgo,
      )
      .map(([{ phone }]) => ({ phone, campaign })),
  );
  const withDeals = paidInvitations.map(([referrer, brand, decision]): Referral => {
    const deal = paid.find(({ campaign }) => campaign.brand === brand);
    if (!deal) throw new Error(`The sample needs one more creator paid by ${brand}`);
    paid.splice(paid.indexOf(deal), 1);
    const daysAgo = deal.campaign.openedDaysAgo - DEAL_DAYS;
    return { referrer, refereePhone: deal.phone, decided: decision && { decision, daysAgo } };
  });
  const fresh = everyone.slice(-freshInvitations.length).flatMap(({ phone }, index) => {
    const referrer = freshInvitations[index];
    return referrer ? [{ referrer, refereePhone: phone }] : [];
  });
  return [...withDeals, ...fresh];
}

function personOf(referrer: Referrer, { brands, creators }: Story): Person {
  return typeof referrer === 'string' ? brands.of(referrer) : creators.of(referrer.phone);
}

export async function codeGivenTo(
  phone: string,
  referrals: Referral[],
  story: Story,
): Promise<string | undefined> {
  const referral = referrals.find(({ refereePhone }) => refereePhone === phone);
  return (
    referral && (await dataOf(personOf(referral.referrer, story).api.GET('/me/referrals'))).code
  );
}

async function decide(
  story: Story,
  { referrer, refereePhone }: Referral,
  decision: Decision,
): Promise<void> {
  const { api } = await story.actors.admin();
  const waiting = await dataOf(api.GET('/admin/referrals'));
  const referral = waiting.items.find(({ referee }) => referee.phone === refereePhone);
  if (!referral) throw new Error(`The sample needs ${refereePhone} paid before the reward`);
  const params = { path: { referralId: referral.id } };
  if (decision === 'decline') {
    const body = { reason: 'The brand says that it knew this creator before the invitation.' };
    await api.POST('/admin/referrals/{referralId}/decline', { params, body });
    return;
  }
  await api.POST('/admin/referrals/{referralId}/reward', { params });
  await until('a reward’s payout', async () => {
    const { items } = await dataOf(personOf(referrer, story).api.GET('/me/referrals'));
    return items.every(({ payout }) => payout?.waitingFor !== 'bank');
  });
}

export const referralsAreDecided: Chapter = (story) => {
  for (const referral of plannedReferrals()) {
    const { decided } = referral;
    if (decided)
      story.timeline.at(decided.daysAgo, () => decide(story, referral, decided.decision));
  }
};
