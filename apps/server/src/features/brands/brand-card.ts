import type { Schemas } from '@seedha/api';
import { publicFileUrl } from '../files';

/** Select these wherever `brands` is joined, and `brandCardOf` makes the card. */
export const brandCardColumns = [
  'brands.id as brandId',
  'brands.name as brandName',
  'brands.logoId',
] as const;

export interface BrandCardRow {
  brandId: string;
  brandName: string;
  logoId: string | null;
}

export function brandCardOf(row: BrandCardRow): Schemas['BrandCard'] {
  return { id: row.brandId, name: row.brandName, logoUrl: publicFileUrl(row.logoId) };
}
