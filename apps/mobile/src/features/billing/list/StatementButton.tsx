import FileDown from 'lucide-react-native/icons/file-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { client, useIsOnline } from '@/api';
import { Button, Column, Fact, IconButton, Sheet, Text, useIsWide } from '@/ui';
import { DownloadButton, saveAction } from '../DownloadButton';
import { useDaysInWords } from './PeriodSheet';
import type { Filters } from './useFilters';

/** The statement of the brand and period that the list shows. */
export function StatementButton({ filters }: { filters: Filters }): ReactNode {
  const { t } = useTranslation(['billing', 'common']);
  const isWide = useIsWide();
  const isOnline = useIsOnline();
  const inWords = useDaysInWords();
  const [isOpen, setIsOpen] = useState(false);
  const { brand, brandId, scope, days } = filters;
  const title = t('statement.title');
  const opener = { icon: FileDown, label: title, onPress: (): void => setIsOpen(true) };
  const downloads = (['pdf', 'csv'] as const).map((format) => (
    <DownloadButton
      key={format}
      format={format}
      variant={format === 'pdf' ? 'primary' : 'outline'}
      label={t(`${format}.${saveAction}`)}
      disabledReason={isOnline ? null : t('common:needsConnection')}
      link={() =>
        client.POST('/brands/{brandId}/statement', {
          params: { path: { brandId } },
          body: { scope, ...days, format },
        })
      }
    />
  ));
  return (
    <>
      {isWide ? <Button variant="outline" {...opener} /> : <IconButton {...opener} />}
      <Sheet visible={isOpen} title={title} onClose={() => setIsOpen(false)} footer={downloads}>
        <Column gap="xs">
          <Fact label={t('filters.brand')}>{brand?.name ?? t('filters.allBrands')}</Fact>
          <Fact label={t('filters.period')}>{days ? inWords(days) : t('periods.any')}</Fact>
        </Column>
        <Text variant="small" tone="muted">
          {t('statement.message')}
        </Text>
      </Sheet>
    </>
  );
}
