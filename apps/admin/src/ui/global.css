body {
  background: var(--background);
  overflow-wrap: anywhere;
}

/* A field's edge needs 3:1 contrast, which the hairline lacks. */
.mantine-Input-input:not(:focus, [data-error]) {
  border-color: var(--outline);
}
