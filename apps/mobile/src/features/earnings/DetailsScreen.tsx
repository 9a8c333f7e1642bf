import { appPaths, type Schemas } from '@seedha/api';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { client, replyOf, useIsOnline } from '@/api';
import { sentCodeOf, type SentCode } from '@/features/signIn/signIn';
import { Button, goBack, Notice, Point, QueryState, Screen, showToast, useRequestForm } from '@/ui';
import { ConfirmChangeSheet } from './ConfirmChangeSheet';
import { DetailsFields } from './DetailsFields';
import { detailsForm, saveDetails, type TypedDetails } from './payoutDetails';
import { useEarnings } from './useEarnings';

interface DetailsFormProps {
  saved: Schemas['Earnings']['payoutDetails'];
  back: string;
}

function DetailsForm({ saved, back }: DetailsFormProps): ReactNode {
  const { t } = useTranslation(['earnings', 'common']);
  const isOnline = useIsOnline();
  // Fixed at the start, so that saving first details does not turn this into the form for a change.
  const [current] = useState(saved);
  const [sent, setSent] = useState<SentCode>();
  const [toConfirm, setToConfirm] = useState<TypedDetails>();

  const sendCode = async (): Promise<void> =>
    setSent(sentCodeOf(await replyOf(client.POST('/me/payout-details/code'))));
  const askForCode = async (details: TypedDetails): Promise<void> => {
    await sendCode();
    setToConfirm(details);
  };
  const finish = (): void => {
    setToConfirm(undefined);
    showToast(t('form.saved'));
    goBack(back);
  };
  const form = useRequestForm({
    schema: detailsForm,
    defaultValues: {
      method: current?.method ?? 'upi',
      upiId: '',
      accountNumber: '',
      accountNumberAgain: '',
      ifsc: '',
      holderName: current?.holderName ?? '',
    },
    send: (details) => (current ? askForCode(details) : saveDetails(details)),
    onSuccess: current ? undefined : finish,
    keepAs: 'payoutDetails',
  });

  return (
    <Screen
      back={back}
      width="form"
      title={t('details.title')}
      footer={
        <Button
          label={t(current ? 'code.get' : 'form.save')}
          loading={form.isSending}
          disabledReason={isOnline ? null : t('common:needsConnection')}
          onPress={form.submit}
        />
      }
    >
      {current && (
        <Notice
          tone="attention"
          title={t('form.holdTitle')}
          message={t('form.holdMessage', { destination: current.destination })}
        />
      )}
      <DetailsFields {...form} />
      <Point icon={Lock}>{t('form.private')}</Point>
      {toConfirm && sent && (
        <ConfirmChangeSheet
          details={toConfirm}
          sent={sent}
          resend={sendCode}
          onSaved={finish}
          onClose={() => setToConfirm(undefined)}
        />
      )}
    </Screen>
  );
}

export function DetailsScreen({ back = appPaths.earnings }: { back?: string }): ReactNode {
  const { t } = useTranslation('earnings');
  const { payouts, summary } = useEarnings();
  if (summary) return <DetailsForm saved={summary.payoutDetails} back={back} />;
  return (
    <Screen back={back} width="form" title={t('details.title')}>
      <QueryState query={payouts}>{() => null}</QueryState>
    </Screen>
  );
}
