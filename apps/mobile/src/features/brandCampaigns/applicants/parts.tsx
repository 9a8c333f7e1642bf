import { appPaths, type Schemas } from '@seedha/api';
import { cityName } from '@seedha/domain';
import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { applicationTones } from '@/features/campaigns';
import { useLanguage } from '@/i18n';
import { Avatar, Badge, Button, Column, Icon, Row, space, Text } from '@/ui';
import type { Decision } from './DecisionDialog';

interface CreatorLineProps {
  creator: Schemas['CreatorCard'];
  note?: string | null;
}

export function CreatorLine({ creator, note }: CreatorLineProps): ReactNode {
  const { t } = useTranslation();
  const city = cityName(creator.city, useLanguage());
  return (
    <Row align="flex-start" style={{ alignSelf: 'stretch' }}>
      <Avatar name={creator.name} url={creator.avatarUrl} size={44} />
      <Column gap="none" grow>
        <Row gap="xs">
          <Text variant="strong">{creator.name}</Text>
          {creator.verification === 'verified' && (
            <View accessible role="img" aria-label={t('verified')}>
              <Icon icon={BadgeCheck} size={16} tone="money" />
            </View>
          )}
        </Row>
        <Text variant="small" tone="muted" numberOfLines={2}>
          {creator.username ? `@${creator.username} · ${city}` : city}
        </Text>
        {note ? <Text variant="small">{note}</Text> : null}
      </Column>
    </Row>
  );
}

export interface ApplicantMovesProps {
  applicant: Schemas['Applicant'];
  onDecide: (decision: Decision) => void;
}

/** Accept and Reject while the server allows them, and afterwards the outcome. */
export function ApplicantMoves({
  applicant,
  onDecide,
  inTable,
}: ApplicantMovesProps & { inTable?: boolean }): ReactNode {
  const { t } = useTranslation(['brandCampaigns', 'campaigns', 'errors']);
  const { moves, status, dealId, acceptBlock } = applicant;
  if (moves.length === 0) {
    return (
      <Row gap="sm" justify={inTable ? 'flex-end' : 'space-between'} wrap>
        <Badge label={t(`inbox.tabs.${status}`)} tone={applicationTones[status]} />
        {dealId ? (
          <Button
            variant="text"
            label={t('campaigns:application.openDeal')}
            onPress={() => router.push(appPaths.deal(dealId))}
          />
        ) : null}
      </Row>
    );
  }
  return (
    <Column gap="xs" style={{ alignSelf: 'stretch', paddingLeft: inTable ? space.lg : 0 }}>
      <Row gap="sm" wrap>
        {[...moves].reverse().map((move) => (
          <Button
            key={move}
            variant={move === 'accept' ? 'secondary' : 'outline'}
            label={t(`${move}.action`)}
            disabled={move === 'accept' && acceptBlock !== null}
            onPress={() => onDecide({ move, applicant })}
            style={{ flexGrow: 1 }}
          />
        ))}
      </Row>
      {acceptBlock && (
        <Text variant="small" tone="attention">
          {t(`errors:api.${acceptBlock}`)}
        </Text>
      )}
    </Column>
  );
}
