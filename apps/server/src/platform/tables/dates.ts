import { istDay, type IstDay } from '@seedha/domain';

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

/** An earlier year is most likely a two-digit day, in a date that was written year first. */
const FIRST_YEAR = 2015;

const TIME = String.raw`(?:(?:,? |t| at )\d{1,2}[:.]\d\d[\d:.]*(?: ?[ap]m)?(?: ist)?)?`;
const DAY = String.raw`(?<day>\d{1,2})(?:st|nd|rd|th)?`;
const YEAR = String.raw`'?(?<year>\d{4}|\d\d)`;
const SPELLINGS = [
  String.raw`${DAY}[-/. ](?<month>\d{1,2})[-/. ]${YEAR}`,
  String.raw`${DAY}[-/. ]?(?<month>[a-z]{3,})[-/., ]{0,2}${YEAR}`,
  String.raw`(?<month>[a-z]{3,})\.? ${DAY},? ${YEAR}`,
  String.raw`(?<year>\d{4})[-/.](?<month>\d{1,2})[-/.]${DAY}`,
].map((spelling) => new RegExp(`^${spelling}${TIME}$`));
const WITH_ZONE = /^\d{4}-\d\d-\d\d[T ][\d:.]+(?:Z|[+-]\d\d:?\d\d)$/;

function calendarDay({
  year = '',
  month = '',
  day,
}: Partial<Record<string, string>>): IstDay | undefined {
  const fullYear = Number(year.padStart(4, '20'));
  const monthIndex = (Number(month) || MONTHS.findIndex((name) => name.startsWith(month)) + 1) - 1;
  const date = new Date(Date.UTC(fullYear, monthIndex, Number(day)));
  const exists = date.getUTCMonth() === monthIndex && fullYear >= FIRST_YEAR;
  return exists ? date.toISOString().slice(0, 10) : undefined;
}

/** A date as Indian files write it. Where day and month are both numbers, the day comes first. */
export function readDay(text: string): IstDay | undefined {
  if (WITH_ZONE.test(text) && Date.parse(text)) return istDay(new Date(text));
  const lower = text.toLowerCase();
  for (const spelling of SPELLINGS) {
    const parts = spelling.exec(lower)?.groups;
    if (parts) return calendarDay(parts);
  }
  return undefined;
}
