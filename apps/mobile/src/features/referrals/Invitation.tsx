import type { Schemas } from '@seedha/api';
import { formatRupees } from '@seedha/domain';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Gift from 'lucide-react-native/icons/gift';
import Handshake from 'lucide-react-native/icons/handshake';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shareText } from '@/platform/share';
import {
  Button,
  Card,
  Column,
  Heading,
  IconButton,
  IconTile,
  Point,
  radius,
  Row,
  showToast,
  space,
  Text,
  useColors,
} from '@/ui';

interface InvitationProps {
  referrals: Schemas['Referrals'];
}

/** The reward, the code and the ways to pass it on. */
export function Invitation({ referrals: { code, link, rewardPaise } }: InvitationProps): ReactNode {
  const { t } = useTranslation(['referrals', 'common']);
  const colors = useColors();
  const sayFailed = (): void => showToast(t('copyFailed'));
  const copy = (): void =>
    void setStringAsync(code).then(
      (isDone) => (isDone ? showToast(t('copied')) : sayFailed()),
      sayFailed,
    );
  const share = (): void =>
    void shareText(t('invitation', { product: t('common:productName'), code, link })).then(
      (how) => {
        if (how === 'copied') showToast(t('invitationCopied'));
      },
      sayFailed,
    );
  return (
    <Card>
      <Row align="flex-start">
        <Column gap="none" grow>
          <Heading variant="display" tone="money">
            {t('earn', { reward: formatRupees(rewardPaise) })}
          </Heading>
          <Text tone="muted">{t('earnWhen')}</Text>
        </Column>
        <IconTile icon={Gift} tone="money" size={56} />
      </Row>
      <Row style={[styles.code, { backgroundColor: colors.sunken, borderColor: colors.outline }]}>
        <Column gap="none" grow>
          <Text variant="caption" tone="muted">
            {t('yourCode')}
          </Text>
          <Text variant="title" selectable style={styles.letters}>
            {code}
          </Text>
        </Column>
        <IconButton icon={Copy} label={t('copy')} onPress={copy} />
      </Row>
      <Button icon={Share} label={t('share')} onPress={share} />
    </Card>
  );
}

export function HowItWorks({ referrals }: InvitationProps): ReactNode {
  const { t } = useTranslation('referrals', { keyPrefix: 'how' });
  return (
    <Card>
      <Heading variant="strong">{t('title')}</Heading>
      <Point icon={Send}>{t('join')}</Point>
      <Point icon={Handshake}>{t('deal')}</Point>
      <Point icon={IndianRupee}>
        {t('reward', { reward: formatRupees(referrals.rewardPaise) })}
      </Point>
    </Card>
  );
}

const styles = StyleSheet.create({
  code: {
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.md,
  },
  letters: { letterSpacing: 3 },
});
