import { router } from 'expo-router';
import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { accountPaths, useCreator } from '@/session';
import { Button, Notice } from '@/ui';

/** Asks an unverified or stale creator to connect Instagram. Draws nothing for a verified one. */
export function InstagramNotice(): ReactNode {
  const { t } = useTranslation('creatorProfile');
  const { verification } = useCreator();
  if (verification === 'verified') return null;
  return (
    <Notice
      tone="attention"
      icon={Link}
      title={t(`instagram.${verification}.title`)}
      message={t(`instagram.${verification}.message`)}
    >
      <Button
        label={t(verification === 'stale' ? 'instagram.reconnect' : 'instagram.connect')}
        onPress={() => router.push(accountPaths.instagram)}
        style={{ alignSelf: 'flex-start' }}
      />
    </Notice>
  );
}
