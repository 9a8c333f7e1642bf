import { formatRupees, payingCaps, upiLink, waysToPay } from '@seedha/domain';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalMode } from '@/features/signIn/signIn';
import {
  Button,
  Card,
  Column,
  Heading,
  IconButton,
  Notice,
  openOutside,
  Row,
  showToast,
  Tabs,
  Text,
  useIsWide,
  type TextProps,
} from '@/ui';
import { UpiCode } from './UpiCode';
import type { Bill } from './useTransferForm';

interface DetailProps extends Pick<TextProps, 'variant'> {
  name: 'amount' | 'upiId' | 'name' | 'number' | 'ifsc' | 'reference';
  value: string;
  /** What is copied, where a bank's form would refuse the value as shown. */
  plain?: string;
}

function Detail({ name, value, plain = value, variant = 'strong' }: DetailProps): ReactNode {
  const { t } = useTranslation('billing');
  const label = t(`details.${name}`);
  const copy = async (): Promise<void> => {
    const isCopied = await setStringAsync(plain).catch(() => false);
    showToast(t(isCopied ? 'details.copied' : 'details.notCopied', { label }));
  };
  return (
    <Row gap="sm">
      <Column gap="none" grow>
        <Text variant="small" tone="muted">
          {label}
        </Text>
        <Text variant={variant} selectable>
          {value}
        </Text>
      </Column>
      <IconButton icon={Copy} label={t('details.copy', { label })} onPress={() => void copy()} />
    </Row>
  );
}

interface SendProps {
  bill: Bill;
  amountPaise: number;
}

function ByUpi({ bill: { account, reference }, amountPaise }: SendProps): ReactNode {
  const { t } = useTranslation('billing');
  const isWide = useIsWide();
  const link = upiLink({ ...account, amountPaise, reference });
  return (
    <>
      {!isWide && (
        <Button
          variant="secondary"
          icon={Smartphone}
          label={t('transfer.openUpi')}
          onPress={() => openOutside(link)}
        />
      )}
      <Column gap="xs">
        <UpiCode link={link} label={t('transfer.qr', { amount: formatRupees(amountPaise) })} />
        <Text variant="small" tone="muted" align="center">
          {t('transfer.scan', { name: account.name })}
        </Text>
      </Column>
      <Detail name="upiId" value={account.upiId} />
    </>
  );
}

/** Where the money goes. UPI is offered while the amount fits its cap. */
export function SendCard({ bill, amountPaise }: SendProps): ReactNode {
  const { t } = useTranslation('billing');
  const isMadeUp = Boolean(useLocalMode());
  const [chosen, setChosen] = useState<'upi' | 'bank'>('upi');
  const fitsUpi = waysToPay(amountPaise).includes('upi');
  const amount = formatRupees(amountPaise);
  return (
    <Card accessibilityLabel={t('transfer.send')}>
      <Heading>{t('transfer.send')}</Heading>
      <Detail name="amount" variant="display" value={amount} plain={amount.replace(/[₹,]/g, '')} />
      {isMadeUp && <Notice tone="muted" message={t('transfer.madeUp')} />}
      {fitsUpi ? (
        <Tabs
          label={t('transfer.way')}
          value={chosen}
          onChange={setChosen}
          tabs={(['upi', 'bank'] as const).map((value) => ({
            value,
            label: t(`transfer.${value}`),
          }))}
        />
      ) : (
        <Text variant="small" tone="muted">
          {t('ways.overUpi', { cap: formatRupees(payingCaps.upi) })}
        </Text>
      )}
      {fitsUpi && chosen === 'upi' ? (
        <ByUpi bill={bill} amountPaise={amountPaise} />
      ) : (
        <>
          <Detail name="name" value={bill.account.name} />
          <Detail name="number" value={bill.account.number} />
          <Detail name="ifsc" value={bill.account.ifsc} />
          <Detail name="reference" value={bill.reference} />
        </>
      )}
    </Card>
  );
}
