.foot {
  margin: -12px calc(-1 * var(--mantine-spacing-lg)) calc(-1 * var(--mantine-spacing-lg));
  padding: 12px var(--mantine-spacing-lg) var(--mantine-spacing-lg);
  border-radius: 0 0 var(--mantine-radius-lg) var(--mantine-radius-lg);
  background: var(--surface);
}

/* Where there is room, the effect and the buttons stay in view of a long form. */
@media (height >= 40em) and (width >= 36em) {
  .foot {
    position: sticky;
    bottom: 0;
    z-index: 2;
  }

  .form input {
    scroll-margin-bottom: 14rem;
  }
}
