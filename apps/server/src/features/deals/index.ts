export { DealsModule } from './deals.module';
export { DealLifecycle, sideOf, type Deal } from './lifecycle.service';
