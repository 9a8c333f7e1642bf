import { appPaths, verifyCodeRequest } from '@seedha/api';
import { codeInput, formatPhone } from '@seedha/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import { Redirect } from 'expo-router';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from '@/lib/store';
import { Button, Column, Notice, Screen, showToast, Text, TextField, useRequestForm } from '@/ui';
import { fetchLocalCode, sendCode, sentCode, signIn, useLocalMode } from './signIn';
import { SignInFailure } from './SignInFailure';

interface Sent {
  phone: string;
  resendAt: number;
}

function Resend({ phone, resendAt }: Sent): ReactNode {
  const { t } = useTranslation('account');
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return (): void => clearInterval(timer);
  }, []);
  const resend = useMutation({
    mutationFn: () => sendCode(phone),
    onSuccess: () => showToast(t('code.resent')),
  });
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

function LocalCode({
  phone,
  resendAt,
  onUse,
}: Sent & { onUse: (code: string) => void }): ReactNode {
  const { t } = useTranslation('account');
  const { data: code } = useQuery({
    queryKey: ['localCode', phone, resendAt],
    queryFn: () => fetchLocalCode(phone),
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
        style={styles.start}
      />
    </Notice>
  );
}

function CodeForm(sent: Sent): ReactNode {
  const { t } = useTranslation('account');
  const isLocal = useLocalMode() !== undefined;
  const form = useRequestForm({
    schema: verifyCodeRequest,
    defaultValues: { phone: sent.phone, code: '' },
    send: ({ phone, code }) => signIn(phone, code),
    quiet: true,
    refresh: false,
  });
  const enter = (code: string): void => {
    form.setValue('code', code);
    if (codeInput.safeParse(code).success) form.submit();
  };
  return (
    <Screen title={t('code.title')} back={appPaths.welcome} width="form">
      <Text tone="muted">
        {t('code.sentTo', { phone: formatPhone(sent.phone).replaceAll(' ', '\u00a0') })}
      </Text>
      <Column>
        <TextField
          control={form.control}
          name="code"
          label={t('code.label')}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          onChangeText={enter}
          onSubmitEditing={form.submit}
          style={styles.code}
        />
        <SignInFailure error={form.failure} />
        <Button label={t('code.verify')} loading={form.isSending} onPress={form.submit} />
        <Resend {...sent} />
      </Column>
      {isLocal && <LocalCode {...sent} onUse={enter} />}
    </Screen>
  );
}

export function CodeScreen(): ReactNode {
  const sent = useStore(sentCode);
  return sent ? <CodeForm {...sent} /> : <Redirect href={appPaths.welcome} />;
}

const styles = StyleSheet.create({
  code: { fontSize: 28, fontWeight: '700', letterSpacing: 10, textAlign: 'center' },
  start: { alignSelf: 'flex-start' },
});
