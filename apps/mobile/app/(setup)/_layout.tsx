import { Slot } from 'expo-router';
import type { ReactNode } from 'react';
import { BesidePitch } from '@/features/signIn/Pitch';
import { SetupOnly, SignedInOnly } from '@/session/guards';

export default function SetupLayout(): ReactNode {
  return (
    <SignedInOnly>
      <SetupOnly>
        <BesidePitch>
          <Slot />
        </BesidePitch>
      </SetupOnly>
    </SignedInOnly>
  );
}
