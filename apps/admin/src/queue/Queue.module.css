.screen {
  display: flex;
  flex-direction: column;
  gap: 16px;
  max-width: 1200px;
  margin-inline: auto;
}

.back {
  align-self: start;
  margin: -8px;
}

.panes {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 16px;
}

.list {
  overflow-y: auto;

  & ul {
    margin: 0;
    padding: 0;
    list-style: none;
  }

  & li + li,
  & ul + button {
    border-top: 1px solid var(--hairline);
  }
}

.row {
  display: block;
  padding: 12px 16px;
  color: inherit;
  text-decoration: none;
  outline-offset: -3px;

  &:is(:hover, :active) {
    background: var(--sunken);
  }

  &[aria-current='true'] {
    background: var(--highlight);
    box-shadow: inset 3px 0 var(--primary);
  }
}

.actions {
  position: sticky;
  bottom: 0;
  display: flex;
  flex-wrap: wrap;
  justify-content: end;
  gap: 12px;
  padding: 12px 16px max(12px, env(safe-area-inset-bottom));
  border-top: 1px solid var(--hairline);
  border-radius: 0 0 var(--mantine-radius-lg) var(--mantine-radius-lg);
  background: var(--surface);

  & > * {
    flex: 1 0 auto;
  }
}

/* The panes scroll on their own, so the list keeps its place while items are decided. */
@media (width >= 56.25em) {
  .screen {
    height: calc(100dvh - var(--app-shell-header-offset) - 2 * var(--app-shell-padding));
  }

  .panes {
    flex: 1;
    grid-template: minmax(0, 1fr) / minmax(16rem, 1fr) minmax(0, 2fr);
    min-height: 0;
  }

  .list,
  .detail {
    max-height: 100%;
    overflow-y: auto;
  }

  .actions > * {
    flex: 0 0 auto;
    min-width: 8rem;
  }
}
