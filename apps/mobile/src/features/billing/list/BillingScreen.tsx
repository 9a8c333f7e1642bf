import { appPaths } from '@seedha/api';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openTab } from '@/platform/navigation';
import { useBrand } from '@/session';
import {
  Card,
  Column,
  EmptyState,
  IconTile,
  itemsOf,
  Money,
  PagedList,
  Row,
  Screen,
  Skeleton,
  Tabs,
  Text,
  useIsRoomy,
  useIsWide,
} from '@/ui';
import { PayActions } from '../payment/PayActions';
import { FilterBar } from './FilterBar';
import { InvoiceRow } from './InvoiceRow';
import { InvoiceTable } from './InvoiceTable';
import { StatementButton } from './StatementButton';
import { invoiceTabs, useFilters, type Filters } from './useFilters';
import { useInvoices, type Invoices } from './useInvoices';
import { useTicks, type Ticks } from './useTicks';

function Owed({ query, unpaid }: Invoices): ReactNode {
  const { t } = useTranslation('billing');
  if (!unpaid) return <Skeleton height={122} />;
  const { unpaidCount: count, unpaidPaise } = unpaid;
  const isPartlySent = itemsOf(query).some((row) => !row.paidAt && row.transferPaymentId);
  return (
    <Card accessibilityLabel={t('owed.title')}>
      <Row gap="lg">
        <Column gap="none" grow>
          <Text variant="label" tone="muted">
            {t('owed.title')}
          </Text>
          <Money variant="display" paise={unpaidPaise} />
          <Text variant="small" tone="muted">
            {count > 0 ? t('owed.invoices', { count }) : t('owed.nothing')}
          </Text>
          {isPartlySent && (
            <Text variant="small" tone="muted">
              {t('owed.partlySent')}
            </Text>
          )}
        </Column>
        <IconTile
          size={56}
          icon={count > 0 ? ReceiptText : CircleCheck}
          tone={count > 0 ? 'attention' : 'money'}
        />
      </Row>
    </Card>
  );
}

function NoInvoices({ filters: { tab, days } }: { filters: Filters }): ReactNode {
  const { t } = useTranslation('billing');
  const mayOpenDeals = useBrand().can.includes('view');
  if (days) {
    const onPress = (): void => router.setParams({ period: 'any' });
    const action = { label: t('empty.anyTime'), onPress };
    return <EmptyState icon={ReceiptText} title={t('empty.period')} action={action} />;
  }
  const toDeals = { label: t('empty.action'), onPress: (): void => openTab(appPaths.brandDeals) };
  return (
    <EmptyState
      icon={ReceiptText}
      title={t(`empty.${tab}`)}
      message={t('empty.message')}
      action={mayOpenDeals ? toDeals : undefined}
    />
  );
}

function PayBar({ ticks: { ids, toPay } }: { ticks: Ticks }): ReactNode {
  const { t } = useTranslation('billing');
  const isRoomy = useIsRoomy();
  const Layout = isRoomy ? Row : Column;
  return (
    <Layout gap="sm" justify="space-between">
      <Text variant={isRoomy ? 'body' : 'small'} tone="muted">
        {t(ids.length > 0 ? 'table.ticked' : 'table.payListed', { count: toPay.length })}
      </Text>
      <PayActions
        dealIds={toPay.map((invoice) => invoice.dealId)}
        totalPaise={toPay.reduce((sum, invoice) => sum + invoice.duePaise, 0)}
        hasTransfer={toPay.some((invoice) => invoice.transferPaymentId)}
      />
    </Layout>
  );
}

export function BillingScreen(): ReactNode {
  const { t } = useTranslation('billing');
  // On a phone, Billing is a tab only for finance members. The rest come from Deals.
  const mayOpenDeals = useBrand().can.includes('view');
  const isTab = useIsWide() || !mayOpenDeals;
  const hasTable = useIsRoomy();
  const filters = useFilters();
  const { query, unpaid } = useInvoices(filters);
  const ticks = useTicks(itemsOf(query));
  const shared = { ticks, showsBrand: filters.scope === 'organisation' };

  const header = (
    <Column>
      <FilterBar filters={filters} />
      {(unpaid ?? !query.error) && <Owed query={query} unpaid={unpaid} />}
      <Tabs
        label={t('invoices')}
        value={filters.tab}
        onChange={(tab) => router.setParams({ tab })}
        tabs={invoiceTabs.map((value) => ({
          value,
          label: t(`tabs.${value}`),
          count: value === 'unpaid' && !filters.days ? unpaid?.unpaidCount : undefined,
        }))}
      />
    </Column>
  );
  const empty = <NoInvoices filters={filters} />;

  return (
    <Screen
      title={t('title')}
      back={isTab ? undefined : appPaths.brandDeals}
      actions={<StatementButton filters={filters} />}
      width="full"
      scroll={hasTable}
      footer={ticks.toPay.length > 0 && <PayBar ticks={ticks} />}
    >
      {hasTable ? (
        <Column>
          {header}
          <InvoiceTable query={query} empty={empty} {...shared} />
        </Column>
      ) : (
        <PagedList
          query={query}
          header={header}
          empty={empty}
          renderItem={(invoice) => <InvoiceRow invoice={invoice} {...shared} />}
        />
      )}
    </Screen>
  );
}
