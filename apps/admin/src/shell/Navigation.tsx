import { AppShell, Badge, NavLink, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { formatQueueSize, homeQuery } from '../api/home';
import { useWords } from '../i18n';
import { Icon } from '../ui/Icon';
import { addressOf } from './address';
import { groups, type Section } from './sections';
import classes from './Shell.module.css';

interface NavigationProps {
  sections: Section[];
  current: Section;
  onChoose: () => void;
}

export function Navigation({ sections, current, onChoose }: NavigationProps): ReactNode {
  const words = useWords();
  const sizes = useQuery(homeQuery).data?.queues;

  // Home reads the sizes out. Here they would only keep changing each link's name.
  const badgeOf = ({ queue }: Section): ReactNode =>
    queue && sizes?.[queue] ? (
      <Badge aria-hidden color="primary" px={8}>
        {formatQueueSize(sizes[queue])}
      </Badge>
    ) : null;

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
          rightSection={badgeOf(section)}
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
