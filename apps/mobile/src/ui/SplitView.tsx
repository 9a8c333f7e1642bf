import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from './theme';
import { useIsWide } from './useIsWide';

interface SplitViewProps {
  list: ReactNode;
  detail: ReactNode;
  listWidth?: number;
}

/** A list beside its detail on a laptop, and the list alone on a phone. Use it in `<Screen scroll={false} width="full">`. */
export function SplitView({ list, detail, listWidth = 460 }: SplitViewProps): ReactNode {
  if (!useIsWide()) return list;
  return (
    <View style={styles.frame}>
      <View style={{ width: listWidth, maxWidth: '50%' }}>{list}</View>
      <ScrollView style={styles.detail} contentContainerStyle={styles.detailContent}>
        {detail}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  detail: { flex: 1 },
  detailContent: { gap: space.xl, paddingRight: space.xxl, paddingBottom: space.xxl },
});
