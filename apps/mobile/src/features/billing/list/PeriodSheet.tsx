import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { today, useLanguage } from '@/i18n';
import { inIndia } from '@/i18n/dates';
import { Button, DateField, OptionList, Sheet } from '@/ui';
import { daysOf, periods, type Days } from './periods';
import type { Filters } from './useFilters';

export function useDaysInWords(): (days: Days) => string {
  const language = useLanguage();
  return ({ from, to }) =>
    [from, to].map((day) => inIndia(day, language).format('D MMM YYYY')).join(' – ');
}

interface PeriodSheetProps {
  filters: Filters;
  onClose: () => void;
}

export function PeriodSheet({ filters, onClose }: PeriodSheetProps): ReactNode {
  const { t } = useTranslation('billing');
  const inWords = useDaysInWords();
  const [isCustom, setIsCustom] = useState(false);
  const { control, getValues } = useForm<Days>({
    defaultValues: filters.days ?? daysOf('thisMonth', today()),
  });
  const show = (period: string, [from, to]: string[] = []): void => {
    onClose();
    router.setParams({ period, from, to });
  };
  const options = periods.map((value) => {
    const days = daysOf(value, today());
    return { value, label: t(`periods.${value}`), description: days && inWords(days) };
  });
  // Days chosen the wrong way round still mean the time between them.
  const showCustom = (): void => show('custom', getValues(['from', 'to']).sort());
  return (
    <Sheet
      visible
      title={t('filters.period')}
      onClose={onClose}
      footer={isCustom && <Button label={t('filters.show')} onPress={showCustom} />}
    >
      {isCustom ? (
        <>
          <DateField control={control} name="from" label={t('filters.from')} />
          <DateField control={control} name="to" label={t('filters.to')} />
        </>
      ) : (
        <OptionList
          label={t('filters.period')}
          options={options}
          value={filters.period}
          onChange={(period) => (period === 'custom' ? setIsCustom(true) : show(period))}
        />
      )}
    </Sheet>
  );
}
