import { appPaths } from '@seedha/api';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useMe } from '@/session';
import { Column, Icon, radius, Text, Touchable, touchTarget } from '@/ui';
import { InvoiceStatus, type InvoiceProps } from '../InvoiceParts';

interface DealLinkProps extends InvoiceProps {
  showsBrand: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Who an invoice is for. It leads to the deal, except for finance members, who cannot open deals. */
export function DealLink({ invoice, showsBrand, style }: DealLinkProps): ReactNode {
  const { dealId, brandId, brandName, creatorName, campaignTitle } = invoice;
  const opens = useMe().workspaces.some(({ id, can }) => id === brandId && can.includes('view'));
  const words = (
    <Column gap="none">
      <Text variant="label" tone={opens ? 'primary' : 'ink'} numberOfLines={1}>
        {creatorName}
      </Text>
      <Text variant="small" tone="muted" numberOfLines={2}>
        {showsBrand ? `${brandName} · ${campaignTitle}` : campaignTitle}
      </Text>
    </Column>
  );
  if (!opens) return <View style={[styles.deal, style]}>{words}</View>;
  return (
    <Touchable href={appPaths.deal(dealId)} style={[styles.deal, style]}>
      {words}
    </Touchable>
  );
}

/** An invoice's status, which leads to its transfer while one is under way. */
export function StatusLink({ invoice }: InvoiceProps): ReactNode {
  const status = <InvoiceStatus invoice={invoice} />;
  if (invoice.paidAt || !invoice.transferPaymentId) return status;
  return (
    <Touchable href={appPaths.payment(invoice.transferPaymentId)} style={styles.status}>
      {status}
      <Icon icon={ChevronRight} size={16} tone="muted" />
    </Touchable>
  );
}

const target = { minHeight: touchTarget, maxWidth: '100%' } as const;

const styles = StyleSheet.create({
  deal: { ...target, justifyContent: 'center' },
  status: { ...target, flexDirection: 'row', alignItems: 'center', borderRadius: radius.md },
});
