import { draftRequest } from '@seedha/api';
import { limits } from '@seedha/domain';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { client, useIsOnline, useUploads, type Uploads } from '@/api';
import { pickMedia } from '@/platform/picker';
import { showToast, useRequestForm, type RequestForm } from '@/ui';
import { pathTo, wordsOf, type Deal } from '../facts';

export type DraftValues = z.input<typeof draftRequest>;

export interface DraftForm {
  form: RequestForm<DraftValues>;
  uploads: Uploads;
  pickFiles: () => void;
  /** Why it cannot be sent yet. */
  blockedBy: string | null;
  send: () => void;
}

/** Files go up as they are picked. The draft itself is made only once all have arrived. */
export function useDraftForm(deal: Deal): DraftForm {
  const { t } = useTranslation(['deals', 'common', 'errors']);
  const isOnline = useIsOnline();
  const keepAs = `draft/${deal.id}/${deal.drafts.length}`;
  const uploads = useUploads('draft', keepAs);
  const form = useRequestForm({
    schema: draftRequest,
    // A new version usually keeps the last one's caption.
    defaultValues: { fileIds: [], links: [], caption: deal.drafts[0]?.caption ?? '' },
    keepAs,
    quiet: true,
    send: (values, requestKey) =>
      client.POST('/deals/{dealId}/drafts', {
        params: pathTo(deal),
        body: { ...values, requestKey },
      }),
    onSuccess: () => {
      uploads.clear();
      showToast(t('compose.sent', wordsOf(deal)));
    },
  });

  const pickFiles = (): void => {
    const room = limits.draftFiles - uploads.items.length;
    const complain = (message: string): void => form.setError('fileIds', { message });
    form.clearErrors('fileIds');
    pickMedia({ videos: true, limit: room }).then(
      (files) => {
        // A browser's picker takes any number.
        uploads.add(files.slice(0, room));
        if (files.length > room) complain(t('compose.filesLeftOut', { files: limits.draftFiles }));
      },
      () => complain(t('errors:api.file_type_unsupported')),
    );
  };

  const send = (): void => {
    form.setValue('fileIds', uploads.fileIds);
    form.setValue(
      'links',
      form.getValues('links')?.filter((link) => link.trim() !== ''),
    );
    form.submit();
  };

  const blockedBy = (): string | null => {
    if (!isOnline) return t('common:needsConnection');
    if (uploads.hasFailed) return t('compose.fixUploads');
    return uploads.isBusy ? t('compose.waitForUploads') : null;
  };

  return { form, uploads, pickFiles, blockedBy: blockedBy(), send };
}
