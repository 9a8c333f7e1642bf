import { useEffect } from 'react';

export function usePageTitle(title: string): void {
  useEffect(() => {
    document.title = title;
  }, [title]);
}

export function describePage({ language, scheme }: { language: string; scheme: string }): void {
  document.documentElement.lang = language;
  document.documentElement.style.colorScheme = scheme;
}

/** The page's stylesheet draws it, which keeps it out of copied text, searches and control names. */
export function decorativeText(text: string): object {
  return { dataSet: { decoration: text } };
}
