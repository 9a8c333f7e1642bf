import { appPaths } from '@seedha/api';
import { useTranslation } from 'react-i18next';
import { useUnreadChats } from '@/features/chat';
import { useSide } from '@/session';
import { useActiveBrand } from '@/session/account';
import { tabs, type Tab } from './tabs';

interface ShownTab extends Tab {
  name: string;
  /** The name with its count, for a screen reader. */
  fullName: string;
  count: number;
}

export function useTabs(): ShownTab[] {
  const { t } = useTranslation();
  const unreadChats = useUnreadChats();
  const side = useSide();
  const brand = useActiveBrand();
  const seesWork = side === 'creator' || brand?.can.includes('view');
  const allowed = tabs[side].filter((tab) => seesWork || tab.path === appPaths.billing);
  return allowed.map((tab) => {
    const name = t(`nav.${tab.label}`);
    const count = tab.label === 'chats' ? unreadChats : 0;
    const fullName = count > 0 ? t('nav.unreadTab', { tab: name, count }) : name;
    return { ...tab, name, fullName, count };
  });
}
