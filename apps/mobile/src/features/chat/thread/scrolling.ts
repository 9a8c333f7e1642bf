import type { ReactElement, Ref } from 'react';
import type { Entry } from './entries';

/** This near the last entry still counts as being at it. */
export const endSlack = 80;

export interface ScrollerHandle {
  toEnd: () => void;
}

export interface ScrollerProps {
  ref: Ref<ScrollerHandle>;
  label: string;
  /** Oldest first. */
  entries: Entry[];
  renderEntry: (entry: Entry) => ReactElement;
  header: ReactElement;
  onNearStart: () => void;
  onAtEndChange: (isAtEnd: boolean) => void;
}
