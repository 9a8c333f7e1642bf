import { DAY_MS } from '@seedha/domain';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { preferences, setPreferences } from '@/lib/preferences';
import { useStore } from '@/lib/store';
import { useSide } from '@/session';
import { Button, Notice, Row } from '@/ui';
import { askPermission, permission } from './permission';

const snoozeMs = 7 * DAY_MS;

interface ChoiceProps {
  label: string;
  onAccept: () => void;
  onDecline: () => void;
}

function Choice({ label, onAccept, onDecline }: ChoiceProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="xs" style={{ flexWrap: 'wrap' }}>
      <Button variant="outline" label={label} onPress={onAccept} />
      <Button variant="text" label={t('notNow')} onPress={onDecline} />
    </Row>
  );
}

/** The system asks only once or twice, so its question waits until the person has said yes here. */
function Offer(): ReactNode {
  const { t } = useTranslation('push');
  const side = useSide();
  const [now] = useState(Date.now);
  if (useStore(preferences).pushSnoozedUntil > now) return null;
  return (
    <Notice icon={Bell} title={t('offer.title')} message={t(`offer.${side}`)}>
      <Choice
        label={t('offer.action')}
        onAccept={() => void askPermission()}
        onDecline={() => setPreferences({ pushSnoozedUntil: Date.now() + snoozeMs })}
      />
    </Notice>
  );
}

/** Shown once on a device, whether or not it is answered. */
function SettingsPointer(): ReactNode {
  const { t } = useTranslation('push');
  const [isShown, setIsShown] = useState(preferences.get().pushAsking !== 'done');
  useEffect(() => setPreferences({ pushAsking: 'done' }), []);
  if (!isShown) return null;

  const hide = (): void => setIsShown(false);
  const openSettings = (): void => void Linking.openSettings().then(hide);
  return (
    <Notice tone="muted" icon={BellOff} title={t('denied.title')} message={t('denied.message')}>
      <Choice label={t('denied.action')} onAccept={openSettings} onDecline={hide} />
    </Notice>
  );
}

/** For Home. Draws nothing once alerts are on, or where there is no push. */
export function PushPrompt(): ReactNode {
  const current = useStore(permission);
  const { pushAsking } = useStore(preferences);
  if (!current || current.isGranted) return null;
  return current.canAsk && pushAsking === 'not_yet' ? <Offer /> : <SettingsPointer />;
}
