import type { earnings as english } from '../en/earnings';
import type { Translation } from '../translation';

export const earnings: Translation<typeof english> = { title: 'कमाई' };
