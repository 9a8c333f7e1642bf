import { Badge, Group, Text, Title } from '@mantine/core';
import type { Schemas } from '@seedha/api';
import { formatRupees } from '@seedha/domain';
import type { ReactNode } from 'react';
import { useWords } from '../i18n';
import classes from '../ui/Table.module.css';

export type Owed = Omit<Schemas['ShortPayment'], 'id' | 'startedAt'>;

/** A payment's invoices, and how they add up to what is still expected. */
export function InvoiceLines({ owed }: { owed: Owed }): ReactNode {
  const words = useWords().money.lines;
  const { lines, tan, heldPaise, expectedPaise } = owed;
  const tdsPaise = lines.reduce((sum, line) => sum + line.tdsPaise, 0);
  const deductions: [string, number][] = [
    [words.lessTds(tan ?? ''), tdsPaise],
    [words.lessHeld, heldPaise],
  ];

  return (
    <section>
      <Title order={3}>{words.title(lines.length)}</Title>
      <table className={classes.table}>
        <thead>
          <tr>
            <th>{words.invoice}</th>
            {tdsPaise > 0 && <th>{words.tds}</th>}
            <th>{words.amount}</th>
          </tr>
        </thead>
        <tbody>
          {lines.map((line) => (
            <tr key={line.invoiceId}>
              <th scope="row">
                <Group gap="0 8px">
                  {line.number}
                  {line.isPaid && <Badge color="attention">{words.paid}</Badge>}
                </Group>
                <Text size="sm" c="dimmed">
                  {line.brandName} · {line.creatorName}
                </Text>
              </th>
              {tdsPaise > 0 && <td>{formatRupees(line.tdsPaise)}</td>}
              <td>{formatRupees(line.duePaise)}</td>
            </tr>
          ))}
        </tbody>
        <tfoot>
          {deductions
            .filter(([, paise]) => paise > 0)
            .map(([label, paise]) => (
              <tr key={label}>
                <th scope="row" colSpan={tdsPaise > 0 ? 2 : 1}>
                  {label}
                </th>
                <td>{formatRupees(-paise)}</td>
              </tr>
            ))}
          <tr>
            <th scope="row" colSpan={tdsPaise > 0 ? 2 : 1}>
              {words.total}
            </th>
            <td>{formatRupees(expectedPaise)}</td>
          </tr>
        </tfoot>
      </table>
    </section>
  );
}
