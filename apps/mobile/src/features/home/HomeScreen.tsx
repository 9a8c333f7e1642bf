import { appPaths } from '@seedha/api';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useBrand, useSide } from '@/session';
import { BrandHome } from './BrandHome';
import { CreatorHome } from './CreatorHome';

/** An accountant sees the bills, and not the work. */
function TeamHome(): ReactNode {
  return useBrand().can.includes('view') ? <BrandHome /> : <Redirect href={appPaths.billing} />;
}

export function HomeScreen(): ReactNode {
  return useSide() === 'creator' ? <CreatorHome /> : <TeamHome />;
}
