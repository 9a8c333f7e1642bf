import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { openTab } from '@/platform/navigation';
import { Button, Column, Row, Skeleton, SkeletonCards, space } from '@/ui';

const twoColumnsFrom = 1180;

interface HomeLayoutProps {
  /** What waits on this person. */
  first: ReactNode;
  figures: ReactNode;
  campaigns: ReactNode;
}

/** One column in order of urgency. With room to spare, the figures move to the side. */
export function HomeLayout({ first, figures, campaigns }: HomeLayoutProps): ReactNode {
  if (useWindowDimensions().width < twoColumnsFrom) {
    return (
      <Column gap="xl">
        {first}
        {figures}
        {campaigns}
      </Column>
    );
  }
  return (
    <Row gap="xl" align="flex-start">
      <Column gap="xl" grow>
        {first}
        {campaigns}
      </Column>
      <Column gap="xl" style={styles.side}>
        {figures}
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
  side: { width: 340 },
  seeAll: { marginVertical: -10, marginRight: -space.md },
});
