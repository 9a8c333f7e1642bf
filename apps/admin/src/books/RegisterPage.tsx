import { Button, Group } from '@mantine/core';
import { taxYear } from '@seedha/api';
import { financialYear, financialYearName } from '@seedha/domain';
import type { ReactNode } from 'react';
import { api, client } from '../api/client';
import { useWords } from '../i18n';
import { paging } from '../queue/paging';
import { addressOf, useAddress } from '../shell/address';
import { Page } from '../ui/Page';
import { ActionFailure, LoadFailure } from '../ui/States';
import { DownloadButton } from './DownloadButton';
import { EmptyPeriod, PeriodSelect, TableSkeleton } from './parts';
import { PayeeTable } from './PayeeTable';

const YEARS_OFFERED = 8;

export function RegisterPage({ queueId }: { queueId: string }): ReactNode {
  const words = useWords();
  const { register } = words.books;
  const { itemId } = useAddress();
  const thisYear = financialYear(new Date());
  const year = taxYear.safeParse(itemId).data ?? thisYear;
  const params = { query: { year, limit: 50 } };
  const query = api.useInfiniteQuery('get', '/admin/payout-register', { params }, paging);
  const payees = query.data?.pages.flatMap((page) => page.items) ?? [];

  const downloadOf = (label: string, by: 'payee' | 'payout'): ReactNode => (
    <DownloadButton
      label={label}
      link={() => client.POST('/admin/payout-register/file', { body: { year, by } })}
    />
  );

  function renderBody(): ReactNode {
    if (query.isPending) return <TableSkeleton />;
    if (query.isLoadingError)
      return <LoadFailure error={query.error} onRetry={() => void query.refetch()} />;
    if (payees.length === 0)
      return (
        <EmptyPeriod wording={register} earlierAddress={addressOf(queueId, String(year - 1))} />
      );
    return (
      <>
        <PayeeTable payees={payees} />
        <ActionFailure error={query.error} />
        {query.hasNextPage && (
          <Button
            variant="light"
            loading={query.isFetchingNextPage}
            onClick={() => void query.fetchNextPage()}
          >
            {words.queue.showMore}
          </Button>
        )}
      </>
    );
  }

  return (
    <Page title={register.title} hint={register.hint}>
      <Group align="end" justify="space-between">
        <PeriodSelect
          queueId={queueId}
          label={register.year}
          value={String(year)}
          choices={Array.from({ length: YEARS_OFFERED }, (_, n) => String(thisYear - n))}
          nameOf={(each) => financialYearName(Number(each))}
        />
        {payees.length > 0 && (
          <Group gap="xs">
            {downloadOf(register.byPayee, 'payee')}
            {downloadOf(register.byPayout, 'payout')}
          </Group>
        )}
      </Group>
      {renderBody()}
    </Page>
  );
}
