import { Text } from '@mantine/core';
import type { Schemas } from '@seedha/api';
import { formatRupees, type IstDay } from '@seedha/domain';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useLanguage, useWords } from '../i18n';
import classes from './Statement.module.css';

type Credit = Schemas['StatementCredit'] & { payerName?: string };

interface Column<Item> {
  heading: ReactNode;
  of: (credit: Item) => ReactNode;
}

interface CreditTableProps<Item> {
  credits: Item[];
  tick?: Column<Item>;
  note?: Column<Item>;
}

export function useDayText(): (day: IstDay) => string {
  const [language] = useLanguage();
  return (day) =>
    dayjs(day)
      .locale(language)
      .format(language === 'hi' ? 'D MMMM YYYY' : 'D MMM YYYY');
}

/** A table on a laptop. On a phone each row folds into a few lines. */
export function CreditTable<Item extends Credit>({
  credits,
  tick,
  note,
}: CreditTableProps<Item>): ReactNode {
  const { columns, line, noUtr, noNarration } = useWords().statements;
  const dayText = useDayText();
  return (
    <table className={classes.table}>
      <thead>
        <tr>
          {tick && <td className={classes.tick}>{tick.heading}</td>}
          <th>{columns.from}</th>
          <th>{columns.date}</th>
          <th>{columns.utr}</th>
          <th className={classes.amount}>{columns.amount}</th>
          {note && <th>{note.heading}</th>}
        </tr>
      </thead>
      <tbody>
        {credits.map((credit, index) => (
          <tr key={index}>
            {tick && <td className={classes.tick}>{tick.of(credit)}</td>}
            <td className={classes.from}>
              {credit.payerName && <Text fw={600}>{credit.payerName}</Text>}
              <Text size="sm" c={credit.payerName && 'dimmed'}>
                {credit.narration || noNarration}
              </Text>
            </td>
            <td className={classes.date}>
              {dayText(credit.date)}{' '}
              <Text span size="sm" c="dimmed">
                {line} {credit.line}
              </Text>
            </td>
            <td className={classes.utr}>
              {credit.utr ? (
                <code>{credit.utr}</code>
              ) : (
                <Text span c="dimmed">
                  {noUtr}
                </Text>
              )}
            </td>
            <td className={classes.amount}>{formatRupees(credit.paise, { alwaysPaise: true })}</td>
            {note && <td className={classes.note}>{note.of(credit)}</td>}
          </tr>
        ))}
      </tbody>
    </table>
  );
}
