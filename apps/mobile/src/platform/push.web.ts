import type { Push } from './push';

/** A browser gets no pushes: the bell fills while the page is open. */
export const push: Push | null = null;
