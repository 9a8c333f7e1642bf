import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/session';
import { Notice } from '@/ui';

/** Says that this brand cannot publish yet. Draws nothing for an approved one. */
export function PublishingNotice({ brandId }: { brandId: string }): ReactNode {
  const { t } = useTranslation(['brandCampaigns', 'common']);
  const status = useMe().workspaces.find(({ id }) => id === brandId)?.reviewStatus;
  if (!status || status === 'approved') return null;
  return (
    <Notice
      tone={status === 'pending' ? 'attention' : 'danger'}
      title={t(`common:review.${status}`)}
      message={t(`cannotPublish.${status}`)}
    />
  );
}
