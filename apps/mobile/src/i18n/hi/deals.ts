import type { deals as english } from '../en/deals';
import type { Translation } from '../translation';

export const deals: Translation<typeof english> = { title: 'डील' };
