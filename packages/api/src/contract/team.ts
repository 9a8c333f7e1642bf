import { activityActions, memberRoles } from '@seedha/domain';
import { z } from 'zod';
import { teammateRequest } from '../requests/team';
import { brandCard } from './brands';
import { instant, pageOf, pageQuery, paise, uuid } from './common';
import { endpoints } from './endpoint';

const role = z.enum(memberRoles);

const teammate = z
  .object({
    phone: z.string(),
    name: z.string().nullable().describe('Known once they have accepted.'),
    grants: z.array(z.object({ brandId: uuid, role, status: z.enum(['invited', 'active']) })),
  })
  .meta({ id: 'Teammate' });

export const invitation = z
  .object({ id: uuid, from: z.string(), brands: z.array(brandCard.extend({ role })) })
  .meta({ id: 'Invitation' });

const activity = z
  .object({
    id: uuid,
    by: z.object({ name: z.string().nullable(), phone: z.string() }),
    action: z.enum(activityActions),
    subject: z
      .string()
      .describe('The brand, campaign, creator, phone number or UTR that it was about.'),
    role: role.nullable(),
    amountPaise: paise.nullable(),
    targetPath: z.string().nullable(),
    at: instant,
  })
  .meta({ id: 'Activity' });

export const teamApi = endpoints({
  getTeam: {
    method: 'get',
    path: '/me/team',
    summary: 'Everyone with a role, or an invitation to one, on the brands that I own',
    reply: z.object({ items: z.array(teammate) }),
  },
  saveTeammate: {
    method: 'put',
    path: '/me/team',
    summary: 'Invite a phone number, change its roles, or revoke them',
    body: teammateRequest,
  },
  acceptInvitation: {
    method: 'post',
    path: '/invitations/{invitationId}/accept',
    summary: 'Join a team. The account must have chosen a role, which records consent',
  },
  declineInvitation: {
    method: 'post',
    path: '/invitations/{invitationId}/decline',
    summary: 'Turn an invitation down',
  },
  listActivity: {
    method: 'get',
    path: '/brands/{brandId}/activity',
    summary: 'Who on the team did what, newest first',
    query: pageQuery,
    reply: pageOf(activity),
  },
});
