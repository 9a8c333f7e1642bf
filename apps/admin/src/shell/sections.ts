import type { ComponentType } from 'react';
import { BrandQueue } from '../brands/BrandQueue';
import type { Words } from '../i18n';
import type { IconName } from '../ui/Icon';

interface Section {
  /** Its part of the address. */
  id: string;
  icon: IconName;
  title: (words: Words) => string;
  Screen: ComponentType<{ queueId: string }>;
}

/** The side navigation, in order. The first opens by default. */
export const sections: [Section, ...Section[]] = [
  { id: 'brands', icon: 'brand', title: (words): string => words.brands.title, Screen: BrandQueue },
];
