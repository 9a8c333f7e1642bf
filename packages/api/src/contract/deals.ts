import { z } from 'zod';
import { version } from '../requests/common';
import { changesRequest, draftRequest, reasonRequest } from '../requests/deals';
import { created } from './common';
import { endpoints } from './endpoint';

export const dealsApi = endpoints({
  acceptApplication: {
    method: 'post',
    path: '/applications/{applicationId}/accept',
    summary: 'Accept the named version of an offer, which makes a deal',
    body: z.object({ version }),
    reply: created,
  },
  submitDraft: {
    method: 'post',
    path: '/deals/{dealId}/drafts',
    summary: 'Send a draft of files or links',
    body: draftRequest,
    reply: z.object({ version: z.int() }),
  },
  requestChanges: {
    method: 'post',
    path: '/deals/{dealId}/request-changes',
    summary: 'Ask for changes to the named draft',
    body: changesRequest,
  },
  approveDraft: {
    method: 'post',
    path: '/deals/{dealId}/approve',
    summary: 'Approve the named draft, which issues the invoice',
    body: z.object({ version }),
  },
  cancelDeal: {
    method: 'post',
    path: '/deals/{dealId}/cancel',
    summary: 'Cancel before approval',
    body: reasonRequest,
  },
});
