/** Only a browser has a tab to name. */
export const usePageTitle: (title: string) => void = () => undefined;

/** Only a browser needs telling which language and colour scheme its page is in. */
export const describePage: (page: { language: string; scheme: string }) => void = () => undefined;

/** The props of a `Text` that is really a picture, such as initials. */
export function decorativeText(text: string): { children: string } {
  return { children: text };
}
