import { expect, test } from 'vitest';
import { applyBlock, categoriesIn, categoryMask, closedReason, engagementPercent, istDay } from '.';

const campaign = {
  status: 'live',
  deadline: '2027-01-10',
  slots: 2,
  slotsTaken: 0,
  minFollowers: 10_000,
};
const applicant = {
  verification: 'verified',
  followers: 10_000,
  hasApplied: false,
  belongsToBrand: false,
};

test('a deadline lasts to the end of its day in India', () => {
  expect(closedReason(campaign, istDay(new Date('2027-01-10T23:59:59.999+05:30')))).toBeNull();
  expect(closedReason(campaign, istDay(new Date('2027-01-11T00:00:00+05:30')))).toBe(
    'deadline_passed',
  );
});

test.each([
  [{}, {}, null],
  [{ slotsTaken: 2 }, { hasApplied: true }, 'already_applied'],
  [{ status: 'closed' }, {}, 'campaign_closed'],
  [{ slotsTaken: 2 }, { verification: 'unverified' }, 'campaign_full'],
  [{}, { belongsToBrand: true }, 'own_brand'],
  [{}, { verification: 'unverified', followers: 0 }, 'creator_unverified'],
  [{}, { verification: 'stale' }, 'creator_stale'],
  [{}, { followers: 9999 }, 'too_few_followers'],
])('applying to %o as %o: %s', (campaignChange, applicantChange, block) => {
  expect(
    applyBlock(
      { ...campaign, ...campaignChange },
      { ...applicant, ...applicantChange },
      '2027-01-06',
    ),
  ).toBe(block);
});

test('engagement uses the last 12 posts and leaves out hidden likes', () => {
  const post = { likes: 240, comments: 10 };
  const hidden = { likes: null, comments: 900 };
  expect(
    engagementPercent([hidden, ...Array(11).fill(post), { likes: 99_999, comments: 0 }], 5000),
  ).toBe(5);
  expect(engagementPercent([hidden], 5000)).toBeNull();
  expect(engagementPercent([post], 0)).toBeNull();
});

test('categories survive their mask', () => {
  expect(categoriesIn(categoryMask(['other', 'fashion', 'tech']))).toEqual([
    'fashion',
    'tech',
    'other',
  ]);
});
