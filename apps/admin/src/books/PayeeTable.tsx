import { List, Text } from '@mantine/core';
import type { Schemas } from '@seedha/api';
import { formatPhone, formatRupees, groupDigits } from '@seedha/domain';
import type { ReactNode } from 'react';
import { useWords } from '../i18n';
import { BooksTable, type Column } from './BooksTable';

type Payee = Schemas['Payee'];

function Who({ name, legalName, phone }: Payee): ReactNode {
  const [title, ...others] = new Set([legalName, name, formatPhone(phone)].filter(Boolean));
  return (
    <>
      <Text fw={600}>{title}</Text>
      <Text size="sm" c="dimmed">
        {others.join(' · ')}
      </Text>
    </>
  );
}

function TaxIds({ pan, gstin }: Payee): ReactNode {
  const { register } = useWords().books;
  if (!pan) return <Text c="dimmed">{register.notGiven}</Text>;
  return (
    <div>
      <Text>{pan}</Text>
      <Text size="sm" c="dimmed">
        {gstin}
      </Text>
    </div>
  );
}

function Flags({ flags }: Payee): ReactNode {
  const { register } = useWords().books;
  if (flags.length === 0)
    return (
      <Text size="sm" c="dimmed">
        {register.noFlags}
      </Text>
    );
  return (
    <List size="sm" c="var(--attention)" w="100%">
      {flags.map((flag) => (
        <List.Item key={flag}>{register.flags[flag]}</List.Item>
      ))}
    </List>
  );
}

export function PayeeTable({ payees }: { payees: Payee[] }): ReactNode {
  const { register } = useWords().books;
  const columns: Column<Payee>[] = [
    { heading: register.payee, cell: (payee) => <Who {...payee} /> },
    { heading: register.taxIds, cell: (payee) => <TaxIds {...payee} /> },
    { heading: register.payouts, isEnd: true, cell: (payee) => groupDigits(payee.payoutCount) },
    {
      heading: register.total,
      isEnd: true,
      cell: (payee) => <b>{formatRupees(payee.totalPaise, { alwaysPaise: true })}</b>,
    },
    { heading: register.toCheck, cell: (payee) => <Flags {...payee} /> },
  ];
  return <BooksTable label={register.title} columns={columns} rows={payees} />;
}
