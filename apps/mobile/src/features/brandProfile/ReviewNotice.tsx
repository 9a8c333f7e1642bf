import type { Schemas } from '@seedha/api';
import type { ReviewStatus } from '@seedha/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { accountPaths, useBrand } from '@/session';
import { Badge, Button, Notice } from '@/ui';

const tones = { pending: 'attention', approved: 'money', rejected: 'danger' } as const;

export function ReviewBadge({ status }: { status: ReviewStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`review.${status}`)} tone={tones[status]} />;
}

interface ReviewNoticeProps {
  review: Schemas['OpenReview'] | null;
  withoutAction?: boolean;
}

/** Where the active brand's review stands, and what to do about it. Draws nothing when none is open. */
export function ReviewNotice({ review, withoutAction }: ReviewNoticeProps): ReactNode {
  const { t } = useTranslation('brandProfile');
  const brand = useBrand();
  if (!review) return null;
  const isChange = brand.reviewStatus === 'approved';
  if (review.status === 'pending') {
    const words = isChange ? 'changePending' : 'pending';
    return (
      <Notice
        tone="attention"
        title={t(`review.${words}.title`)}
        message={t(`review.${words}.message`)}
      />
    );
  }
  return (
    <Notice
      tone="danger"
      title={t(isChange ? 'review.changeRejected' : 'review.rejected')}
      message={review.rejectReason && t('review.reason', { reason: review.rejectReason })}
    >
      {!withoutAction && brand.can.includes('editBrand') && (
        <Button
          label={t('review.fix')}
          onPress={() => router.push(accountPaths.editBrand)}
          style={{ alignSelf: 'flex-start' }}
        />
      )}
    </Notice>
  );
}
