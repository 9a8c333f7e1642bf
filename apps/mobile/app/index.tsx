import { appPaths } from '@seedha/api';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useIsSignedIn } from '@/session/guards';

export default function Start(): ReactNode {
  return <Redirect href={useIsSignedIn() ? appPaths.home : appPaths.welcome} />;
}
