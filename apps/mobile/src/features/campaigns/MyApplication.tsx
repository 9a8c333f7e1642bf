import type { Schemas } from '@seedha/api';
import { formatRupees } from '@seedha/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/api';
import { MessageButton } from '@/features/chat';
import { useCreator } from '@/session';
import { Button, Column, ConfirmDialog, Notice, Row, Text } from '@/ui';
import { applicationTones } from './ApplicationBadge';
import { hasNewTerms, type Application } from './NextStep';

interface MyApplicationProps {
  campaign: Schemas['CampaignDetail'];
  application: Application;
}

const fillRow = { flexGrow: 1 };

function Withdraw({ campaign, application }: MyApplicationProps): ReactNode {
  const { t } = useTranslation('campaigns');
  const [isAsking, setIsAsking] = useState(false);
  const withdraw = api.useMutation('post', '/applications/{applicationId}/withdraw');
  return (
    <>
      <Button
        variant="outline"
        label={t('withdraw.action')}
        onPress={() => setIsAsking(true)}
        style={fillRow}
      />
      <ConfirmDialog
        danger
        visible={isAsking}
        title={t('withdraw.title')}
        message={t('withdraw.message', { title: campaign.title })}
        confirmLabel={t('withdraw.confirm')}
        cancelLabel={t('withdraw.keep')}
        loading={withdraw.isPending}
        onConfirm={() => withdraw.mutate({ params: { path: { applicationId: application.id } } })}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}

/** Where the creator's application stands, and what it said. */
export function MyApplication({ campaign, application }: MyApplicationProps): ReactNode {
  const { t } = useTranslation('campaigns');
  const creator = useCreator();
  const { status, offer, note } = application;
  const brand = campaign.brand.name;
  const mustAgree = hasNewTerms(application);
  const words = mustAgree ? 'newTerms' : (`application.${status}` as const);
  const isQuoted = campaign.type === 'open';
  return (
    <Notice
      tone={mustAgree ? 'attention' : applicationTones[status]}
      title={t(`${words}.title`, { brand })}
      message={t(`${words}.message`, { brand })}
    >
      {isQuoted || note ? (
        <Column gap="none">
          {isQuoted && (
            <Text variant="label">
              {t('application.quote', { amount: formatRupees(offer.amountPaise) })}
            </Text>
          )}
          {note ? <Text variant="small">{t('application.note', { note })}</Text> : null}
        </Column>
      ) : null}
      <Row gap="sm" wrap>
        <MessageButton brandId={campaign.brand.id} creatorId={creator.id} style={fillRow} />
        {status === 'applied' && <Withdraw campaign={campaign} application={application} />}
      </Row>
    </Notice>
  );
}
