import { useEffect, useEffectEvent, type ReactNode } from 'react';
import type { HostedPageProps } from './HostedPage';

export const returnTo = 'web';

/** Providers refuse to be framed, so the tab goes there and comes back to the return path. */
export function HostedPage({ url, onClose }: HostedPageProps): ReactNode {
  const close = useEffectEvent(onClose);
  useEffect(() => {
    // The back button can restore this page just as it was left.
    const restored = (): void => close();
    window.addEventListener('pageshow', restored);
    window.location.assign(url);
    return (): void => window.removeEventListener('pageshow', restored);
  }, [url]);
  return null;
}
