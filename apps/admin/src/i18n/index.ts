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

const dateTimeIn = (locale: string): Intl.DateTimeFormat =>
  new Intl.DateTimeFormat(locale, {
    dateStyle: 'medium',
    timeStyle: 'short',
    timeZone: 'Asia/Kolkata',
  });

const dateTimes: Record<Language, Intl.DateTimeFormat> = {
  en: dateTimeIn('en-IN'),
  hi: dateTimeIn('hi-IN'),
};

/** `6 Jan 2027, 5:30 pm`, in India's time wherever the reader is, as the books are. */
export function useDateTime(): (instant: string) => string {
  const [language] = useLanguage();
  return (instant) => dateTimes[language].format(new Date(instant));
}
