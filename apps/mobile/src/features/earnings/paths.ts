import { appPaths } from '@seedha/api';

export const earningsPaths = { details: `${appPaths.earnings}/details` } as const;
