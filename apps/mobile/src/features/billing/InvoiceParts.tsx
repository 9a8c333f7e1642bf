import type { Schemas } from '@seedha/api';
import { formatRupees } from '@seedha/domain';
import { useMutation } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Download from 'lucide-react-native/icons/download';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { client, replyOf } from '@/api';
import { useDates } from '@/i18n';
import { downloadFile } from '@/platform/share';
import { Badge, Button, Text, type ButtonProps, type TextProps } from '@/ui';

export interface InvoiceProps {
  invoice: Schemas['Invoice'];
}

export function InvoiceStatus({ invoice: { paidAt } }: InvoiceProps): ReactNode {
  const { t } = useTranslation('billing');
  const dates = useDates();
  if (!paidAt) return <Badge tone="attention" icon={Clock} label={t('unpaid')} />;
  return <Badge tone="money" icon={CircleCheck} label={t('paidOn', { day: dates.day(paidAt) })} />;
}

/** The taxes that make up the GST: one across states, two within a state. */
export function GstSplit({ invoice, align }: InvoiceProps & Pick<TextProps, 'align'>): ReactNode {
  const { t } = useTranslation('billing');
  return (
    <Text variant="small" tone="muted" align={align}>
      {invoice.igstPaise > 0
        ? t('invoice.acrossStates')
        : t('invoice.withinState', {
            cgst: formatRupees(invoice.cgstPaise),
            sgst: formatRupees(invoice.sgstPaise),
          })}
    </Text>
  );
}

async function savePdf(invoiceId: string): Promise<void> {
  const { url, fileName } = await replyOf(
    client.POST('/invoices/{invoiceId}/pdf', { params: { path: { invoiceId } } }),
  );
  await downloadFile({ url, name: fileName, mimeType: 'application/pdf' });
}

interface PdfButtonProps extends InvoiceProps, Pick<ButtonProps, 'variant'> {
  /** For a row of a list, where the label is only "PDF". */
  compact?: boolean;
}

/** A browser downloads the PDF, and a phone opens its share sheet. */
export function PdfButton({ invoice, compact, variant = 'outline' }: PdfButtonProps): ReactNode {
  const { t } = useTranslation('billing');
  const save = useMutation({ mutationFn: savePdf, meta: { refresh: false } });
  const action = Platform.OS === 'web' ? 'download' : 'share';
  return (
    <Button
      variant={variant}
      icon={action === 'download' ? Download : Share2}
      label={t(compact ? 'pdf.short' : `pdf.${action}`)}
      accessibilityLabel={t(`pdf.${action}Of`, { number: invoice.number })}
      loading={save.isPending && save.variables === invoice.id}
      onPress={() => save.mutate(invoice.id)}
    />
  );
}
