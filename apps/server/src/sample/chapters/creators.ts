import { crowd, kavita, meera } from '../cast/creators';
import { dataOf } from '../person';
import { until, type Chapter } from '../story';
import { codeGivenTo, plannedReferrals } from './referrals';

/** After those with expiring logins have joined, and before anyone else's weekly refresh is due. */
const FIRST_SWEEP_DAYS_AGO = 61.2;

export const creatorsJoin: Chapter = (story) => {
  const { actors, timeline, creators, jobs } = story;
  const referrals = plannedReferrals();
  const everyone = [meera, kavita, ...crowd()];
  for (const { joinedDaysAgo, upi, ...profile } of everyone) {
    timeline.at(joinedDaysAgo, async () => {
      const referralCode = await codeGivenTo(profile.phone, referrals, story);
      creators.set(profile.phone, await actors.creator({ ...profile, referralCode }));
    });
  }

  timeline.at(FIRST_SWEEP_DAYS_AGO, async () => {
    await jobs.sweepNow('instagram.sweep');
    // Later refreshes would change nothing, so they are left for the running server.
    jobs.drop('instagram.refresh');
    for (const { phone } of everyone.filter(({ instagram }) => instagram?.kind === 'expiring')) {
      await until('a login to lapse', async () => {
        const { creator } = await dataOf(creators.of(phone).api.GET('/me'));
        return creator?.verification === 'stale';
      });
    }
  });
};
