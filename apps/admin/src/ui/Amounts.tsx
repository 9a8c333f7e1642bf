import { Title } from '@mantine/core';
import { formatRupees } from '@seedha/domain';
import type { ReactNode } from 'react';
import classes from './Table.module.css';

export type AmountRow = [label: ReactNode, paise: number];

interface AmountsProps {
  title: string;
  rows: AmountRow[];
  total?: AmountRow;
}

export function AmountRows({ rows }: { rows: AmountRow[] }): ReactNode {
  return rows.map(([label, paise], index) => (
    <tr key={index}>
      <th scope="row">{label}</th>
      <td>{formatRupees(paise)}</td>
    </tr>
  ));
}

export function Amounts({ title, rows, total }: AmountsProps): ReactNode {
  return (
    <section>
      <Title order={3} mb={8}>
        {title}
      </Title>
      <table className={classes.table}>
        <tbody>
          <AmountRows rows={rows} />
        </tbody>
        {total && (
          <tfoot>
            <AmountRows rows={[total]} />
          </tfoot>
        )}
      </table>
    </section>
  );
}
