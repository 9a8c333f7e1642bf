import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconType, type Tone } from '@/ui';
import type { Mark } from './thread/entries';

const looks: Record<Mark, { icon: IconType; tone: Tone; size: number }> = {
  sending: { icon: Clock, tone: 'muted', size: 13 },
  sent: { icon: Check, tone: 'muted', size: 16 },
  read: { icon: CheckCheck, tone: 'primary', size: 16 },
  refused: { icon: CircleAlert, tone: 'danger', size: 14 },
};

export function MarkIcon({ mark }: { mark: Mark }): ReactNode {
  const { t } = useTranslation('chat');
  return (
    <View
      accessible
      role="img"
      aria-label={t(`marks.${mark}`)}
      style={{ width: 16, alignItems: 'center' }}
    >
      <Icon {...looks[mark]} />
    </View>
  );
}
