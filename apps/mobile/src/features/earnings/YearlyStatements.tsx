import type { Schemas } from '@seedha/api';
import { financialYearName, formatRupees } from '@seedha/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { client } from '@/api';
import { DownloadButton } from '@/features/billing/DownloadButton';
import { ListCard, ListRow, Section, Text } from '@/ui';

export function YearlyStatements({ years }: Pick<Schemas['TaxRecord'], 'years'>): ReactNode {
  const { t } = useTranslation('earnings', { keyPrefix: 'tax' });
  return (
    <Section title={t('statements')}>
      <Text tone="muted">{t(years.length > 0 ? 'statementsNote' : 'noStatements')}</Text>
      {years.length > 0 && (
        <ListCard>
          {years.map(({ year, totalPaise, payoutCount }) => (
            <ListRow
              key={year}
              title={financialYearName(year)}
              subtitle={t('paidIn', { count: payoutCount, amount: formatRupees(totalPaise) })}
              trailing={
                <DownloadButton
                  variant="outline"
                  format="pdf"
                  label="PDF"
                  accessibilityLabel={t('statementFor', { year: financialYearName(year) })}
                  link={() => client.POST('/me/earnings/statement', { body: { year } })}
                />
              }
            />
          ))}
        </ListCard>
      )}
    </Section>
  );
}
