import { AppShell, NavLink, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useWords } from '../i18n';
import { Icon } from '../ui/Icon';
import { addressOf } from './address';
import { groups, type Section, sections } from './sections';
import classes from './Shell.module.css';

interface NavigationProps {
  current: Section;
  onChoose: () => void;
}

export function Navigation({ current, onChoose }: NavigationProps): ReactNode {
  const words = useWords();

  const linksUnder = (group: Section['group']): ReactNode[] =>
    sections
      .filter((section) => section.group === group)
      .map((section) => (
        <NavLink
          key={section.id}
          className={classes.link}
          href={addressOf(section.id)}
          label={section.title(words)}
          leftSection={<Icon name={section.icon} />}
          color="primary"
          variant="light"
          aria-current={section === current ? 'page' : undefined}
          onClick={onChoose}
        />
      ));

  return (
    <AppShell.Section grow>
      {linksUnder(undefined)}
      {groups.map(
        (group) =>
          linksUnder(group).length > 0 && (
            <div key={group} role="group" aria-label={words.shell.groups[group]}>
              <Text aria-hidden size="xs" fw={600} c="dimmed" px="sm" pt="sm" pb={4}>
                {words.shell.groups[group]}
              </Text>
              {linksUnder(group)}
            </div>
          ),
      )}
    </AppShell.Section>
  );
}
