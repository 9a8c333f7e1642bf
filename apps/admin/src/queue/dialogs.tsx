import { Button, Group, Modal, Stack, Textarea } from '@mantine/core';
import { useForm } from '@mantine/form';
import { reasonRequest } from '@seedha/api';
import type { ReactNode, SubmitEventHandler } from 'react';
import { useWords } from '../i18n';
import { validateWith } from '../i18n/problems';
import { ActionFailure } from '../ui/States';
import type { Tone } from '../ui/theme';

interface DialogProps {
  opened: boolean;
  question: string;
  confirmLabel: string;
  request: { isPending: boolean; error: unknown };
  onClose: () => void;
}

interface ConfirmDialogProps extends DialogProps {
  tone?: Tone;
  onSubmit: SubmitEventHandler<HTMLFormElement>;
  children: ReactNode;
}

/** Asks before a decision, which cannot be undone. */
export function ConfirmDialog({
  opened,
  question,
  confirmLabel,
  tone = 'primary',
  request,
  onClose,
  onSubmit,
  children,
}: ConfirmDialogProps): ReactNode {
  const words = useWords();
  return (
    <Modal.Root opened={opened} onClose={onClose} centered radius="lg" padding="lg">
      <Modal.Overlay />
      <Modal.Content>
        <Modal.Body bd="1px solid var(--hairline)" bdrs="lg">
          <form
            noValidate
            onSubmit={(event) => {
              event.preventDefault();
              onSubmit(event);
            }}
          >
            <Stack>
              <Modal.Title fz="lg" fw={700} lh={1.5}>
                {question}
              </Modal.Title>
              {children}
              <ActionFailure error={request.error} />
              <Group justify="end" gap="xs">
                <Button variant="subtle" color="muted" onClick={onClose}>
                  {words.cancel}
                </Button>
                <Button type="submit" color={tone} loading={request.isPending}>
                  {confirmLabel}
                </Button>
              </Group>
            </Stack>
          </form>
        </Modal.Body>
      </Modal.Content>
    </Modal.Root>
  );
}

interface ReasonDialogProps extends DialogProps {
  hint: string;
  onConfirm: (body: { reason: string }) => void;
}

/** A refusal with its reason. What was typed survives closing the dialog. */
export function ReasonDialog({ hint, onConfirm, ...dialog }: ReasonDialogProps): ReactNode {
  const words = useWords();
  const form = useForm({
    initialValues: { reason: '' },
    validate: validateWith(reasonRequest, words),
  });
  return (
    <ConfirmDialog {...dialog} tone="danger" onSubmit={form.onSubmit((body) => onConfirm(body))}>
      <Textarea
        data-autofocus
        label={words.queue.reason}
        description={hint}
        rows={4}
        {...form.getInputProps('reason')}
      />
    </ConfirmDialog>
  );
}
