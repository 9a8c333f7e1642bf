export { daysUntil, today, useDates } from './dates';
export { i18n, languageNames, useLanguage } from './i18n';
