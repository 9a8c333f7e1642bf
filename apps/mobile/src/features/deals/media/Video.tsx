import { useEventListener } from 'expo';
import { useFocusEffect } from 'expo-router';
import { useVideoPlayer, VideoView } from 'expo-video';
import Play from 'lucide-react-native/icons/play';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { serverUrl } from '@/platform/server';
import { brandColors, Icon, palettes, radius, space, Text, Touchable } from '@/ui';
import { MediaFailure } from './MediaFailure';
import type { MediaProps } from './Photo';

interface PlayerProps {
  url: string;
  label: string;
  onError: () => void;
}

function Player({ url, label, onError }: PlayerProps): ReactNode {
  // A file's address is renewed now and then, which must not restart the video.
  const [source] = useState(serverUrl(url));
  const player = useVideoPlayer(source);
  useEffect(() => player.play(), [player]);
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });
  return (
    <VideoView
      player={player}
      aria-label={label}
      contentFit="contain"
      fullscreenOptions={{ enable: true }}
      playsInline
      style={styles.screen}
    />
  );
}

/** Nothing is fetched until Play is pressed: a video can cost a day's mobile data. */
export function Video({ file, label }: MediaProps): ReactNode {
  const { t } = useTranslation('deals');
  const [state, setState] = useState<'idle' | 'playing' | 'failed'>('idle');
  const play = (): void => setState('playing');
  // A phone keeps this screen mounted under the next one, where the sound would go on.
  useFocusEffect(useCallback(() => (): void => setState('idle'), []));

  if (state === 'failed')
    return <MediaFailure message={t('media.videoFailed')} url={file.url} onRetry={play} />;
  if (state === 'playing')
    return <Player url={file.url} label={label} onError={() => setState('failed')} />;
  return (
    <View style={styles.screen}>
      <Touchable aria-label={t('media.play')} onPress={play} style={styles.poster}>
        <View style={styles.play}>
          <Icon icon={Play} size={28} color={brandColors.indigo} />
        </View>
        <Text variant="label" style={{ color: brandColors.white }}>
          {t('media.play')}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { width: '100%', height: '100%', backgroundColor: palettes.dark.sunken },
  poster: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.md },
  play: { padding: space.lg + 2, borderRadius: radius.pill, backgroundColor: brandColors.white },
});
