import { referralCodeInput } from '@seedha/domain';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { rememberInvitation } from '@/session/invitation';

/** Where a shared link lands. The code waits for role choice, and the guards lead there. */
export function InviteLink(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  useEffect(() => rememberInvitation(referralCodeInput.safeParse(code).data ?? null), [code]);
  return <Redirect href="/" />;
}
