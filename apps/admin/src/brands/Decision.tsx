import { Button, Text } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { api } from '../api/client';
import { useWords } from '../i18n';
import { useAnnouncing } from '../queue/announcing';
import { ConfirmDialog, ReasonDialog } from '../queue/dialogs';
import { ActionBar } from '../queue/QueueDetail';
import type { Submission } from './parts';

export interface DecisionProps {
  submission: Submission;
  onDecided: () => Promise<void>;
}

export function Decision({ submission, onDecided }: DecisionProps): ReactNode {
  const { brands } = useWords();
  const { name } = submission.submitted;
  const [asking, setAsking] = useState<'approve' | 'reject'>();
  const params = { path: { submissionId: submission.id } };

  const announcing = useAnnouncing(onDecided);
  const approve = api.useMutation(
    'post',
    '/admin/brand-submissions/{submissionId}/approve',
    announcing(brands.approvedToast(name)),
  );
  const reject = api.useMutation(
    'post',
    '/admin/brand-submissions/{submissionId}/reject',
    announcing(brands.rejectedToast(name)),
  );

  return (
    <>
      <ActionBar>
        <Button variant="light" color="danger" onClick={() => setAsking('reject')}>
          {brands.reject}
        </Button>
        <Button onClick={() => setAsking('approve')}>{brands.approve}</Button>
      </ActionBar>
      <ConfirmDialog
        opened={asking === 'approve'}
        question={brands.approveQuestion(name)}
        confirmLabel={brands.approve}
        request={approve}
        onSubmit={() => approve.mutate({ params })}
        onClose={() => setAsking(undefined)}
      >
        <Text>{submission.approved ? brands.approveChangeEffect : brands.approveNewEffect}</Text>
      </ConfirmDialog>
      <ReasonDialog
        opened={asking === 'reject'}
        question={brands.rejectQuestion(name)}
        hint={brands.rejectHint}
        confirmLabel={brands.reject}
        request={reject}
        onConfirm={(body) => reject.mutate({ params, body })}
        onClose={() => setAsking(undefined)}
      />
    </>
  );
}
