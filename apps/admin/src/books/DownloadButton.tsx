import { ApiError, type Problem } from '@seedha/api';
import { Button } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useWords } from '../i18n';
import { describeError } from '../i18n/problems';
import { Icon } from '../ui/Icon';
import { toast } from '../ui/toast';

type Link = () => Promise<{ data?: { url: string; fileName: string } }>;

/** Fetched first, so that the button stays busy while a long file is written, and a failure is told. */
async function save(link: Link): Promise<void> {
  const { data } = await link();
  if (!data) return;
  const response = await fetch(data.url);
  if (!response.ok) throw new ApiError((await response.json()) as Problem);
  const href = URL.createObjectURL(await response.blob());
  Object.assign(document.createElement('a'), { href, download: data.fileName }).click();
  URL.revokeObjectURL(href);
}

interface DownloadButtonProps {
  label: string;
  /** What the file holds, where the label does not say. */
  what?: string;
  link: Link;
}

export function DownloadButton({ label, what = label, link }: DownloadButtonProps): ReactNode {
  const words = useWords();
  const download = useMutation({
    mutationFn: () => save(link),
    onError: (error) => toast(describeError(error, words), 'danger'),
  });
  return (
    <Button
      variant="light"
      px="sm"
      flex="none"
      leftSection={<Icon name="download" />}
      aria-label={words.books.download(what)}
      loading={download.isPending}
      onClick={() => download.mutate()}
    >
      {label}
    </Button>
  );
}
