import { Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { type AmountRow, AmountRows } from './Amounts';
import classes from './Table.module.css';

interface ListingProps {
  title: string;
  columns: [string, string];
  rows: { id: string; name: ReactNode; note: ReactNode; value: ReactNode }[];
  totals?: AmountRow[];
}

/** A short table that fits a phone: a name over a note, and a value beside them. */
export function Listing({ title, columns, rows, totals }: ListingProps): ReactNode {
  if (rows.length === 0) return null;
  return (
    <section>
      <Title order={3}>{title}</Title>
      <table className={classes.table}>
        <thead>
          <tr>
            <th>{columns[0]}</th>
            <th>{columns[1]}</th>
          </tr>
        </thead>
        <tbody>
          {rows.map(({ id, name, note, value }) => (
            <tr key={id}>
              <th scope="row">
                {name}
                <Text size="sm" c="dimmed">
                  {note}
                </Text>
              </th>
              <td>{value}</td>
            </tr>
          ))}
        </tbody>
        {totals && (
          <tfoot>
            <AmountRows rows={totals} />
          </tfoot>
        )}
      </table>
    </section>
  );
}
