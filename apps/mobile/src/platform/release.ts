import { createStore } from '@/lib/store';

/** What switches to a newer release, once one is ready. A phone updates through its store. */
export const pendingUpdate = createStore<(() => void) | null>(null);

export const watchReleases = (): (() => void) | undefined => undefined;
