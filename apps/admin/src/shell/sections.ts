import type { ComponentType } from 'react';
import { BrandQueue } from '../brands/BrandQueue';
import type { Words } from '../i18n';
import { RefundQueue } from '../money/RefundQueue';
import { ShortPaymentQueue } from '../money/ShortPaymentQueue';
import { TransferQueue } from '../money/TransferQueue';
import { ReferralQueue } from '../referrals/ReferralQueue';
import { StatementScreen } from '../statements/StatementScreen';
import type { IconName } from '../ui/Icon';

export const groups = ['review', 'money', 'records'] as const;

export interface Section {
  /** Its part of the address. */
  id: string;
  /** Its heading in the navigation. Those with none come first. */
  group?: (typeof groups)[number];
  icon: IconName;
  title: (words: Words) => string;
  Screen: ComponentType<{ queueId: string }>;
}

/** The side navigation, in order. The first opens by default. */
export const sections: [Section, ...Section[]] = [
  {
    id: 'brands',
    group: 'review',
    icon: 'brand',
    title: (words): string => words.brands.title,
    Screen: BrandQueue,
  },
  {
    id: 'referrals',
    group: 'review',
    icon: 'gift',
    title: (words): string => words.referrals.title,
    Screen: ReferralQueue,
  },
  {
    id: 'transfers',
    group: 'money',
    icon: 'bank',
    title: (words): string => words.money.transfers.title,
    Screen: TransferQueue,
  },
  {
    id: 'statement',
    group: 'money',
    icon: 'statement',
    title: (words): string => words.statements.title,
    Screen: StatementScreen,
  },
  {
    id: 'short-payments',
    group: 'money',
    icon: 'half',
    title: (words): string => words.money.short.title,
    Screen: ShortPaymentQueue,
  },
  {
    id: 'refunds',
    group: 'money',
    icon: 'refund',
    title: (words): string => words.money.refunds.title,
    Screen: RefundQueue,
  },
];
