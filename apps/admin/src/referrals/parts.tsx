import { Badge } from '@mantine/core';
import type { Schemas } from '@seedha/api';
import { formatPhone } from '@seedha/domain';
import type { ReactNode } from 'react';
import { useWords } from '../i18n';

export type Referral = Schemas['QualifiedReferral'];
export type Person = Referral['referrer'];

export const nameOf = ({ name, phone }: Person): string => name ?? formatPhone(phone);

export function FlagsBadge({ referral: { flags } }: { referral: Referral }): ReactNode {
  const { referrals } = useWords();
  return (
    <Badge color={flags.length > 0 ? 'attention' : 'muted'}>
      {referrals.flagCount(flags.length)}
    </Badge>
  );
}
