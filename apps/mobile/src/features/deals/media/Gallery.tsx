import type { Schemas } from '@seedha/api';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radius, Row, space, Touchable, useColors } from '@/ui';
import { Photo } from './Photo';
import { Thumbnail } from './Thumbnail';
import { Video } from './Video';

type Media = Schemas['Media'];

const stageHeight = { min: 200, max: 440 };

/** Tall enough for the tallest file, so that the page holds still while paging through them. */
function useStageHeight(files: Media[]): number {
  const room = useWindowDimensions().width - 2 * space.lg;
  const heights = files.map(({ width, height }) => room * (width && height ? height / width : 1));
  return Math.min(Math.max(stageHeight.min, ...heights), stageHeight.max);
}

/** One file large. The thumbnails come first, so that nobody approves without knowing of the rest. */
export function Gallery({ files }: { files: Media[] }): ReactNode {
  const { t } = useTranslation('deals');
  const colors = useColors();
  const [chosen, setChosen] = useState(0);
  const height = useStageHeight(files);
  const shown = files[chosen];
  if (!shown) return null;

  const Stage = shown.kind === 'video' ? Video : Photo;
  return (
    <>
      {files.length > 1 && (
        <Row
          role="tablist"
          aria-label={t('media.files')}
          gap="xs"
          wrap
          style={[styles.strip, { borderColor: colors.hairline }]}
        >
          {files.map((file, index) => (
            <Touchable
              key={file.id}
              role="tab"
              aria-selected={index === chosen}
              aria-label={t(`media.${file.kind}`, { number: index + 1 })}
              onPress={() => setChosen(index)}
              style={[
                styles.ring,
                { borderColor: index === chosen ? colors.primary : 'transparent' },
              ]}
            >
              <Thumbnail kind={file.kind} previewUrl={file.previewUrl} />
            </Touchable>
          ))}
        </Row>
      )}
      <View style={{ height, backgroundColor: colors.sunken }}>
        <Stage
          key={shown.id}
          file={shown}
          label={t(`media.${shown.kind}`, { number: chosen + 1 })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: space.md, paddingVertical: space.sm, borderBottomWidth: 1 },
  ring: { padding: 2, borderWidth: 2, borderRadius: radius.md },
});
