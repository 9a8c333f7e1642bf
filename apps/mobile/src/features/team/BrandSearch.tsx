import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Input } from '@/ui';

const searchFrom = 8;

interface BrandSearchProps {
  /** How many brands there are. A few need no search. */
  among: number;
  value: string;
  onChange: (value: string) => void;
}

export function BrandSearch({ among, value, onChange }: BrandSearchProps): ReactNode {
  const { t } = useTranslation('team');
  if (among < searchFrom && !value) return null;
  return (
    <Input
      label={t('searchBrands')}
      placeholder={t('searchBrands')}
      inputMode="search"
      autoCorrect={false}
      value={value}
      onChangeText={onChange}
    />
  );
}
