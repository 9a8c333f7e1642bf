import { Container, Group, Paper, Title } from '@mantine/core';
import type { Schemas } from '@seedha/api';
import { type ReactNode, useState } from 'react';
import { api } from '../api/client';
import { useWords } from '../i18n';
import { Preferences } from '../ui/Preferences';
import { Wordmark } from '../ui/Wordmark';
import { CodeStep } from './CodeStep';
import { PhoneStep } from './PhoneStep';

export function SignIn(): ReactNode {
  const words = useWords();
  const { data: config } = api.useQuery('get', '/config');
  const [sent, setSent] = useState<Schemas['CodeSent']>();
  const [lastPhone, setLastPhone] = useState('');

  function changeNumber(phone: string): void {
    setLastPhone(phone.replace('+91', ''));
    setSent(undefined);
  }

  return (
    <>
      <Group component="header" justify="space-between" wrap="nowrap" h={64} px="md">
        <Wordmark />
        <Preferences />
      </Group>
      <Container component="main" size={464} px="md" pt="10vh" pb="xl">
        <Paper withBorder p={{ base: 'lg', xs: 'xl' }}>
          <Title order={1} mb={4}>
            {words.desk}
          </Title>
          {sent ? (
            <CodeStep
              sent={sent}
              isLocal={config?.mode === 'local'}
              onChangeNumber={() => changeNumber(sent.phone)}
            />
          ) : (
            <PhoneStep initialPhone={lastPhone} config={config} onSent={setSent} />
          )}
        </Paper>
      </Container>
    </>
  );
}
