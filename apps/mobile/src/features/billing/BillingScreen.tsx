import { appPaths } from '@seedha/api';
import { router, useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openTab } from '@/platform/navigation';
import { useBrand } from '@/session';
import {
  Card,
  Column,
  EmptyState,
  IconTile,
  Money,
  PagedList,
  Row,
  Screen,
  Skeleton,
  Tabs,
  Text,
  useIsRoomy,
  useIsWide,
  itemsOf,
} from '@/ui';
import { InvoiceRow } from './InvoiceRow';
import { InvoiceTable } from './InvoiceTable';
import { PayButton } from './PayButton';
import { useCheckout } from './useCheckout';
import { invoiceTabs, useInvoices, type Invoices } from './useInvoices';

function Owed({ unpaid, children }: PropsWithChildren<Pick<Invoices, 'unpaid'>>): ReactNode {
  const { t } = useTranslation('billing');
  if (!unpaid) return <Skeleton height={122} />;
  const { unpaidCount: count, unpaidPaise } = unpaid;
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
        </Column>
        <IconTile
          size={56}
          icon={count > 0 ? ReceiptText : CircleCheck}
          tone={count > 0 ? 'attention' : 'money'}
        />
      </Row>
      {children}
    </Card>
  );
}

/** For a list without ticks. It shows only when every unpaid invoice has been listed. */
function PayAll({ query, unpaid }: Invoices): ReactNode {
  const mayPay = useBrand().can.includes('pay');
  const dealIds = itemsOf(query).flatMap(({ paidAt, dealId }) => (paidAt ? [] : [dealId]));
  if (!mayPay || dealIds.length < 2 || dealIds.length !== unpaid?.unpaidCount) return null;
  return <PayButton dealIds={dealIds} totalPaise={unpaid.unpaidPaise} />;
}

export function BillingScreen(): ReactNode {
  const { t } = useTranslation('billing');
  const brand = useBrand();
  const hasRail = useIsWide();
  const hasTable = useIsRoomy();
  const params = useLocalSearchParams<{ tab?: string }>();
  const tab = invoiceTabs.find((known) => known === params.tab) ?? 'all';
  const { query, unpaid } = useInvoices(brand.id, tab);
  const checkout = useCheckout();

  const header = (
    <Column>
      {(unpaid ?? !query.error) && (
        <Owed unpaid={unpaid}>{!hasTable && <PayAll query={query} unpaid={unpaid} />}</Owed>
      )}
      <Tabs
        label={t('invoices')}
        value={tab}
        onChange={(value) => router.setParams({ tab: value })}
        tabs={invoiceTabs.map((value) => ({
          value,
          label: t(`tabs.${value}`),
          count: value === 'unpaid' ? unpaid?.unpaidCount : undefined,
        }))}
      />
    </Column>
  );
  const empty = (
    <EmptyState
      icon={ReceiptText}
      title={t(`empty.${tab}`)}
      message={t('empty.message')}
      action={{ label: t('empty.action'), onPress: () => openTab(appPaths.brandDeals) }}
    />
  );

  return (
    <Screen
      title={t('title')}
      subtitle={hasRail ? undefined : brand.name}
      back={hasRail ? undefined : appPaths.brandDeals}
      width="full"
      scroll={hasTable}
    >
      {hasTable ? (
        <Column>
          {header}
          <InvoiceTable query={query} empty={empty} />
        </Column>
      ) : (
        <PagedList
          query={query}
          header={header}
          empty={empty}
          renderItem={(invoice) => <InvoiceRow invoice={invoice} checkout={checkout} />}
        />
      )}
      {checkout.page}
    </Screen>
  );
}
