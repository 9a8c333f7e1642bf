import { formatRupees, GST_PERCENT, gstEstimate } from '@seedha/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { Column, Fact, Money, radius, space, Text, useColors } from '@/ui';

interface CostSplitProps {
  amountPaise: number;
  /** With more than one, it adds what they cost together. */
  slots?: number;
}

/** What one creator gets, and what that costs the brand with GST. */
export function CostSplit({ amountPaise, slots = 1 }: CostSplitProps): ReactNode {
  const { t } = useTranslation('brandCampaigns');
  const { sunken } = useColors();
  const gstPaise = gstEstimate(amountPaise);
  const totalPaise = amountPaise + gstPaise;
  return (
    <Column
      role="group"
      aria-label={t('cost.label')}
      gap="sm"
      style={{ backgroundColor: sunken, borderRadius: radius.md, padding: space.lg }}
    >
      <Fact label={t('cost.creatorGets')}>
        <Money paise={amountPaise} tone="money" />
      </Fact>
      <Fact label={t('cost.gst', { percent: GST_PERCENT })}>
        <Money paise={gstPaise} variant="body" />
      </Fact>
      <Divider />
      <Fact label={t('cost.youPay')}>
        <Money paise={totalPaise} />
      </Fact>
      {slots > 1 && (
        <Text variant="small" tone="muted">
          {t('cost.allSlots', { amount: formatRupees(totalPaise * slots), slots })}
        </Text>
      )}
    </Column>
  );
}
