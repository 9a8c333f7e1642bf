import 'intl-pluralrules';
import type { Language } from '@seedha/domain';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { preferences } from '@/lib/preferences';
import * as en from './en';
import * as hi from './hi';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { ...en }, hi: { ...hi } },
  lng: preferences.get().language,
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});

preferences.subscribe(() => {
  const { language } = preferences.get();
  if (language !== i18n.language) void i18n.changeLanguage(language);
});

export function useLanguage(): Language {
  return useTranslation().i18n.language === 'hi' ? 'hi' : 'en';
}

/** Each language as its own readers write it. */
export const languageNames: Record<Language, string> = { en: 'English', hi: 'हिंदी' };
