import type { Schemas } from '@seedha/api';
import { formatRupees, isBarter, type DealStatus } from '@seedha/domain';
import Handshake from 'lucide-react-native/icons/handshake';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Column, IconTile, Row, Text, type Tone } from '@/ui';

const tones: Partial<Record<DealStatus, Tone>> = { paid: 'money', cancelled: 'muted' };

export function DealSummary({ deal }: { deal: Schemas['DealCard'] }): ReactNode {
  const { t } = useTranslation(['chat', 'deals']);
  const isBarterDone = isBarter(deal) && deal.status === 'approved';
  return (
    <Row align="flex-start" style={{ flexGrow: 1, flexShrink: 1 }}>
      <IconTile icon={Handshake} />
      <Column gap="xs" grow>
        <Text variant="label" numberOfLines={2}>
          {deal.title}
        </Text>
        <Row gap="sm" wrap>
          <Text variant="heading" style={{ fontVariant: ['tabular-nums'] }}>
            {isBarter(deal) ? t('barter') : formatRupees(deal.amountPaise)}
          </Text>
          <Badge
            label={t(`deals:status.${isBarterDone ? 'barter_complete' : deal.status}`)}
            tone={isBarterDone ? 'money' : (tones[deal.status] ?? 'primary')}
          />
        </Row>
      </Column>
    </Row>
  );
}
