import { useMutation, useQuery } from '@tanstack/react-query';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, showToast } from '@/ui';
import { fetchLocalCode, useLocalMode, type SentCode } from './signIn';

interface ResendCodeProps extends Pick<SentCode, 'resendAt'> {
  send: () => Promise<void>;
}

export function ResendCode({ resendAt, send }: ResendCodeProps): ReactNode {
  const { t } = useTranslation('account');
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return (): void => clearInterval(timer);
  }, []);
  const resend = useMutation({ mutationFn: send, onSuccess: () => showToast(t('code.resent')) });
  const count = Math.ceil((resendAt - now) / 1000);
  return (
    <Button
      variant="text"
      label={t('code.resend')}
      loading={resend.isPending}
      disabledReason={count > 0 ? t('code.resendIn', { count }) : null}
      onPress={resend.mutate}
    />
  );
}

/** Shows the code in local mode, where no message is sent. Draws nothing on a live server. */
export function LocalCode({
  phone,
  resendAt,
  onUse,
}: SentCode & { onUse: (code: string) => void }): ReactNode {
  const { t } = useTranslation('account');
  const { data: code } = useQuery({
    queryKey: ['localCode', phone, resendAt],
    queryFn: () => fetchLocalCode(phone),
    enabled: useLocalMode() !== undefined,
    staleTime: 'static',
  });
  if (!code) return null;
  return (
    <Notice
      tone="attention"
      icon={FlaskConical}
      title={t('local.code', { code })}
      message={t('local.codeNote')}
    >
      <Button
        variant="outline"
        label={t('local.useCode')}
        onPress={() => onUse(code)}
        style={{ alignSelf: 'flex-start' }}
      />
    </Notice>
  );
}
