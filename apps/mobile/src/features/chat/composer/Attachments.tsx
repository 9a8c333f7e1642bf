import type { Schemas } from '@seedha/api';
import { Image } from 'expo-image';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeError, errorCode, isRefusal, type UploadItem, type Uploads } from '@/api';
import { Button, Card, Column, IconButton, Progress, radius, Sheet, space, Text } from '@/ui';
import { DealSummary } from '../DealSummary';

type DealCard = Schemas['DealCard'];

function Attached(props: { label: string; onRemove: () => void; children: ReactNode }): ReactNode {
  return (
    <Card style={styles.attached}>
      {props.children}
      <IconButton icon={X} label={props.label} onPress={props.onRemove} />
    </Card>
  );
}

export function AttachedPhoto({
  photo,
  uploads,
}: {
  photo: UploadItem;
  uploads: Uploads;
}): ReactNode {
  const { t } = useTranslation(['chat', 'common']);
  const remove = { label: t('composer.removePhoto'), onRemove: uploads.clear };
  if (photo.stage === 'failed') {
    const isNotAPhoto = errorCode(photo.error) === 'file_type_unsupported';
    return (
      <Attached {...remove}>
        <Text role="alert" variant="small" tone="danger" style={styles.fill}>
          {isNotAPhoto ? t('composer.notAPhoto') : describeError(photo.error)}
        </Text>
        {!isRefusal(photo.error) && (
          <Button
            variant="text"
            label={t('common:retry')}
            onPress={() => uploads.retry(photo.key)}
          />
        )}
      </Attached>
    );
  }
  return (
    <Attached {...remove}>
      <Image source={photo.file.uri} accessibilityLabel={t('photo')} style={styles.thumbnail} />
      <Column gap="xs" grow>
        <Text variant="small" tone="muted">
          {t(photo.stage === 'done' ? 'composer.photoReady' : 'composer.uploading')}
        </Text>
        {photo.stage !== 'done' && (
          <Progress label={t('composer.uploading')} fraction={photo.fraction} />
        )}
      </Column>
    </Attached>
  );
}

export function AttachedDeal({
  deal,
  onRemove,
}: {
  deal: DealCard;
  onRemove: () => void;
}): ReactNode {
  const { t } = useTranslation('chat');
  return (
    <Attached label={t('composer.removeDeal')} onRemove={onRemove}>
      <DealSummary deal={deal} />
    </Attached>
  );
}

interface DealPickerProps {
  deals: DealCard[];
  onPick: (deal: DealCard) => void;
  onClose: () => void;
}

export function DealPicker({ deals, onPick, onClose }: DealPickerProps): ReactNode {
  const { t } = useTranslation('chat');
  const pick = (deal: DealCard): void => {
    onPick(deal);
    onClose();
  };
  return (
    <Sheet visible title={t('composer.addDeal')} onClose={onClose}>
      <Column gap="sm">
        {deals.map((deal) => (
          <Card key={deal.id} onPress={() => pick(deal)}>
            <DealSummary deal={deal} />
          </Card>
        ))}
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  attached: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
    paddingLeft: space.md,
  },
  thumbnail: { width: 48, height: 48, borderRadius: radius.sm },
});
