export { DetailsCard } from './DetailsCard';
export { DetailsScreen } from './DetailsScreen';
export { EarningsCard } from './EarningsCard';
export { earningsPaths } from './paths';
export { PayoutStatus } from './PayoutParts';
export { useEarnings } from './useEarnings';
