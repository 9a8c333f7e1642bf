.table {
  width: 100%;
  border-collapse: collapse;
  font-variant-numeric: tabular-nums;

  & :is(th, td) {
    padding: 12px 16px;
    font-weight: inherit;
    text-align: start;
    overflow-wrap: break-word;
  }

  & thead th {
    color: var(--muted);
    font-size: var(--mantine-font-size-sm);
  }

  & :is(tbody, tfoot) tr {
    border-top: 1px solid var(--hairline);
  }

  & tfoot {
    font-weight: 700;
  }

  & [data-end] {
    text-align: end;
    white-space: nowrap;
  }
}

/* Too narrow for columns: each row becomes a list of headings and values. */
@media (width < 75em) {
  .table {
    & thead,
    & td:empty {
      display: none;
    }

    & tr {
      display: grid;
      grid-template-columns: minmax(0, 1fr);
      gap: 4px;
      padding: 12px 16px;
    }

    & tbody tr:first-child {
      border-top: 0;
    }

    & :is(th, td) {
      padding: 0;
    }

    & td:not(:empty) {
      display: flex;
      flex-wrap: wrap;
      align-items: center;
      justify-content: space-between;
      column-gap: 16px;
    }

    & td::before {
      content: attr(data-heading);
      color: var(--muted);
      font-size: var(--mantine-font-size-sm);
    }
  }
}
