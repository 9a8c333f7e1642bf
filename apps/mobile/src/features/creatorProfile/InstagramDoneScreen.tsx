import { useQuery } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { client, isRefusal, queryClient } from '@/api';
import { accountPaths } from '@/session';
import { QueryState, Screen, SkeletonCards } from '@/ui';

const withProblem = (problem: string): string => `${accountPaths.instagram}?problem=${problem}`;

/** Finishes the login, and gives the address that shows how it went. */
async function link(code?: string, state?: string): Promise<string> {
  if (!code || !state) return withProblem('cancelled');
  try {
    await client.POST('/me/instagram', { body: { code, state } });
  } catch (error) {
    if (isRefusal(error)) return withProblem(error.problem.code);
    throw error;
  }
  await queryClient.invalidateQueries({ queryKey: ['get'] });
  return accountPaths.instagram;
}

/** Where Instagram's login ends. */
export function InstagramDoneScreen(): ReactNode {
  const { t } = useTranslation('creatorProfile');
  const { code, state } = useLocalSearchParams<{ code?: string; state?: string }>();
  // A static query sends the one-time code once, though Android may open this screen twice.
  const outcome = useQuery({
    queryKey: ['instagramLogin', code, state],
    queryFn: () => link(code, state),
    staleTime: 'static',
    retry: false,
  });
  return (
    <Screen title={t('instagram.checking')} back={accountPaths.instagram} width="form">
      <QueryState query={outcome} skeleton={<SkeletonCards count={1} />}>
        {(path) => <Redirect href={path} />}
      </QueryState>
    </Screen>
  );
}
