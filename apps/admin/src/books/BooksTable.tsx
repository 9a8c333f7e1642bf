import { Paper } from '@mantine/core';
import type { ReactNode } from 'react';
import classes from './BooksTable.module.css';

export interface Column<Row> {
  heading: string;
  /** For figures, which line up on the right. */
  isEnd?: true;
  cell: (row: Row) => ReactNode;
}

interface BooksTableProps<Row> {
  label: string;
  /** The first names the row. */
  columns: Column<Row>[];
  rows: Row[];
  totals?: Row;
}

export function BooksTable<Row extends { id: string }>({
  label,
  columns,
  rows,
  totals,
}: BooksTableProps<Row>): ReactNode {
  const renderRow = (row: Row): ReactNode => (
    <tr key={row.id}>
      {columns.map(({ heading, isEnd, cell }, index) =>
        index === 0 ? (
          <th key={heading} scope="row">
            {cell(row)}
          </th>
        ) : (
          <td key={heading} data-heading={heading} data-end={isEnd}>
            {cell(row)}
          </td>
        ),
      )}
    </tr>
  );
  return (
    <Paper withBorder>
      <table className={classes.table} aria-label={label}>
        <thead>
          <tr>
            {columns.map(({ heading, isEnd }) => (
              <th key={heading} data-end={isEnd}>
                {heading}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>{rows.map(renderRow)}</tbody>
        {totals && <tfoot>{renderRow(totals)}</tfoot>}
      </table>
    </Paper>
  );
}
