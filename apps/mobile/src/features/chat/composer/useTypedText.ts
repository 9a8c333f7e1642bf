import { useState } from 'react';
import { keepTyped, readTyped } from '@/api/typed';

/** What was typed in a thread is still there after a look at another screen, or a reload. */
export function useTypedText(threadId: string): [string, (text: string) => void] {
  const name = `chat/${threadId}`;
  const [text, setText] = useState(() => (readTyped(name) as string | null) ?? '');
  const change = (next: string): void => {
    keepTyped(name, next || null);
    setText(next);
  };
  return [text, change];
}
