.log {
  width: 100%;
  border-collapse: collapse;
  font-variant-numeric: tabular-nums;

  & :is(th, td) {
    padding: 12px 16px;
    text-align: start;
    vertical-align: baseline;
  }

  & tbody tr {
    border-top: 1px solid var(--hairline);
  }

  & :is(th, .aside) {
    color: var(--muted);
    font-size: var(--mantine-font-size-sm);
    font-weight: inherit;
    white-space: nowrap;
  }

  & .what {
    width: 100%;
  }

  & .amount {
    text-align: end;
    white-space: nowrap;
  }
}

/* On a phone each entry is stacked: what, how much, then when and who. */
@media (width < 48em) {
  .log {
    & thead {
      display: none;
    }

    & tbody tr {
      display: flex;
      flex-wrap: wrap;
      gap: 2px 12px;
      padding: 12px 16px;

      &:first-child {
        border-top: 0;
      }
    }

    & td {
      padding: 0;
    }

    & .what {
      order: -2;
    }

    & .amount {
      order: -1;
      width: 100%;
      font-weight: 600;
      text-align: start;

      &:empty {
        display: none;
      }
    }
  }
}
