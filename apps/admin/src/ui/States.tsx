import { Alert, Button, Stack, Text, ThemeIcon } from '@mantine/core';
import type { ReactNode } from 'react';
import { useWords } from '../i18n';
import { describeError } from '../i18n/problems';
import { Icon, type IconName } from './Icon';
import type { Tone } from './theme';

interface MessageProps {
  icon: IconName;
  tone: Tone;
  title: string;
  hint: string;
  /** The next step, unless it is already on the page. */
  children?: ReactNode;
}

/** Fills a pane that has nothing else to show. */
export function Message({ icon, tone, title, hint, children }: MessageProps): ReactNode {
  return (
    <Stack role="status" align="center" ta="center" gap="xs" px="md" py={64} maw={440} mx="auto">
      <ThemeIcon variant="light" color={tone} size={64} radius="50%" mb="xs">
        <Icon name={icon} size={28} />
      </ThemeIcon>
      <Text fz="lg" fw={700}>
        {title}
      </Text>
      <Text c="dimmed" mb="xs">
        {hint}
      </Text>
      {children}
    </Stack>
  );
}

export function LoadFailure({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactNode {
  const words = useWords();
  return (
    <Message
      icon="alert"
      tone="danger"
      title={words.queue.loadFailed}
      hint={describeError(error, words)}
    >
      <Button onClick={onRetry}>{words.retry}</Button>
    </Message>
  );
}

/** Why an action failed, beside the button that repeats it. */
export function ActionFailure({ error }: { error: unknown }): ReactNode {
  const words = useWords();
  if (!error) return null;
  return (
    <Alert color="danger" icon={<Icon name="alert" />}>
      {describeError(error, words)}
    </Alert>
  );
}
