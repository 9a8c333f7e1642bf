import { grantableRoles, limits, phoneInput } from '@seedha/domain';
import { z } from 'zod';
import { id } from './common';

export const teammateRequest = z.object({
  phone: phoneInput,
  grants: z
    .array(z.object({ brandId: id, role: z.enum(grantableRoles) }))
    .max(limits.brandsPerAgency)
    .describe('All that this person should have. A brand left out is revoked at once.'),
});
