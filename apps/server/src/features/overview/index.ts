export { OverviewModule } from './overview.module';
export { PublicConfig } from './public-config';
