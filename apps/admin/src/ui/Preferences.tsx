import {
  ActionIcon,
  Button,
  Group,
  useComputedColorScheme,
  useMantineColorScheme,
} from '@mantine/core';
import type { ReactNode } from 'react';
import { useLanguage, useWords } from '../i18n';
import { Icon } from './Icon';

/** Each is named in itself, for the reader who cannot read the other. */
const languageNames = { en: 'English', hi: 'हिन्दी' };

export function Preferences(): ReactNode {
  const { shell } = useWords();
  const [language, setLanguage] = useLanguage();
  const { toggleColorScheme } = useMantineColorScheme();
  const isDark = useComputedColorScheme() === 'dark';
  const other = language === 'en' ? 'hi' : 'en';

  return (
    <Group gap={0} wrap="nowrap">
      <Button
        variant="subtle"
        color="muted"
        px="xs"
        lang={other}
        onClick={() => setLanguage(other)}
      >
        {languageNames[other]}
      </Button>
      <ActionIcon aria-label={isDark ? shell.useLight : shell.useDark} onClick={toggleColorScheme}>
        <Icon name={isDark ? 'sun' : 'moon'} />
      </ActionIcon>
    </Group>
  );
}
