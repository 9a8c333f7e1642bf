import { useLocalStorage } from '@mantine/hooks';
import type { Language } from '@seedha/domain';
import dayjs from 'dayjs';
import 'dayjs/locale/hi';
import relativeTime from 'dayjs/plugin/relativeTime';
import { en, type Words } from './en';
import { hi } from './hi';

export type { Words };

dayjs.extend(relativeTime);

const catalogues: Record<Language, Words> = { en, hi };

export function useLanguage(): [Language, (language: Language) => void] {
  const [chosen, choose] = useLocalStorage({
    key: 'admin-language',
    defaultValue: navigator.language,
    getInitialValueInEffect: false,
  });
  return [chosen.startsWith('hi') ? 'hi' : 'en', choose];
}

export function useWords(): Words {
  const [language] = useLanguage();
  return catalogues[language];
}

/** `3 hours ago`, in the reader's language. */
export function useTimeAgo(instant: string): string {
  const [language] = useLanguage();
  // This computer's clock may run behind the server's.
  const past = Math.min(Date.parse(instant), Date.now());
  return dayjs(past).locale(language).fromNow();
}
