import type { Schemas } from '@seedha/api';

export const SAMPLE_ADMIN_PHONE = '+919000000009';

export const offered = {
  meera: { phone: '+919000000001', name: 'Meera Sharma', role: 'creator' },
  kavita: { phone: '+919000000003', name: 'कविता यादव', role: 'creator' },
  brand: { phone: '+919000000002', name: 'Chai Chowk', role: 'brand' },
  agency: { phone: '+919000000004', name: 'Patang Dor Media', role: 'agency' },
  accountant: { phone: '+919000000005', name: 'Suresh Iyer', role: 'accountant' },
  admin: { phone: SAMPLE_ADMIN_PHONE, name: 'Reviewer', role: 'admin' },
} as const;

/** Those that Welcome offers. Like everyone in the sample data, they are made up. */
export const sampleAccounts: Schemas['Config']['sampleAccounts'] = Object.values(offered);
