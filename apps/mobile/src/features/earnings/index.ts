export { EarningsCard } from './EarningsCard';
export { earningsPaths } from './paths';
