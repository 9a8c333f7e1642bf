import { appPaths } from '@seedha/api';
import { formatRupees } from '@seedha/domain';
import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, describeError, isRefusal, useIsOnline } from '@/api';
import {
  Button,
  Card,
  Column,
  EmptyState,
  FieldError,
  Heading,
  Notice,
  QueryState,
  Row,
  Screen,
  TextField,
  useIsWide,
  type ScreenProps,
} from '@/ui';
import { PaymentNotices } from '../payment/PaymentNotices';
import { useDealsInAddress } from './address';
import { BillCard } from './BillCard';
import { SendCard } from './SendCard';
import { useTransferForm, type Bill } from './useTransferForm';

function Frame(props: Pick<ScreenProps, 'children' | 'footer'>): ReactNode {
  const { t } = useTranslation('billing');
  return <Screen title={t('transfer.title')} back={appPaths.billing} width="full" {...props} />;
}

function Transfer({ bill }: { bill: Bill }): ReactNode {
  const { t } = useTranslation(['billing', 'common']);
  const isWide = useIsWide();
  const isOnline = useIsOnline();
  const form = useTransferForm(bill);
  const { toSendPaise, failure } = form;

  const submit = (
    <>
      <FieldError message={failure ? describeError(failure) : undefined} />
      <Button
        label={t('transfer.submit', { amount: formatRupees(toSendPaise) })}
        loading={form.isSending}
        disabled={toSendPaise === 0}
        disabledReason={isOnline ? null : t('common:needsConnection')}
        onPress={form.submit}
      />
    </>
  );
  const invoices = <BillCard bill={bill} form={form} />;
  const send = form.hasFaultyTds ? (
    <Notice tone="attention" message={t('tds.mendFirst')} />
  ) : toSendPaise > 0 ? (
    <SendCard bill={bill} amountPaise={toSendPaise} />
  ) : (
    <Notice message={t('transfer.nothingLeft')} />
  );
  const report = (
    <Card>
      <Heading>{t('transfer.report')}</Heading>
      <TextField
        control={form.control}
        name="utr"
        label={t('transfer.utr')}
        hint={t('transfer.utrHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
      {isWide && submit}
    </Card>
  );

  return (
    <Frame footer={!isWide && submit}>
      <Column gap="lg">
        {bill.transferSoFar && <PaymentNotices payment={bill.transferSoFar} />}
        {isWide ? (
          <Row align="flex-start" gap="xl">
            <Column grow>{invoices}</Column>
            <Column gap="lg" grow>
              {send}
              {report}
            </Column>
          </Row>
        ) : (
          <>
            {invoices}
            {send}
            {report}
          </>
        )}
      </Column>
    </Frame>
  );
}

export function TransferScreen(): ReactNode {
  const { t } = useTranslation('billing');
  const dealIds = useDealsInAddress();
  const bill = api.useQuery(
    'post',
    '/bills',
    { body: { dealIds: dealIds ?? [] } },
    // Never a saved copy: someone will send the amount that they see here.
    { enabled: Boolean(dealIds), gcTime: 0 },
  );
  const isRefused = isRefusal(bill.error);
  if (bill.data && !isRefused) return <Transfer key={bill.data.reference} bill={bill.data} />;
  return (
    <Frame>
      {dealIds && !isRefused ? (
        <QueryState query={bill}>{() => null}</QueryState>
      ) : (
        <EmptyState
          icon={ReceiptText}
          title={t('transfer.chooseAgain')}
          message={isRefused ? describeError(bill.error) : undefined}
          action={{
            label: t('payment.toBilling'),
            onPress: () => router.dismissTo(appPaths.billing),
          }}
        />
      )}
    </Frame>
  );
}
