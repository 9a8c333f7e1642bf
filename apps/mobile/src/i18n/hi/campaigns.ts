import type { campaigns as english } from '../en/campaigns';
import type { Translation } from '../translation';

export const campaigns: Translation<typeof english> = { title: 'कैंपेन' };
