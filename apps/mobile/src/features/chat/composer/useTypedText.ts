import { useState } from 'react';
import { session } from '@/api/session';

const typed = new Map<string, string>();
session.subscribe(() => typed.clear());

/** What was typed in a thread is still there after a look at another screen. */
export function useTypedText(threadId: string): [string, (text: string) => void] {
  const [text, setText] = useState(typed.get(threadId) ?? '');
  const change = (next: string): void => {
    typed.set(threadId, next);
    setText(next);
  };
  return [text, change];
}
