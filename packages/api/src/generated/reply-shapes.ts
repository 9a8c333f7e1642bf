// Made by `npm run generate`.

/** A hash of each read's reply schema, by which the app tells that a saved reply no longer fits. */
export const replyShapes = {
  '/brands/{brandId}': '463f4cb6',
  '/brands/{brandId}/campaigns': '49c7e785',
  '/brands/{brandId}/creators': '94806c42',
  '/brands/{brandId}/creators/{creatorId}': '7481a312',
  '/brands/{brandId}/dashboard': 'ec1b959f',
  '/brands/{brandId}/deals': 'a1ce8cf0',
  '/brands/{brandId}/invoices': 'cdc4e7cc',
  '/brands/{brandId}/shortlists': '86f61ac2',
  '/campaigns': '352c76cb',
  '/campaigns/{campaignId}': 'd9abdba4',
  '/campaigns/{campaignId}/applications': '1e9277a7',
  '/campaigns/{campaignId}/editable': 'bb46a4f1',
  '/config': 'ee0736ad',
  '/deals/{dealId}': 'cf1bca96',
  '/me': '10ed626b',
  '/me/dashboard': 'ad87ab0a',
  '/me/earnings': '1aa24294',
  '/me/referrals': 'd69fb723',
  '/me/work': 'a8ee383c',
  '/notifications': '380d8970',
  '/shortlists/{shortlistId}': 'e63e5958',
  '/threads': '317bf7ed',
  '/threads/{threadId}/messages': 'fd504d12',
};
