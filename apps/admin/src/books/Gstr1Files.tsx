import { Group, Paper, SimpleGrid, Text, Title } from '@mantine/core';
import type { Schemas } from '@seedha/api';
import {
  formatRupees,
  groupDigits,
  gstr1Tables,
  type Gstr1File,
  type Gstr1Table,
} from '@seedha/domain';
import type { ReactNode } from 'react';
import { client } from '../api/client';
import { useWords } from '../i18n';
import { BooksTable, type Column } from './BooksTable';
import { DownloadButton } from './DownloadButton';

type Totals = Schemas['Gstr1Totals'];

interface Row {
  id: Gstr1Table | 'total';
  parts: Totals[];
}

const summaries = ['hsn_b2b', 'hsn_b2c', 'docs'] as const;

const sumOf = ({ parts }: Row, figure: Exclude<keyof Totals, 'table'>): number =>
  parts.reduce((sum, part) => sum + part[figure], 0);

function amountColumn(heading: string, figure: keyof Totals & `${string}Paise`): Column<Row> {
  const cell = (row: Row): ReactNode =>
    row.parts.length > 0 && formatRupees(sumOf(row, figure), { alwaysPaise: true });
  return { heading, isEnd: true, cell };
}

export function Gstr1Files({ month, tables }: { month: string; tables: Totals[] }): ReactNode {
  const { gstr1 } = useWords().books;
  const downloadOf = (file: Gstr1File): ReactNode => (
    <DownloadButton
      label="CSV"
      what={`CSV: ${gstr1.files[file]}`}
      link={() => client.POST('/admin/gstr1/file', { body: { month, file } })}
    />
  );
  const nameOf = ({ id }: Row): ReactNode =>
    id === 'total' ? (
      gstr1.total
    ) : (
      <>
        <Text fw={600}>{id.toUpperCase()}</Text>
        <Text size="sm" c="dimmed">
          {gstr1.files[id]}
        </Text>
      </>
    );
  const columns: Column<Row>[] = [
    { heading: gstr1.table, cell: nameOf },
    {
      heading: gstr1.documents,
      isEnd: true,
      cell: (row) => groupDigits(sumOf(row, 'documentCount')),
    },
    amountColumn(gstr1.taxable, 'taxablePaise'),
    amountColumn('IGST', 'igstPaise'),
    amountColumn('CGST', 'cgstPaise'),
    amountColumn(gstr1.stateTax, 'sgstPaise'),
    {
      heading: gstr1.file,
      isEnd: true,
      cell: ({ id, parts }) => id !== 'total' && parts.length > 0 && downloadOf(id),
    },
  ];
  const rows = gstr1Tables.map((id) => ({ id, parts: tables.filter(({ table }) => table === id) }));

  return (
    <>
      <BooksTable<Row>
        label={gstr1.title}
        columns={columns}
        rows={rows}
        totals={{ id: 'total', parts: tables }}
      />
      <Title order={2} size="h3">
        {gstr1.summaries}
      </Title>
      <SimpleGrid cols={{ base: 1, lg: summaries.length }}>
        {summaries.map((file) => (
          <Paper key={file} withBorder p="md">
            <Group justify="space-between" wrap="nowrap">
              <Text fw={600}>{gstr1.files[file]}</Text>
              {downloadOf(file)}
            </Group>
          </Paper>
        ))}
      </SimpleGrid>
    </>
  );
}
