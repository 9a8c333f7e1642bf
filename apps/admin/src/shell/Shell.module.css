.navigation {
  gap: 12px;
  overflow-y: auto;
}

.link {
  min-height: 44px;
  border-radius: var(--mantine-radius-md);
  font-weight: 600;
}

/* Mantine only slides a closed menu aside, where Tab would still reach it. */
@media (width < 56.25em) {
  .navigation:not([data-open]) {
    visibility: hidden;
  }
}
