import { Avatar, Badge, Text } from '@mantine/core';
import type { Schemas } from '@seedha/api';
import { stateOfGstin, states } from '@seedha/domain';
import type { ReactNode } from 'react';
import { useLanguage, useWords, type Words } from '../i18n';
import type { Tone } from '../ui/theme';

export type Submission = Schemas['BrandSubmission'];
export type ReviewedValues = Submission['submitted'];

type Kind = keyof Words['brands']['kinds'];

const tones: Record<Kind, Tone> = { new: 'primary', change: 'attention', resubmitted: 'muted' };

function kindOf({ approved, lastRejectReason }: Submission): Kind {
  if (approved) return 'change';
  return lastRejectReason ? 'resubmitted' : 'new';
}

export function KindBadge({ submission }: { submission: Submission }): ReactNode {
  const { brands } = useWords();
  const kind = kindOf(submission);
  return <Badge color={tones[kind]}>{brands.kinds[kind]}</Badge>;
}

interface BrandLogoProps {
  brand: ReviewedValues;
  size: number;
  isDecoration?: boolean;
}

export function BrandLogo({ brand, size, isDecoration }: BrandLogoProps): ReactNode {
  const { brands } = useWords();
  const [firstLetter] = new Intl.Segmenter().segment(brand.name);
  return (
    <Avatar
      src={brand.logoUrl}
      alt={brands.logoOf(brand.name)}
      aria-hidden={isDecoration}
      size={size}
      radius="md"
      variant="light"
      color="muted"
      // A reviewer must see the whole logo, edges included.
      styles={{ image: { objectFit: 'contain' } }}
    >
      {firstLetter?.segment}
    </Avatar>
  );
}

export function NotGiven(): ReactNode {
  const { brands } = useWords();
  return (
    <Text span c="dimmed">
      {brands.notGiven}
    </Text>
  );
}

/** With the state that its first two digits name, to hold against the address. */
export function Gstin({ gstin }: { gstin: string | null }): ReactNode {
  const [language] = useLanguage();
  if (!gstin) return <NotGiven />;
  return (
    <>
      <Text ff="monospace" translate="no">
        {gstin}
      </Text>
      <Text size="sm" c="dimmed">
        {states[stateOfGstin(gstin)][language]}
      </Text>
    </>
  );
}
