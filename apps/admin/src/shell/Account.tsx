import { Button, Stack, Text } from '@mantine/core';
import { formatPhone } from '@seedha/domain';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { api } from '../api/client';
import { forgetSession } from '../api/session';
import { useWords } from '../i18n';
import { Icon } from '../ui/Icon';
import { ActionFailure } from '../ui/States';

export function Account({ phone }: { phone: string }): ReactNode {
  const { shell } = useWords();
  const queryClient = useQueryClient();
  const signOut = api.useMutation('post', '/admin/auth/sign-out', {
    onSuccess: (): void => forgetSession(queryClient),
  });

  return (
    <Stack gap="xs">
      <Stack gap={0} px="sm">
        <Text size="sm" c="dimmed">
          {shell.signedInAs}
        </Text>
        <Text fw={600}>{formatPhone(phone)}</Text>
      </Stack>
      <ActionFailure error={signOut.error} />
      <Button
        variant="subtle"
        color="muted"
        justify="start"
        px="sm"
        fz="sm"
        leftSection={<Icon name="signOut" />}
        loading={signOut.isPending}
        onClick={() => signOut.mutate({})}
      >
        {shell.signOut}
      </Button>
    </Stack>
  );
}
