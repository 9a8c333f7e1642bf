.table {
  width: 100%;
  border-collapse: collapse;
  font-variant-numeric: tabular-nums;

  & :is(th, td) {
    padding: 8px 0;
    font-weight: inherit;
    text-align: start;
    vertical-align: baseline;
  }

  & :is(th, td) + :is(th, td) {
    padding-inline-start: 16px;
    text-align: end;
    white-space: nowrap;
  }

  & thead th {
    color: var(--muted);
    font-size: var(--mantine-font-size-sm);
  }

  & :is(tbody tr, tfoot tr:first-child) {
    border-top: 1px solid var(--hairline);
  }

  & tfoot tr:last-child {
    font-weight: 700;
  }
}
