import { Button, Paper } from '@mantine/core';
import type { ReactNode } from 'react';
import { useWords } from '../i18n';
import { addressOf } from '../shell/address';
import classes from './Queue.module.css';

interface QueueListProps<Item> {
  queueId: string;
  label: string;
  items: Item[];
  openId: string | undefined;
  paging: { hasNextPage: boolean; isFetchingNextPage: boolean; fetchNextPage: () => unknown };
  renderRow: (item: Item) => ReactNode;
}

export function QueueList<Item extends { id: string }>({
  queueId,
  label,
  items,
  openId,
  paging,
  renderRow,
}: QueueListProps<Item>): ReactNode {
  const words = useWords();
  return (
    <Paper withBorder className={classes.list}>
      <ul aria-label={label}>
        {items.map((item) => (
          <li key={item.id}>
            <a
              className={classes.row}
              href={addressOf(queueId, item.id)}
              aria-current={item.id === openId}
            >
              {renderRow(item)}
            </a>
          </li>
        ))}
      </ul>
      {paging.hasNextPage && (
        <Button
          fullWidth
          variant="subtle"
          radius={0}
          loading={paging.isFetchingNextPage}
          onClick={() => paging.fetchNextPage()}
        >
          {words.queue.showMore}
        </Button>
      )}
    </Paper>
  );
}
