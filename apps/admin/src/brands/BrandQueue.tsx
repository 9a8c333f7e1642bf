import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { api } from '../api/client';
import { useTimeAgo, useWords } from '../i18n';
import { paging } from '../queue/paging';
import { Queue } from '../queue/Queue';
import { BrandLogo, KindBadge, type Submission } from './parts';
import { SubmissionDetail } from './SubmissionDetail';

function SubmissionRow({ submission }: { submission: Submission }): ReactNode {
  const age = useTimeAgo(submission.submittedAt);
  return (
    <Group gap="sm" wrap="nowrap">
      <BrandLogo brand={submission.submitted} size={48} isDecoration />
      <div style={{ flex: 1, minWidth: 0 }}>
        <Text fw={600} truncate>
          {submission.submitted.name}
        </Text>
        <Group gap="0 8px" justify="space-between">
          <Text size="sm" c="dimmed">
            {age}
          </Text>
          <KindBadge submission={submission} />
        </Group>
      </div>
    </Group>
  );
}

export function BrandQueue({ queueId }: { queueId: string }): ReactNode {
  const words = useWords();
  const query = api.useInfiniteQuery('get', '/admin/brand-submissions', {}, paging);

  return (
    <Queue
      queueId={queueId}
      query={query}
      wording={words.brands}
      renderRow={(submission) => <SubmissionRow submission={submission} />}
      renderDetail={(submission, onDecided) => (
        <SubmissionDetail submission={submission} onDecided={onDecided} />
      )}
    />
  );
}
