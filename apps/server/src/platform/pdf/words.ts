import { formatRupees, type IstDay } from '@seedha/domain';

const dayInWords = new Intl.DateTimeFormat('en-IN', { dateStyle: 'long', timeZone: 'UTC' });

/** `6 January 2027` */
export const longDay = (day: IstDay): string => dayInWords.format(new Date(day));

export const rupees = (paise: number): string => formatRupees(paise, { alwaysPaise: true });
