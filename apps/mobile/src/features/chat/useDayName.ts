import { istDay } from '@seedha/domain';
import { useTranslation } from 'react-i18next';
import { daysUntil, useDates } from '@/i18n';

export const daysSince = (instant: string): number => -daysUntil(istDay(new Date(instant)));

/** `Today`, `Yesterday` or `4 Jan`. */
export function useDayName(): (instant: string) => string {
  const { t } = useTranslation('chat');
  const dates = useDates();
  return (instant) => [t('today'), t('yesterday')][daysSince(instant)] ?? dates.day(instant);
}
