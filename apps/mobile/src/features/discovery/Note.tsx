import { creatorNoteRequest, type Schemas } from '@seedha/api';
import { limits } from '@seedha/domain';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { client } from '@/api';
import { useBrand } from '@/session';
import {
  Button,
  Icon,
  radius,
  Sheet,
  space,
  Text,
  TextField,
  Touchable,
  touchTarget,
  useRequestForm,
} from '@/ui';
import { useMayShortlist } from './shortlists/useShortlists';

interface NoteProps {
  creator: Schemas['ShortlistedCreator'];
}

function NoteSheet({ creator, onClose }: NoteProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation(['discovery', 'common']);
  const brand = useBrand();
  const params = { path: { brandId: brand.id, creatorId: creator.id } };
  const { control, submit, isSending } = useRequestForm({
    schema: creatorNoteRequest,
    defaultValues: { note: creator.note ?? '' },
    send: (body) => client.PUT('/brands/{brandId}/creators/{creatorId}/note', { params, body }),
    onSuccess: onClose,
    keepAs: `note:${brand.id}:${creator.id}`,
  });
  return (
    <Sheet
      visible
      title={t('note.about', { name: creator.name })}
      onClose={onClose}
      footer={<Button label={t('common:save')} loading={isSending} onPress={submit} />}
    >
      <Text tone="muted">{t('note.private', { brand: brand.name })}</Text>
      <TextField
        control={control}
        name="note"
        label={t('note.title')}
        multiline
        autoFocus
        maxChars={limits.noteChars}
      />
    </Sheet>
  );
}

/** The team's note on a creator. Those who may shortlist press it to write. */
export function Note({ creator, lines }: NoteProps & { lines?: number }): ReactNode {
  const { t } = useTranslation('discovery');
  // An id and not a flag, since a list may hand this row another creator.
  const [editing, setEditing] = useState<string>();
  const mayEdit = useMayShortlist();
  const text = (
    <Text variant="small" tone={creator.note ? 'ink' : 'muted'} numberOfLines={lines}>
      {creator.note ?? t(mayEdit ? 'note.add' : 'note.none')}
    </Text>
  );
  if (!mayEdit) return text;
  return (
    <>
      <Touchable
        accessibilityHint={t('note.edit')}
        onPress={() => setEditing(creator.id)}
        style={styles.note}
      >
        <Icon icon={NotebookPen} size={18} tone="primary" />
        {text}
      </Touchable>
      {editing === creator.id && (
        <NoteSheet creator={creator} onClose={() => setEditing(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: {
    minHeight: touchTarget,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    margin: -space.sm,
    padding: space.sm,
    borderRadius: radius.md,
  },
});
