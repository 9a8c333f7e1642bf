import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { brandColors, Card, Column, Icon, Money, Row, space, Text } from '@/ui';

interface EarningsCardProps {
  paidPaise: number;
  pendingPaise: number;
  href?: string;
}

export function EarningsCard({ paidPaise, pendingPaise, href }: EarningsCardProps): ReactNode {
  const { t } = useTranslation('earnings');
  return (
    <Card flush href={href} style={styles.card}>
      <Row style={styles.paid}>
        <Column gap="none" grow>
          <Text variant="label" style={styles.soft}>
            {t('totals.paid')}
          </Text>
          <Money variant="display" paise={paidPaise} style={styles.bright} />
          <Text variant="small" style={styles.soft}>
            {t('totals.noCut')}
          </Text>
        </Column>
        {href ? <Icon icon={ChevronRight} color={brandColors.haze} /> : null}
      </Row>
      <Row justify="space-between" wrap style={styles.pending}>
        <Text variant="label" style={styles.soft}>
          {t('totals.pending')}
        </Text>
        <Money paise={pendingPaise} style={pendingPaise > 0 ? styles.warm : styles.soft} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: brandColors.indigo, borderWidth: 0 },
  paid: { padding: space.lg },
  pending: {
    backgroundColor: brandColors.night,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  bright: { color: brandColors.white },
  soft: { color: brandColors.haze },
  warm: { color: brandColors.marigold },
});
