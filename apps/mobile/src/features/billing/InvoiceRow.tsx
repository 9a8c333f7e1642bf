import { appPaths } from '@seedha/api';
import { formatRupees } from '@seedha/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '@/api';
import { useDates } from '@/i18n';
import { useBrand } from '@/session';
import { Button, Card, Column, Money, Row, space, Text, Touchable } from '@/ui';
import { InvoiceStatus, PdfButton, type InvoiceProps } from './InvoiceParts';
import type { Checkout } from './useCheckout';

interface PayableProps extends InvoiceProps {
  checkout: Checkout;
}

/** Draws nothing for a paid invoice, or for someone who may not pay. */
function PayInvoice({ invoice, checkout }: PayableProps): ReactNode {
  const { t } = useTranslation(['billing', 'common']);
  const isOnline = useIsOnline();
  const mayPay = useBrand().can.includes('pay');
  if (invoice.paidAt || !mayPay) return null;
  const amount = formatRupees(invoice.totalPaise);
  return (
    <Button
      variant="secondary"
      label={t('pay', { amount })}
      accessibilityLabel={t('payInvoice', { amount, number: invoice.number })}
      loading={checkout.isPaying([invoice.dealId])}
      disabledReason={isOnline ? null : t('common:needsConnection')}
      onPress={() => checkout.start([invoice.dealId])}
      style={styles.pay}
    />
  );
}

/** An invoice in a phone's list. */
export function InvoiceRow({ invoice, checkout }: PayableProps): ReactNode {
  const { t } = useTranslation('billing');
  const dates = useDates();
  return (
    <Card flush>
      <Touchable href={appPaths.deal(invoice.dealId)} style={styles.summary}>
        <Row justify="space-between" gap="sm" wrap>
          <Row gap="sm" align="baseline" wrap>
            <Money variant="title" paise={invoice.totalPaise} />
            <Text variant="small" tone="muted">
              {t('invoice.withGst', { amount: formatRupees(invoice.gstPaise) })}
            </Text>
          </Row>
          <InvoiceStatus invoice={invoice} />
        </Row>
        <Column gap="none">
          <Text variant="strong">{invoice.creatorName}</Text>
          <Text variant="small" numberOfLines={2}>
            {invoice.campaignTitle}
          </Text>
          <Text variant="small" tone="muted">
            {invoice.number} · {dates.day(invoice.issuedAt)}
          </Text>
        </Column>
      </Touchable>
      <Row gap="sm" align="flex-start" wrap style={styles.actions}>
        <PayInvoice invoice={invoice} checkout={checkout} />
        <PdfButton invoice={invoice} compact />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { padding: space.lg, paddingBottom: space.md, gap: space.sm },
  actions: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  pay: { flexGrow: 1 },
});
