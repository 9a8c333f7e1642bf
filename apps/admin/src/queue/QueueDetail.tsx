import { Button, Paper } from '@mantine/core';
import { type ReactNode, useEffect } from 'react';
import { useWords } from '../i18n';
import { addressOf } from '../shell/address';
import { Message } from '../ui/States';
import classes from './Queue.module.css';

/** The pane of the open item. Without children, the address names one that is not listed. */
export function QueueDetail({
  queueId,
  children,
}: {
  queueId: string;
  children: ReactNode;
}): ReactNode {
  const words = useWords();

  // On a phone the detail takes the list's place, and would inherit its scroll.
  useEffect(() => {
    window.scrollTo(0, 0);
  }, []);

  return (
    <Paper withBorder className={classes.detail}>
      {children ?? (
        <Message
          icon="alert"
          tone="attention"
          title={words.queue.missing}
          hint={words.queue.missingHint}
        >
          <Button component="a" href={addressOf(queueId)} variant="light">
            {words.queue.back}
          </Button>
        </Message>
      )}
    </Paper>
  );
}

/** An item's buttons, pinned to the foot of its pane. */
export function ActionBar({ children }: { children: ReactNode }): ReactNode {
  return <div className={classes.actions}>{children}</div>;
}
