import { appPaths, type Schemas } from '@seedha/api';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, useIsOnline } from '@/api';
import { Button, showToast } from '@/ui';
import { useApplyBlockReason } from './applyBlock';
import { ApplySheet } from './ApplySheet';

type Campaign = Schemas['CampaignDetail'];
export type Application = NonNullable<Campaign['application']>;

export function hasNewTerms({ status, offer }: Application): boolean {
  return status === 'applied' && !offer.agreed;
}

export function hasNextStep({ application }: Campaign): boolean {
  return !application || application.dealId !== null || hasNewTerms(application);
}

function Apply({ campaign }: { campaign: Campaign }): ReactNode {
  const { t } = useTranslation('campaigns');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={t('apply.action')}
        disabledReason={useApplyBlockReason(campaign)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ApplySheet campaign={campaign} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function Agree({ application }: { application: Application }): ReactNode {
  const { t } = useTranslation(['campaigns', 'common']);
  const agree = api.useMutation('post', '/applications/{applicationId}/agree', {
    onSuccess: () => showToast(t('newTerms.agreed')),
  });
  return (
    <Button
      label={t('newTerms.agree')}
      loading={agree.isPending}
      disabledReason={useIsOnline() ? null : t('common:needsConnection')}
      onPress={() =>
        agree.mutate({
          params: { path: { applicationId: application.id } },
          body: { version: application.offer.version },
        })
      }
    />
  );
}

/** The main action of a campaign that `hasNextStep`: apply, agree to edited terms, or open the deal. */
export function NextStep({ campaign }: { campaign: Campaign }): ReactNode {
  const { t } = useTranslation('campaigns');
  const { application } = campaign;
  if (!application) return <Apply campaign={campaign} />;
  const { dealId } = application;
  if (!dealId) return <Agree application={application} />;
  return (
    <Button label={t('application.openDeal')} onPress={() => router.push(appPaths.deal(dealId))} />
  );
}
