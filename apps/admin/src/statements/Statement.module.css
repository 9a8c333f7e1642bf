.screen {
  max-width: 1200px;
  min-height: calc(100dvh - var(--app-shell-header-offset) - 2 * var(--app-shell-padding));
  margin-inline: auto;
  border-radius: var(--mantine-radius-lg);

  &[data-dragging] {
    outline: 2px dashed var(--primary);
    outline-offset: 8px;
  }
}

.dropZone {
  border: 2px dashed var(--outline);
}

.fileName {
  flex: 1 1 8rem;
  min-width: 0;
}

.tabs {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 12px;
}

.tab {
  padding: 12px 16px;
  border: 1px solid var(--hairline);
  border-radius: var(--mantine-radius-lg);
  background: var(--surface);
  color: inherit;
  text-decoration: none;

  &:is(:hover, :active) {
    background: var(--sunken);
  }

  &[aria-current='true'] {
    border-color: var(--primary);
    background: var(--highlight);
    box-shadow: inset 0 0 0 1px var(--primary);
  }
}

.table {
  width: 100%;
  border-collapse: collapse;
  font-variant-numeric: tabular-nums;

  & tr {
    border-top: 1px solid var(--hairline);
  }

  & th {
    color: var(--muted);
    font-size: var(--mantine-font-size-sm);
    font-weight: 400;
    text-align: start;
  }

  & .amount {
    text-align: end;
    white-space: nowrap;
  }

  & td.amount {
    font-weight: 700;
  }

  & code {
    font-size: var(--mantine-font-size-sm);
  }
}

.tick label {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  cursor: pointer;

  & input:not(:checked, :indeterminate) {
    border-color: var(--outline);
  }
}

.link {
  display: inline-block;
  margin-block: -12px;
  padding-block: 12px;
  text-decoration: underline;
}

@media (width < 72em) {
  .table {
    & thead {
      display: none;
    }

    & tr {
      display: grid;
      grid-template:
        'tick from from'
        'tick utr utr'
        'tick date amount'
        'tick note note' / auto 1fr auto;
      padding: 12px 16px;
    }
  }

  .tick {
    grid-area: tick;
    margin: -10px 0 0 -12px;
  }

  .from {
    grid-area: from;
  }

  .utr {
    grid-area: utr;
  }

  .date {
    grid-area: date;
  }

  .amount {
    grid-area: amount;
  }

  .note {
    grid-area: note;
    margin-top: 4px;
  }
}

@media (width >= 56.25em) {
  .tabs {
    grid-template-columns: repeat(4, minmax(0, 1fr));
  }
}

@media (width >= 72em) {
  .table :is(th, td) {
    padding: 10px 16px;
  }

  .table .tick {
    width: 44px;
    padding: 0 0 0 4px;

    & + * {
      padding-left: 4px;
    }
  }

  .date,
  .utr {
    white-space: nowrap;
  }

  .date span {
    display: block;
  }

  .note {
    min-width: 14rem;
  }
}
