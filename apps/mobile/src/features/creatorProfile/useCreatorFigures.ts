import type { Schemas } from '@seedha/api';
import { formatCount } from '@seedha/domain';
import { useTranslation } from 'react-i18next';

export interface CreatorFigure {
  title: string;
  of: (creator: Schemas['CreatorCard']) => string;
}

/** Followers and engagement, worded the same wherever a creator is shown. */
export function useCreatorFigures(): CreatorFigure[] {
  const { t } = useTranslation('creatorProfile');
  return [
    { title: t('followers'), of: ({ followers }) => formatCount(followers) },
    {
      title: t('engagement'),
      of: ({ engagementPercent }) =>
        engagementPercent === null ? t('noEngagement') : `${engagementPercent.toFixed(1)}%`,
    },
  ];
}
