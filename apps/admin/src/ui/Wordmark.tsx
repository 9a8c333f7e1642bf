import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useWords } from '../i18n';
import mark from './mark.svg';

export function Wordmark(): ReactNode {
  const words = useWords();
  return (
    <Group gap="xs" wrap="nowrap" flex="none">
      <img src={mark} alt="" width={32} height={32} />
      <Text fz="xl" fw={700}>
        {words.product}
      </Text>
    </Group>
  );
}
