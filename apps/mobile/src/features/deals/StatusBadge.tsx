import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/ui';
import type { Status } from './standing';

export function StatusBadge({ standing, tone }: Status): ReactNode {
  const { t } = useTranslation('deals');
  return <Badge label={t(`status.${standing}`)} tone={tone} />;
}
