import { formatRupees } from '@seedha/domain';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/ui';
import { standingOf, wordsOf, type PaymentProps } from './standing';

const tones = { awaiting: 'primary', short: 'attention', rejected: 'danger' } as const;

export function RefundNotice({ payment: { refundPaise } }: PaymentProps): ReactNode {
  const { t } = useTranslation('billing');
  if (refundPaise === 0) return null;
  return (
    <Notice
      icon={Undo2}
      title={t('payment.refund.title', { amount: formatRupees(refundPaise) })}
      message={t('payment.refund.message')}
    />
  );
}

/** News of a transfer or a refund, for screens other than the payment's own. */
export function PaymentNotices({ payment }: PaymentProps): ReactNode {
  const { t } = useTranslation('billing');
  const standing = standingOf(payment);
  return (
    <>
      {(standing === 'awaiting' || standing === 'short' || standing === 'rejected') && (
        <Notice
          tone={tones[standing]}
          icon={standing === 'awaiting' ? Hourglass : undefined}
          title={t(`payment.${standing}.title`, wordsOf(payment))}
          message={t(`payment.${standing}.message`, wordsOf(payment))}
        />
      )}
      <RefundNotice payment={payment} />
    </>
  );
}
