import { Group, Text } from '@mantine/core';
import { taxMonth } from '@seedha/api';
import { istDay } from '@seedha/domain';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { api } from '../api/client';
import { useLanguage, useWords } from '../i18n';
import { addressOf, useAddress } from '../shell/address';
import { Page } from '../ui/Page';
import { LoadFailure } from '../ui/States';
import { Gstr1Files } from './Gstr1Files';
import { EmptyPeriod, PeriodSelect, TableSkeleton } from './parts';

const MONTHS_OFFERED = 84;

const monthsBefore = (month: string, count: number): string =>
  dayjs(`${month}-01`).subtract(count, 'month').format('YYYY-MM');

export function Gstr1Page({ queueId }: { queueId: string }): ReactNode {
  const { gstr1 } = useWords().books;
  const [language] = useLanguage();
  const { itemId } = useAddress();
  const thisMonth = istDay(new Date()).slice(0, 7);
  const month = taxMonth.safeParse(itemId).data ?? thisMonth;
  const query = api.useQuery('get', '/admin/gstr1', { params: { query: { month } } });

  function renderBody(): ReactNode {
    if (query.isPending) return <TableSkeleton />;
    if (query.isError)
      return <LoadFailure error={query.error} onRetry={() => void query.refetch()} />;
    if (query.data.tables.length === 0)
      return (
        <EmptyPeriod wording={gstr1} earlierAddress={addressOf(queueId, monthsBefore(month, 1))} />
      );
    return <Gstr1Files month={month} tables={query.data.tables} />;
  }

  return (
    <Page title={gstr1.title} hint={gstr1.hint}>
      <Group align="end">
        <PeriodSelect
          queueId={queueId}
          label={gstr1.month}
          value={month}
          choices={Array.from({ length: MONTHS_OFFERED }, (_, n) => monthsBefore(thisMonth, n))}
          nameOf={(each) => dayjs(`${each}-01`).locale(language).format('MMMM YYYY')}
        />
        {month === thisMonth && (
          <Text c="var(--attention)" pb={{ sm: 'sm' }}>
            {gstr1.running}
          </Text>
        )}
      </Group>
      {renderBody()}
    </Page>
  );
}
