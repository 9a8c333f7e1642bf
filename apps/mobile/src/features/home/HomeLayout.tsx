import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MoneyLinks } from '@/features/profile/MoneyLinks';
import { openTab } from '@/platform/navigation';
import {
  Button,
  Column,
  Row,
  sideColumnWidth,
  Skeleton,
  SkeletonCards,
  space,
  useIsRoomy,
} from '@/ui';

interface HomeLayoutProps {
  /** What waits on this person. */
  first: ReactNode;
  /** A request that can wait until the urgent things have been seen. */
  prompt?: ReactNode;
  figures: ReactNode;
  campaigns: ReactNode;
  /** A newcomer's figures are all zero, so they come last. */
  isNew?: boolean;
}

/** One column in order of urgency. With room to spare, the figures move to the side. */
export function HomeLayout({
  first,
  prompt,
  figures,
  campaigns,
  isNew,
}: HomeLayoutProps): ReactNode {
  const side = (
    <Column>
      {figures}
      <MoneyLinks />
    </Column>
  );
  if (!useIsRoomy()) {
    return (
      <Column gap="xl">
        {first}
        {prompt}
        {!isNew && side}
        {campaigns}
        {isNew && side}
      </Column>
    );
  }
  return (
    <Row gap="xl" align="flex-start">
      <Column gap="xl" grow>
        {first}
        {prompt}
        {campaigns}
      </Column>
      <Column gap="xl" style={styles.side}>
        {side}
      </Column>
    </Row>
  );
}

export function HomeSkeleton(): ReactNode {
  return (
    <HomeLayout
      first={<SkeletonCards count={2} />}
      figures={<Skeleton height={180} />}
      campaigns={<Skeleton height={180} />}
    />
  );
}

/** A section's link to its tab. It overhangs, so that headings with and without one line up. */
export function SeeAll({ path, name }: { path: string; name: string }): ReactNode {
  const { t } = useTranslation('home');
  return (
    <Button
      variant="text"
      label={t('seeAll')}
      accessibilityLabel={name}
      onPress={() => openTab(path)}
      style={styles.seeAll}
    />
  );
}

const styles = StyleSheet.create({
  side: { width: sideColumnWidth },
  seeAll: { marginVertical: -10, marginRight: -space.md },
});
