import { AppShell, Burger, Group, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { Home } from '../home/Home';
import { useWords } from '../i18n';
import { Preferences } from '../ui/Preferences';
import { Wordmark } from '../ui/Wordmark';
import { Account } from './Account';
import { useAddress } from './address';
import { Navigation } from './Navigation';
import { type Section, sections } from './sections';
import classes from './Shell.module.css';

const home: Section = {
  id: 'home',
  icon: 'home',
  title: (words): string => words.home.title,
  Screen: Home,
};

export function Shell({ adminPhone }: { adminPhone: string }): ReactNode {
  const words = useWords();
  const [isMenuOpen, menu] = useDisclosure();
  const { queueId } = useAddress();
  const current = sections.find((section) => section.id === queueId) ?? home;

  return (
    <AppShell
      header={{ height: 64 }}
      navbar={{ width: 232, breakpoint: 'md', collapsed: { mobile: !isMenuOpen } }}
      padding={{ base: 'md', md: 24 }}
    >
      <AppShell.Header>
        <Group h="100%" pl={{ base: 4, md: 'lg' }} pr={{ base: 4, md: 'md' }} gap={0} wrap="nowrap">
          <Burger
            hiddenFrom="md"
            size="sm"
            w={48}
            h={48}
            p={15}
            opened={isMenuOpen}
            aria-label={words.shell.menu}
            aria-expanded={isMenuOpen}
            onClick={menu.toggle}
          />
          <Wordmark />
          <Text visibleFrom="xs" c="dimmed" ml="sm">
            {words.desk}
          </Text>
          <Group ml="auto">
            <Preferences />
          </Group>
        </Group>
      </AppShell.Header>

      <AppShell.Navbar
        p="sm"
        aria-label={words.shell.queues}
        className={classes.navigation}
        mod={{ open: isMenuOpen }}
      >
        <Navigation sections={[home, ...sections]} current={current} onChoose={menu.close} />
        <Account phone={adminPhone} />
      </AppShell.Navbar>

      <AppShell.Main>
        <current.Screen queueId={current.id} />
      </AppShell.Main>
    </AppShell>
  );
}
