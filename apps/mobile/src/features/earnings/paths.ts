import { appPaths } from '@seedha/api';

export const earningsPaths = {
  details: `${appPaths.earnings}/details`,
  tax: `${appPaths.earnings}/tax`,
} as const;
