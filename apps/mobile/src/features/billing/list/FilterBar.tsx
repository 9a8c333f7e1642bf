import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, OptionList, Row, Sheet } from '@/ui';
import { PeriodSheet, useDaysInWords } from './PeriodSheet';
import type { Filters } from './useFilters';

const allBrands = 'all';

/** The brand and period that the list shows. */
export function FilterBar({ filters }: { filters: Filters }): ReactNode {
  const { t } = useTranslation('billing');
  const inWords = useDaysInWords();
  const [open, setOpen] = useState<'brand' | 'period' | null>(null);
  const close = (): void => setOpen(null);
  const { brands, brand, period, days } = filters;
  const options = [
    { value: allBrands, label: t('filters.allBrands') },
    ...brands.map(({ id, name }) => ({ value: id, label: name })),
  ];
  const brandName = brand?.name ?? t('filters.allBrands');
  const periodName = period === 'custom' && days ? inWords(days) : t(`periods.${period}`);
  return (
    <Row gap="sm" wrap>
      {brands.length > 1 && (
        <Button
          variant={brand ? 'secondary' : 'outline'}
          icon={Store}
          label={brandName}
          accessibilityLabel={`${t('filters.brand')}, ${brandName}`}
          onPress={() => setOpen('brand')}
        />
      )}
      <Button
        variant={days ? 'secondary' : 'outline'}
        icon={CalendarDays}
        label={periodName}
        accessibilityLabel={`${t('filters.period')}, ${periodName}`}
        onPress={() => setOpen('period')}
      />
      <Sheet visible={open === 'brand'} title={t('filters.brand')} onClose={close}>
        <OptionList
          label={t('filters.brand')}
          options={options}
          value={brand?.id ?? allBrands}
          onChange={(value) => {
            close();
            router.setParams({ brand: value });
          }}
        />
      </Sheet>
      {open === 'period' && <PeriodSheet filters={filters} onClose={close} />}
    </Row>
  );
}
