.section {
  padding-top: 20px;
  border-top: 1px solid var(--hairline);
}

.facts {
  display: grid;
  grid-template-columns: min(32%, 10rem) minmax(0, 1fr);
  align-items: baseline;
  gap: 12px 16px;
  margin: 12px 0 0;

  & dt {
    color: var(--muted);
    font-size: var(--mantine-font-size-sm);
  }

  & dd {
    margin: 0;
    white-space: pre-line;
  }
}
