import { Anchor } from '@mantine/core';
import { formatPhone } from '@seedha/domain';
import type { ReactNode } from 'react';
import { lookUpAddress } from './address';

/** A phone number, invoice number or UTR that leads to all that is known of it. */
export function LookUpLink({ text }: { text: string }): ReactNode {
  return (
    <Anchor href={lookUpAddress(text)} inherit underline="always" translate="no">
      {formatPhone(text)}
    </Anchor>
  );
}
