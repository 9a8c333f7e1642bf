import { changesRequest } from '@seedha/api';
import { isBarter, limits } from '@seedha/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, client, useIsOnline } from '@/api';
import {
  Button,
  ConfirmDialog,
  Row,
  Sheet,
  showToast,
  Text,
  TextField,
  useRequestForm,
} from '@/ui';
import { pathTo, wordsOf, type DealProps } from '../facts';

type VerdictProps = DealProps & { version: number };

// Side by side where both fit, and otherwise stacked.
const half = { flexGrow: 1 };

function RequestChanges({ deal, version }: VerdictProps): ReactNode {
  const { t } = useTranslation('deals');
  const [isOpen, setIsOpen] = useState(false);
  const { control, submit, isSending } = useRequestForm({
    schema: changesRequest,
    defaultValues: { version, comment: '' },
    keepAs: `changes/${deal.id}/${version}`,
    send: (body) => client.POST('/deals/{dealId}/request-changes', { params: pathTo(deal), body }),
    onSuccess: () => showToast(t('changes.done', wordsOf(deal))),
  });
  return (
    <>
      <Button
        variant="outline"
        label={t('changes.action')}
        disabled={!useIsOnline()}
        onPress={() => setIsOpen(true)}
        style={half}
      />
      <Sheet
        visible={isOpen}
        title={t('changes.action')}
        onClose={() => setIsOpen(false)}
        footer={<Button label={t('changes.send')} loading={isSending} onPress={submit} />}
      >
        <TextField
          control={control}
          name="comment"
          label={t('changes.comment')}
          hint={t('changes.hint')}
          maxChars={limits.noteChars}
          multiline
          autoFocus
        />
      </Sheet>
    </>
  );
}

function Approve({ deal, version }: VerdictProps): ReactNode {
  const { t } = useTranslation('deals');
  const [isOpen, setIsOpen] = useState(false);
  const approve = api.useMutation('post', '/deals/{dealId}/approve', {
    onSuccess: () => showToast(t('approve.done')),
  });
  return (
    <>
      <Button
        label={t('approve.action')}
        disabled={!useIsOnline()}
        onPress={() => setIsOpen(true)}
        style={half}
      />
      <ConfirmDialog
        visible={isOpen}
        title={t('approve.title', { version })}
        message={t(isBarter(deal) ? 'approve.barterMessage' : 'approve.message', wordsOf(deal))}
        confirmLabel={t('approve.confirm')}
        loading={approve.isPending}
        onConfirm={() => approve.mutate({ params: pathTo(deal), body: { version } })}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export function ReviewDraft(props: VerdictProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <>
      <Row gap="sm" wrap>
        {props.deal.moves.includes('requestChanges') && <RequestChanges {...props} />}
        <Approve {...props} />
      </Row>
      {!isOnline && (
        <Text variant="small" tone="muted" align="center">
          {t('needsConnection')}
        </Text>
      )}
    </>
  );
}
