import type { Schemas } from '@seedha/api';
import { cleanText, limits } from '@seedha/domain';
import Handshake from 'lucide-react-native/icons/handshake';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { useIsOnline, useUploads } from '@/api';
import { pickMedia } from '@/platform/picker';
import {
  Column,
  fontFamily,
  Icon,
  IconButton,
  radius,
  Row,
  showToast,
  space,
  Text,
  Touchable,
  touchTarget,
  typeScale,
  useColors,
} from '@/ui';
import type { Draft } from '../outbox/disk';
import { AttachedDeal, AttachedPhoto, DealPicker } from './Attachments';
import { fitToText, textAreaProps } from './textArea';
import { useTypedText } from './useTypedText';

const countFromLeft = 200;

/** Text over the limit is kept and counted, so that a long paste is never cut short unseen. */
function RoomLeft({ room }: { room: number }): ReactNode {
  const { t } = useTranslation('chat');
  if (room > countFromLeft) return null;
  const limit = limits.messageChars.toLocaleString('en-IN');
  return (
    <Text role="status" variant="small" align="right" tone={room < 0 ? 'danger' : 'muted'}>
      {room < 0 ? t('composer.over', { count: -room, limit }) : t('composer.left', { count: room })}
    </Text>
  );
}

function SendButton({ disabled, onPress }: { disabled: boolean; onPress: () => void }): ReactNode {
  const { t } = useTranslation('chat');
  const colors = useColors();
  return (
    <Touchable
      aria-label={t('composer.send')}
      disabled={disabled}
      onPress={onPress}
      style={[styles.send, { backgroundColor: disabled ? colors.sunken : colors.primary }]}
    >
      <Icon icon={SendHorizontal} size={22} color={disabled ? colors.muted : colors.onPrimary} />
    </Touchable>
  );
}

interface ComposerProps {
  thread: Schemas['Thread'];
  onSend: (draft: Draft) => void;
}

export function Composer({ thread, onSend }: ComposerProps): ReactNode {
  const { t } = useTranslation('chat');
  const colors = useColors();
  const isOnline = useIsOnline();
  const input = useRef<TextInput>(null);
  const [typed, setTyped] = useTypedText(thread.id);
  const [isFocused, setIsFocused] = useState(false);
  const [deal, setDeal] = useState<Draft['deal']>(null);
  const [isPickingDeal, setIsPickingDeal] = useState(false);
  const uploads = useUploads('chat');
  useLayoutEffect(() => fitToText(input.current), [typed]);

  const [photo] = uploads.items;
  const image = photo?.stage === 'done' ? photo.media : null;
  const text = cleanText(typed);
  const room = limits.messageChars - text.length;
  // A photo that is not ready holds its caption back, which would otherwise go alone.
  const canSend = room >= 0 && (photo ? image !== null : text !== '' || deal !== null);

  const send = (): void => {
    if (!canSend) return;
    onSend({ text, image, deal });
    setTyped('');
    setDeal(null);
    uploads.clear();
    input.current?.focus();
  };
  const addPhoto = async (): Promise<void> => {
    if (!isOnline) {
      showToast(t('composer.photoNeedsConnection'));
      return;
    }
    const picked = await pickMedia().catch(() => {
      showToast(t('composer.notAPhoto'));
      return [];
    });
    if (picked.length === 0) return;
    uploads.clear();
    uploads.add(picked);
  };

  const borderColor = isFocused ? colors.primary : colors.outline;
  return (
    <Column gap="sm" style={styles.frame}>
      {photo && <AttachedPhoto photo={photo} uploads={uploads} />}
      {deal && <AttachedDeal deal={deal} onRemove={() => setDeal(null)} />}
      <RoomLeft room={room} />
      <Row gap="sm" align="flex-end">
        <Row
          grow
          gap="none"
          align="flex-end"
          style={[styles.box, { backgroundColor: colors.surface, borderColor }]}
        >
          <TextInput
            ref={input}
            multiline
            aria-label={t('composer.label')}
            placeholder={t('composer.placeholder')}
            placeholderTextColor={colors.muted}
            cursorColor={colors.primary}
            value={typed}
            onChangeText={setTyped}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[styles.input, { color: colors.ink }]}
            {...textAreaProps(send)}
          />
          {thread.deals.length > 0 && (
            <IconButton
              icon={Handshake}
              label={t('composer.addDeal')}
              onPress={() => setIsPickingDeal(true)}
            />
          )}
          <IconButton
            icon={ImagePlus}
            label={t('composer.addPhoto')}
            onPress={() => void addPhoto()}
          />
        </Row>
        <SendButton disabled={!canSend} onPress={send} />
      </Row>
      {isPickingDeal && (
        <DealPicker deals={thread.deals} onPick={setDeal} onClose={() => setIsPickingDeal(false)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: space.md, paddingTop: space.sm, paddingBottom: space.md },
  box: { borderWidth: 1, borderRadius: radius.xl, paddingRight: space.xs },
  input: {
    ...typeScale.body,
    fontFamily,
    flex: 1,
    minWidth: 0,
    minHeight: touchTarget,
    maxHeight: 144,
    paddingLeft: space.lg,
    paddingVertical: space.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  send: {
    width: touchTarget + 2,
    height: touchTarget + 2,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
