import { brandActions, memberRoles, reviewStatuses, stateCodes } from '@seedha/domain';
import { z } from 'zod';
import { agencyRequest, brandRequest } from '../requests/brands';
import { reasonRequest } from '../requests/deals';
import { category, created, fileUrl, instant, pageOf, pageQuery, uuid } from './common';
import { endpoints } from './endpoint';

/** All that a creator learns of a brand. Nothing here leads to an agency. */
export const brandCard = z
  .object({ id: uuid, name: z.string(), logoUrl: fileUrl.nullable() })
  .meta({ id: 'BrandCard' });

export const workspace = brandCard
  .extend({
    reviewStatus: z.enum(reviewStatuses),
    role: z.enum(memberRoles),
    can: z.array(z.enum(brandActions)),
  })
  .meta({ id: 'Workspace' });

const billing = z.object({ legalName: z.string(), address: z.string(), state: z.enum(stateCodes) });

export const agency = billing.extend({ gstin: z.string().nullable() }).meta({ id: 'Agency' });

const reviewedValues = z.object({
  name: z.string(),
  logoId: uuid.nullable(),
  logoUrl: fileUrl.nullable(),
  gstin: z.string().nullable(),
});

export const openReview = reviewedValues
  .extend({ status: z.enum(['pending', 'rejected']), rejectReason: z.string().nullable() })
  .meta({ id: 'OpenReview' });

const brandProfile = workspace
  .extend({
    ...reviewedValues.shape,
    website: z.string(),
    category,
    billing: billing.nullable().describe('Null for an agency’s brand.'),
    review: openReview
      .nullable()
      .describe(
        'What waits for a reviewer or was rejected. An approved brand keeps using its approved values meanwhile.',
      ),
  })
  .meta({ id: 'BrandProfile' });

const brandSubmission = z
  .object({
    id: uuid,
    brandId: uuid,
    submittedAt: instant,
    submitted: reviewedValues,
    approved: reviewedValues.nullable().describe('The values in use, when this is a change.'),
    lastRejectReason: z.string().nullable(),
    website: z.string(),
    category,
    organisation: billing.extend({ type: z.enum(['brand', 'agency']), ownerPhone: z.string() }),
  })
  .meta({ id: 'BrandSubmission' });

export const brandsApi = endpoints({
  saveAgency: {
    method: 'put',
    path: '/me/agency',
    summary: 'Create or edit my agency',
    body: agencyRequest,
  },
  createBrand: {
    method: 'post',
    path: '/brands',
    summary: 'Add a brand and send it for review',
    body: brandRequest,
    reply: created,
  },
  getBrand: {
    method: 'get',
    path: '/brands/{brandId}',
    summary: 'A brand of mine',
    reply: brandProfile,
  },
  updateBrand: {
    method: 'put',
    path: '/brands/{brandId}',
    summary: 'Edit or resubmit a brand. A changed name, logo or GSTIN is reviewed again',
    body: brandRequest,
  },

  listBrandSubmissions: {
    method: 'get',
    path: '/admin/brand-submissions',
    summary: 'Brands that wait for review, oldest first',
    access: 'admin',
    query: pageQuery,
    reply: pageOf(brandSubmission),
  },
  approveBrand: {
    method: 'post',
    path: '/admin/brand-submissions/{submissionId}/approve',
    summary: 'Approve the submitted values',
    access: 'admin',
  },
  rejectBrand: {
    method: 'post',
    path: '/admin/brand-submissions/{submissionId}/reject',
    summary: 'Reject them, with a reason that the brand sees',
    access: 'admin',
    body: reasonRequest,
  },
});
