import { appPaths, verifyCodeRequest } from '@seedha/api';
import { codeInput, formatPhone } from '@seedha/domain';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useStore } from '@/lib/store';
import { Button, Column, Screen, Text, TextField, useIsWide, useRequestForm } from '@/ui';
import { LocalCode, ResendCode } from './CodeHelp';
import { sendCode, sentCode, signIn, type SentCode } from './signIn';
import { SignInFailure } from './SignInFailure';

function CodeForm(sent: SentCode): ReactNode {
  const { t } = useTranslation('account');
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
        <ResendCode resendAt={sent.resendAt} send={() => sendCode(sent.phone)} />
      </Column>
      <LocalCode {...sent} onUse={enter} />
    </Screen>
  );
}

export function CodeScreen(): ReactNode {
  const sent = useStore(sentCode);
  const { height } = useWindowDimensions();
  const isWide = useIsWide();
  if (!sent) return <Redirect href={appPaths.welcome} />;
  // On a laptop the short form sits level with the pitch, where the number was typed.
  return (
    <Column grow style={isWide && { paddingTop: height / 5 }}>
      <CodeForm {...sent} />
    </Column>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 28, fontWeight: '700', letterSpacing: 10, textAlign: 'center' },
});
