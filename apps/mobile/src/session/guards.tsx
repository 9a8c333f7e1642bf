import { appPaths } from '@seedha/api';
import { Redirect, usePathname, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { api, queryClient } from '@/api';
import { session } from '@/api/session';
import { useAccessChanges } from '@/features/team/useAccessChanges';
import { useStore } from '@/lib/store';
import { Column, QueryState, useColors } from '@/ui';
import { MeContext, useActiveBrand, useMe, useSide } from './account';
import { rememberInvitation } from './invitation';
import { accountPaths, isBeyondRole, isWithin, setupPath, sideOf } from './paths';
import { landingPath, rememberLink } from './pendingLink';

export function useIsSignedIn(): boolean {
  return useStore(session) !== null;
}

export function SignedOutOnly({ children }: PropsWithChildren): ReactNode {
  return useIsSignedIn() ? <Redirect href={landingPath()} /> : children;
}

function WithMe({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const { primary } = useColors();
  const me = api.useQuery('get', '/me');
  if (me.data) return <MeContext value={me.data}>{children}</MeContext>;
  return (
    <Column grow justify="center">
      <QueryState
        query={me}
        skeleton={<ActivityIndicator size="large" color={primary} aria-label={t('loading')} />}
      >
        {() => null}
      </QueryState>
    </Column>
  );
}

function OnMount({ run }: { run: () => void }): ReactNode {
  useEffect(run, [run]);
  return null;
}

/**
 * Holds the router back at launch. Started any sooner, it would show `/` in the address bar until
 * the account arrived, and a reload in that time would lose the link.
 */
export function AfterAccountLoads({ children }: PropsWithChildren): ReactNode {
  const isSignedIn = useIsSignedIn();
  const [hasStarted, setHasStarted] = useState(() => !!queryClient.getQueryData(['get', '/me']));
  if (!hasStarted && !isSignedIn) setHasStarted(true);
  if (hasStarted) return children;
  return (
    <WithMe>
      <OnMount run={() => setHasStarted(true)} />
    </WithMe>
  );
}

export function SignedInOnly({ children }: PropsWithChildren): ReactNode {
  return useIsSignedIn() ? <WithMe>{children}</WithMe> : <Redirect href={appPaths.welcome} />;
}

/** Holds an unfinished account on its next setup screen. */
export function SetupOnly({ children }: PropsWithChildren): ReactNode {
  const me = useMe();
  const next = setupPath(me);
  const path = usePathname();
  if (next === path) return children;
  const needsInstagram = me.creator?.verification === 'unverified';
  return <Redirect href={next ?? (needsInstagram ? accountPaths.instagram : landingPath())} />;
}

function OwnSideOnly({ children }: PropsWithChildren): ReactNode {
  const side = useSide();
  const path = usePathname();
  useEffect(() => {
    if (!isWithin(path, accountPaths.instagram)) rememberLink(null);
  }, [path]);
  useEffect(() => rememberInvitation(null), []);
  return (sideOf(path) ?? side) === side ? children : <Redirect href={appPaths.home} />;
}

function OwnRoleOnly({ children }: PropsWithChildren): ReactNode {
  const me = useMe();
  const brand = useActiveBrand();
  const path = usePathname();
  const isBarred = useSide() === 'brand' && brand && isBeyondRole(path, brand, me);
  return isBarred ? <Redirect href={appPaths.billing} /> : children;
}

function SetUpAlready({ children }: PropsWithChildren): ReactNode {
  const next = setupPath(useMe());
  useAccessChanges();
  if (next) return <Redirect href={next} />;
  return (
    <OwnSideOnly>
      <OwnRoleOnly>{children}</OwnRoleOnly>
    </OwnSideOnly>
  );
}

/** The app proper. Someone who arrives signed out comes back to the same screen afterwards. */
export function ReadyOnly({ children }: PropsWithChildren): ReactNode {
  const href = useUnstableGlobalHref();
  const [askedFor] = useState(useIsSignedIn() ? undefined : href);
  useEffect(() => {
    if (askedFor) rememberLink(askedFor);
  }, [askedFor]);
  return (
    <SignedInOnly>
      <SetUpAlready>{children}</SetUpAlready>
    </SignedInOnly>
  );
}
