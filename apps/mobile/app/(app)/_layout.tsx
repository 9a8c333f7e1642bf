import type { ReactNode } from 'react';
import { ReadyOnly } from '@/session/guards';
import { Shell } from '@/shell/Shell';

export default function AppLayout(): ReactNode {
  return (
    <ReadyOnly>
      <Shell />
    </ReadyOnly>
  );
}
