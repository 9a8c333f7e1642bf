import { appPaths, errorCodes } from '@seedha/api';
import { router, useLocalSearchParams } from 'expo-router';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/api';
import { HostedPage, returnTo } from '@/platform/HostedPage';
import { useCreator } from '@/session';
import { landingPath } from '@/session/pendingLink';
import { Button, Column, Heading, Notice, Point, Screen, Text } from '@/ui';
import { CreatorSummary } from './CreatorSummary';

/** `problem` is the server's refusal, or anything else for a login that was cancelled. */
function LoginProblem({ problem }: { problem: string }): ReactNode {
  const { t } = useTranslation(['creatorProfile', 'errors']);
  const code = errorCodes.find((known) => known === problem);
  if (code === 'instagram_personal_account') {
    return (
      <Notice tone="danger" title={t(`errors:api.${code}`)} message={t('instagram.howToSwitch')} />
    );
  }
  return (
    <Notice
      tone="danger"
      title={t('instagram.notConnected')}
      message={code ? t(`errors:api.${code}`) : t('instagram.denied')}
    />
  );
}

export function InstagramScreen(): ReactNode {
  const { t } = useTranslation(['creatorProfile', 'common']);
  const creator = useCreator();
  const { problem } = useLocalSearchParams<{ problem?: string }>();
  const login = api.useMutation('post', '/me/instagram/login', { meta: { refresh: false } });
  const { verification } = creator;
  const isVerified = verification === 'verified';

  const leave = (): void => router.dismissTo(landingPath());
  const connect = {
    label: t(verification === 'unverified' ? 'instagram.connect' : 'instagram.reconnect'),
    loading: login.isPending,
    onPress: (): void => login.mutate({ body: { returnTo } }),
  };
  const footer = (
    <>
      <Button {...(isVerified ? { label: t('common:continue'), onPress: leave } : connect)} />
      <Button
        variant="text"
        {...(isVerified ? connect : { label: t('instagram.later'), onPress: leave })}
      />
    </>
  );

  return (
    <Screen title={t('instagram.title')} back={appPaths.home} width="form" footer={footer}>
      {problem ? <LoginProblem problem={problem} /> : null}
      <Column gap="xs">
        <Heading variant="title" tone={isVerified ? 'money' : 'ink'}>
          {t(`instagram.${verification}.title`)}
        </Heading>
        <Text tone="muted">{t(`instagram.${verification}.message`)}</Text>
      </Column>
      <CreatorSummary creator={creator} />
      <Column>
        {!isVerified && <Point icon={BriefcaseBusiness}>{t('instagram.points.account')}</Point>}
        <Point icon={ChartNoAxesColumn}>{t('instagram.points.reads')}</Point>
        <Point icon={Lock}>{t('instagram.points.never')}</Point>
      </Column>
      {login.data && (
        <HostedPage
          title={t('instagram.title')}
          url={login.data.loginUrl}
          returnUrl={login.data.returnUrl}
          onReturn={(path) => {
            login.reset();
            router.replace(path);
          }}
          onClose={() => {
            login.reset();
            router.setParams({ problem: 'cancelled' });
          }}
        />
      )}
    </Screen>
  );
}
