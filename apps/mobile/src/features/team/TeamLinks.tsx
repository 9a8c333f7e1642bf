import { appPaths } from '@seedha/api';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import UserCog from 'lucide-react-native/icons/user-cog';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBrand, useMe } from '@/session';
import { IconTile, ListCard, ListRow } from '@/ui';
import { useOwnBrands } from './brands';

/** The team's screens that this person may open, for a brand's Profile. */
export function TeamLinks(): ReactNode {
  const { t } = useTranslation('team');
  const links = [
    { words: '', icon: UserCog, href: appPaths.team, isShown: useOwnBrands().length > 0 },
    {
      words: 'all.',
      icon: LayoutGrid,
      href: appPaths.allBrands,
      isShown: useMe().workspaces.length > 1,
    },
    {
      words: 'activity.',
      icon: ScrollText,
      href: appPaths.activity,
      isShown: useBrand().can.includes('view'),
    },
  ] as const;
  const shown = links.filter((link) => link.isShown);
  if (shown.length === 0) return null;
  return (
    <ListCard>
      {shown.map(({ words, icon, href }) => (
        <ListRow
          key={href}
          title={t(`${words}title`)}
          subtitle={t(`${words}openHint`)}
          leading={<IconTile icon={icon} />}
          href={href}
        />
      ))}
    </ListCard>
  );
}
