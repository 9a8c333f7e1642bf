import { referralFlags, referralStatuses } from '@seedha/domain';
import { z } from 'zod';
import { reasonRequest } from '../requests/deals';
import { payout } from './billing';
import { instant, pageOf, pageQuery, paise, uuid } from './common';
import { endpoints } from './endpoint';

const referral = z
  .object({
    id: uuid,
    name: z.string().nullable().describe('Null until the invited person gives one.'),
    status: z.enum(referralStatuses),
    joinedAt: instant,
    payout: payout.nullable(),
  })
  .meta({ id: 'Referral' });

const person = z.object({ name: z.string().nullable(), phone: z.string() });

const qualifiedReferral = z
  .object({
    id: uuid,
    referrer: person,
    referee: person,
    deal: z.object({
      title: z.string(),
      brandName: z.string(),
      creatorName: z.string(),
      amountPaise: paise,
    }),
    qualifiedAt: instant,
    flags: z.array(z.enum(referralFlags)),
  })
  .meta({ id: 'QualifiedReferral' });

export const referralsApi = endpoints({
  getReferrals: {
    method: 'get',
    path: '/me/referrals',
    summary: 'My code and link, and those who joined by them, newest first',
    query: pageQuery,
    reply: pageOf(referral)
      .extend({ code: z.string(), link: z.url(), rewardPaise: paise })
      .meta({ id: 'Referrals' }),
  },
  listQualifiedReferrals: {
    method: 'get',
    path: '/admin/referrals',
    summary: 'Referrals that wait for a decision, oldest first',
    access: 'admin',
    query: pageQuery,
    reply: pageOf(qualifiedReferral).extend({ rewardPaise: paise }),
  },
  rewardReferral: {
    method: 'post',
    path: '/admin/referrals/{referralId}/reward',
    summary: 'Mark the reward, which pays it',
    access: 'admin',
  },
  declineReferral: {
    method: 'post',
    path: '/admin/referrals/{referralId}/decline',
    summary: 'Decline it. The reason goes in the admin log',
    access: 'admin',
    body: reasonRequest,
  },
});
