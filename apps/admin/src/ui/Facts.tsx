import { Title } from '@mantine/core';
import { Fragment, type ReactNode } from 'react';
import classes from './Facts.module.css';

interface FactsProps {
  title: string;
  facts: [label: string, value: ReactNode][];
}

export function Facts({ title, facts }: FactsProps): ReactNode {
  return (
    <section className={classes.section}>
      <Title order={3}>{title}</Title>
      <dl className={classes.facts}>
        {facts.map(([label, value]) => (
          <Fragment key={label}>
            <dt>{label}</dt>
            <dd>{value}</dd>
          </Fragment>
        ))}
      </dl>
    </section>
  );
}
