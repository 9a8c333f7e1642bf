import { Button, Paper, Skeleton, Text } from '@mantine/core';
import type { Schemas } from '@seedha/api';
import { formatPhone, formatRupees } from '@seedha/domain';
import type { ReactNode } from 'react';
import { api } from '../api/client';
import { useDateTime, useWords, type Words } from '../i18n';
import { LookUpLink } from '../look-up/LookUpLink';
import { paging } from '../queue/paging';
import { Page } from '../ui/Page';
import { ActionFailure, LoadFailure, Message } from '../ui/States';
import classes from './AdminLog.module.css';

type Entry = Schemas['AdminLogEntry'];

/** The log outlives any one version of the console, so it may hold actions that have no sentence here. */
function describe({ action, name, reference }: Entry, { log }: Words): string {
  const sentence = new Map(Object.entries(log.actions)).get(action);
  if (sentence) return sentence(name ?? formatPhone(reference ?? ''));
  return [log.other(action.replaceAll('_', ' ')), name].filter(Boolean).join(' · ');
}

function Entries({ entries }: { entries: Entry[] }): ReactNode {
  const words = useWords();
  const { log } = words;
  const dateTime = useDateTime();
  return (
    <table className={classes.log} aria-label={log.title}>
      <thead>
        <tr>
          <th>{log.when}</th>
          <th>{log.what}</th>
          <th className={classes.amount}>{log.amount}</th>
          <th>{log.who}</th>
        </tr>
      </thead>
      <tbody>
        {entries.map((entry) => (
          <tr key={entry.id}>
            <td className={classes.aside}>{dateTime(entry.at)}</td>
            <td className={classes.what}>
              <Text span mr="xs">
                {describe(entry, words)}
              </Text>{' '}
              {entry.reference && <LookUpLink text={entry.reference} />}
              {entry.reason && (
                <Text size="sm" c="dimmed">
                  {log.because(entry.reason)}
                </Text>
              )}
            </td>
            <td className={classes.amount}>
              {entry.amountPaise !== null && formatRupees(entry.amountPaise)}
            </td>
            <td className={classes.aside}>{formatPhone(entry.adminPhone)}</td>
          </tr>
        ))}
      </tbody>
    </table>
  );
}

export function AdminLog(): ReactNode {
  const words = useWords();
  const { log } = words;
  const query = api.useInfiniteQuery('get', '/admin/log', {}, paging);
  const entries = query.data?.pages.flatMap((page) => page.items) ?? [];

  function renderBody(): ReactNode {
    if (query.isPending)
      return <Skeleton role="status" aria-label={words.loading} h={480} radius="lg" />;
    if (query.isLoadingError)
      return <LoadFailure error={query.error} onRetry={() => void query.refetch()} />;
    if (entries.length === 0)
      return <Message icon="log" tone="muted" title={log.empty} hint={log.emptyHint} />;
    return <Entries entries={entries} />;
  }

  return (
    <Page title={log.title} hint={log.hint}>
      <Paper withBorder>{renderBody()}</Paper>
      {query.data && <ActionFailure error={query.error} />}
      {query.hasNextPage && (
        <Button
          variant="light"
          mx="auto"
          loading={query.isFetchingNextPage}
          onClick={() => void query.fetchNextPage()}
        >
          {words.queue.showMore}
        </Button>
      )}
    </Page>
  );
}
