import { billingApi } from './billing';
import { brandsApi } from './brands';
import { campaignsApi } from './campaigns';
import { creatorsApi } from './creators';
import { dealsApi } from './deals';
import { filesApi } from './files';
import { identityApi } from './identity';
import { notificationsApi } from './notifications';
import { overviewApi } from './overview';

export { pathParameters, type Access, type Endpoint, type Endpoints } from './endpoint';

/** Every endpoint, by the feature that answers it. */
export const api = {
  identity: identityApi,
  files: filesApi,
  notifications: notificationsApi,
  creators: creatorsApi,
  brands: brandsApi,
  campaigns: campaignsApi,
  deals: dealsApi,
  billing: billingApi,
  overview: overviewApi,
};
