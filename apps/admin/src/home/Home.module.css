.queue {
  display: flex;
  flex-wrap: wrap;
  place-content: space-between;
  align-items: center;
  gap: 4px 8px;
  min-height: 96px;
  padding: 12px 16px;
  color: var(--muted);
  text-decoration: none;

  &[data-waiting] {
    color: var(--ink);

    & svg {
      color: var(--primary);
    }
  }

  &:is(:hover, :active) {
    background: var(--sunken);
  }
}

.totals {
  display: grid;
  margin: 0;
  font-variant-numeric: tabular-nums;

  & > div {
    padding: 16px 24px;
    border-bottom: 1px solid var(--hairline);
  }

  & dd {
    margin: 0;
  }
}

@media (width >= 48em) {
  .totals {
    grid-template-columns: repeat(3, minmax(0, 1fr));

    & > div + div {
      border-inline-start: 1px solid var(--hairline);
    }
  }
}
