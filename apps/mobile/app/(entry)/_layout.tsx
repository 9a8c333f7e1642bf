import type { ReactNode } from 'react';
import { BesidePitch } from '@/features/signIn/Pitch';
import { Navigator } from '@/platform/navigation';
import { SignedOutOnly } from '@/session/guards';

export default function EntryLayout(): ReactNode {
  return (
    <SignedOutOnly>
      <BesidePitch>
        <Navigator />
      </BesidePitch>
    </SignedOutOnly>
  );
}
