import { appPaths, type Schemas } from '@seedha/api';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDates } from '@/i18n';
import { useBrand } from '@/session';
import {
  Column,
  DataTable,
  itemsOf,
  Money,
  Row,
  Text,
  Touchable,
  touchTarget,
  type PagedQuery,
  type TableColumn,
} from '@/ui';
import { InvoiceStatus, PdfButton } from './InvoiceParts';
import { PayButton } from './PayButton';

type Invoice = Schemas['Invoice'];

function useColumns(): TableColumn<Invoice>[] {
  const { t } = useTranslation('billing');
  const dates = useDates();
  return [
    {
      title: t('table.invoice'),
      width: 140,
      render: ({ number, issuedAt }) => (
        <>
          <Text variant="label">{number}</Text>
          <Text variant="small" tone="muted">
            {dates.day(issuedAt)}
          </Text>
        </>
      ),
    },
    {
      title: t('table.deal'),
      flex: 2,
      render: ({ dealId, creatorName, campaignTitle }) => (
        <Touchable href={appPaths.deal(dealId)} style={styles.deal}>
          <Text variant="label" tone="primary" numberOfLines={1}>
            {creatorName}
          </Text>
          <Text variant="small" tone="muted" numberOfLines={1}>
            {campaignTitle}
          </Text>
        </Touchable>
      ),
    },
    {
      title: t('invoice.taxable'),
      align: 'right',
      render: ({ subtotalPaise }) => <Money variant="small" paise={subtotalPaise} />,
    },
    {
      title: t('table.gst'),
      align: 'right',
      render: ({ gstPaise }) => <Money variant="small" paise={gstPaise} />,
    },
    {
      title: t('invoice.total'),
      align: 'right',
      render: ({ totalPaise }) => <Money paise={totalPaise} />,
    },
    {
      title: t('table.status'),
      flex: 1.5,
      align: 'right',
      render: (row) => <InvoiceStatus invoice={row} />,
    },
    {
      title: t('table.file'),
      width: 88,
      align: 'right',
      render: (row) => <PdfButton invoice={row} variant="text" compact />,
    },
  ];
}

interface InvoiceTableProps {
  query: PagedQuery<Invoice>;
  empty: ReactNode;
}

/** The laptop's list, where several invoices can be ticked and paid together. */
export function InvoiceTable({ query, empty }: InvoiceTableProps): ReactNode {
  const { t } = useTranslation('billing');
  const columns = useColumns();
  const [ids, setIds] = useState<string[]>([]);
  const mayPay = useBrand().can.includes('pay');
  const payable = itemsOf(query).filter((invoice) => mayPay && !invoice.paidAt);
  const ticked = payable.filter((invoice) => ids.includes(invoice.id));
  const toPay = ticked.length > 0 ? ticked : payable;
  const totalPaise = toPay.reduce((sum, invoice) => sum + invoice.totalPaise, 0);
  const selection = {
    ids: ticked.map((invoice) => invoice.id),
    onChange: setIds,
    labelOf: ({ paidAt, number }: Invoice): string | null =>
      paidAt ? null : t('table.select', { number }),
  };
  return (
    <Column>
      {toPay.length > 0 && (
        <Row justify="space-between">
          <Text tone="muted">
            {t(ticked.length > 0 ? 'table.ticked' : 'table.payListed', { count: toPay.length })}
          </Text>
          <PayButton dealIds={toPay.map((invoice) => invoice.dealId)} totalPaise={totalPaise} />
        </Row>
      )}
      <DataTable
        label={t('invoices')}
        query={query}
        columns={columns}
        empty={empty}
        selection={payable.length > 0 ? selection : undefined}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  deal: { minHeight: touchTarget, maxWidth: '100%', justifyContent: 'center' },
});
