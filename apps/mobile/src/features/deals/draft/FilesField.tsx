import { limits } from '@seedha/domain';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  describeError,
  errorCode,
  isRefusal,
  useIsOnline,
  type UploadItem,
  type Uploads,
} from '@/api';
import { Button, Column, Field, FieldError, IconButton, Progress, Row, Text } from '@/ui';
import { Thumbnail } from '../media/Thumbnail';
import type { DraftForm } from './useDraftForm';

const fileLimits = { files: limits.draftFiles, megabytes: limits.draftFileBytes / 2 ** 20 };

function UploadState({ item }: { item: UploadItem }): ReactNode {
  const { t } = useTranslation('deals');
  if (item.stage === 'failed') {
    const message = isRefusal(item.error) ? describeError(item.error) : t('compose.interrupted');
    return <FieldError message={message} />;
  }
  if (item.stage === 'done') {
    return (
      <Text variant="small" tone="money">
        {t('compose.uploaded')}
      </Text>
    );
  }
  return (
    <>
      <Text variant="small" tone="muted">
        {t(`compose.${item.stage}`, { percent: Math.floor(item.fraction * 100) })}
      </Text>
      <Progress label={item.file.name} fraction={item.fraction} />
    </>
  );
}

/** Trying again cannot help a file that is itself at fault. */
function canRetry(item: UploadItem): boolean {
  if (item.stage !== 'failed') return false;
  const code = errorCode(item.error);
  return !code || !['file_too_large', 'file_type_unsupported', 'image_too_large'].includes(code);
}

function UploadRow({ item, uploads }: { item: UploadItem; uploads: Uploads }): ReactNode {
  const { t } = useTranslation('deals');
  const isOnline = useIsOnline();
  const { name, kind } = item.file;
  return (
    <Row role="group" aria-label={name} align="flex-start">
      <Thumbnail kind={kind} previewUrl={item.stage === 'done' ? item.media.previewUrl : null} />
      <Column gap="none" grow>
        <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </Text>
        <UploadState item={item} />
      </Column>
      <Row gap="none">
        {canRetry(item) && (
          <IconButton
            icon={RotateCw}
            label={t('compose.retryFile', { name })}
            disabled={!isOnline}
            onPress={() => uploads.retry(item.key)}
          />
        )}
        <IconButton
          icon={X}
          label={t('compose.removeFile', { name })}
          onPress={() => uploads.remove(item.key)}
        />
      </Row>
    </Row>
  );
}

export function FilesField({ draft }: { draft: DraftForm }): ReactNode {
  const { t } = useTranslation('deals');
  const { form, uploads, pickFiles } = draft;
  const { errors } = useFormState({ control: form.control, name: 'fileIds' });
  const isOnline = useIsOnline();
  const isFull = uploads.items.length >= limits.draftFiles;
  return (
    <Field
      label={t('compose.files')}
      hint={t(isFull ? 'compose.filesFull' : 'compose.filesHint', fileLimits)}
      error={errors.fileIds?.message}
    >
      <Column gap="sm">
        {uploads.items.map((item) => (
          <UploadRow key={item.key} item={item} uploads={uploads} />
        ))}
        <Button
          variant="secondary"
          icon={ImagePlus}
          label={t('compose.addFiles')}
          disabled={isFull || !isOnline}
          onPress={pickFiles}
        />
      </Column>
    </Field>
  );
}
