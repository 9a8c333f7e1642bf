import { addDays, financialYear, startOfDay, type IstDay } from '@seedha/domain';

export const periods = ['any', 'thisMonth', 'lastMonth', 'thisYear', 'lastYear', 'custom'] as const;
export type Period = (typeof periods)[number];

/** Both days are included. */
export interface Days {
  from: IstDay;
  to: IstDay;
}

const firstOfMonth = (day: IstDay): IstDay => `${day.slice(0, 7)}-01`;

function monthOf(day: IstDay): Days {
  const from = firstOfMonth(day);
  return { from, to: addDays(firstOfMonth(addDays(from, 31)), -1) };
}

const yearFrom = (year: number): Days => ({ from: `${year}-04-01`, to: `${year + 1}-03-31` });

/** Undefined for the periods that have no days of their own. */
export function daysOf(period: Period, today: IstDay): Days | undefined {
  const year = financialYear(startOfDay(today));
  return {
    any: undefined,
    thisMonth: monthOf(today),
    lastMonth: monthOf(addDays(firstOfMonth(today), -1)),
    thisYear: yearFrom(year),
    lastYear: yearFrom(year - 1),
    custom: undefined,
  }[period];
}
