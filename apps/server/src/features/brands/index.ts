export { brandCardColumns, brandCardOf, type BrandCardRow } from './brand-card';
export { BrandsModule } from './brands.module';
export { buyerOf, Organisations, type Buyer } from './organisations.service';
export { openReviewOf, requireApprovedBrand } from './submissions.service';
export { requireBrandAccess, requireRole, roleOn, teamOf, workspacesOf } from './team';
export { ReviewQueue } from './review-queue.service';
