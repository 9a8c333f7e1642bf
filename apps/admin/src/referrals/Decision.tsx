import { Button, Text } from '@mantine/core';
import { formatRupees } from '@seedha/domain';
import { type ReactNode, useState } from 'react';
import { api } from '../api/client';
import { useWords } from '../i18n';
import { useAnnouncing } from '../queue/announcing';
import { ConfirmDialog, ReasonDialog } from '../queue/dialogs';
import { ActionBar } from '../queue/QueueDetail';
import { nameOf, type Referral } from './parts';

export interface DecisionProps {
  referral: Referral;
  rewardPaise: number;
  onDecided: () => Promise<void>;
}

export function Decision({ referral, rewardPaise, onDecided }: DecisionProps): ReactNode {
  const { referrals } = useWords();
  const [asking, setAsking] = useState<'reward' | 'decline'>();
  const [name, amount] = [nameOf(referral.referrer), formatRupees(rewardPaise)];
  const params = { path: { referralId: referral.id } };
  const announcing = useAnnouncing(onDecided);
  const reward = api.useMutation(
    'post',
    '/admin/referrals/{referralId}/reward',
    announcing(referrals.rewardedToast(amount, name)),
  );
  const decline = api.useMutation(
    'post',
    '/admin/referrals/{referralId}/decline',
    announcing(referrals.declinedToast(name)),
  );

  return (
    <>
      <ActionBar>
        <Button variant="light" color="danger" onClick={() => setAsking('decline')}>
          {referrals.decline}
        </Button>
        <Button onClick={() => setAsking('reward')}>{referrals.reward}</Button>
      </ActionBar>
      <ConfirmDialog
        opened={asking === 'reward'}
        question={referrals.rewardQuestion(amount, name)}
        confirmLabel={referrals.pay(amount)}
        request={reward}
        onSubmit={() => reward.mutate({ params })}
        onClose={() => setAsking(undefined)}
      >
        <Text>{referrals.rewardEffect}</Text>
      </ConfirmDialog>
      <ReasonDialog
        opened={asking === 'decline'}
        question={referrals.declineQuestion(name)}
        hint={referrals.declineHint}
        confirmLabel={referrals.decline}
        request={decline}
        onConfirm={(body) => decline.mutate({ params, body })}
        onClose={() => setAsking(undefined)}
      />
    </>
  );
}
