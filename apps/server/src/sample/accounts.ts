import type { Schemas } from '@seedha/api';

export const SAMPLE_ADMIN_PHONE = '+919000000009';

/** Those that Welcome offers. Like everyone in the sample data, they are made up. */
export const sampleAccounts: Schemas['Config']['sampleAccounts'] = [
  { phone: '+919000000001', name: 'Meera Sharma', role: 'creator' },
  { phone: '+919000000002', name: 'Chai Chowk', role: 'brand' },
  { phone: SAMPLE_ADMIN_PHONE, name: 'Reviewer', role: 'admin' },
];
