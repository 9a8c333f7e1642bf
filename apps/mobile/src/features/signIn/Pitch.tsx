import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { brandColors, Column, Logo, Row, space, Text, useIsWide } from '@/ui';
import { DealArt } from './DealArt';

/** What the product is, for an indigo ground. */
export function Pitch(): ReactNode {
  const { t } = useTranslation('account');
  const isWide = useIsWide();
  return (
    <Column style={{ gap: isWide ? 64 : space.xl }}>
      <Column gap={isWide ? 'lg' : 'sm'}>
        <Text
          variant="display"
          maxFontSizeMultiplier={1.4}
          style={[{ color: brandColors.white }, isWide ? styles.large : styles.compact]}
        >
          {t('pitch.headline')}
        </Text>
        <Text style={[{ color: brandColors.haze }, isWide && styles.lead]}>
          {t('pitch.promise')}
        </Text>
      </Column>
      <DealArt size={isWide ? 128 : 76} />
    </Column>
  );
}

/** On a laptop the pitch stays beside sign-in and setup. */
export function BesidePitch({ children }: PropsWithChildren): ReactNode {
  const isWide = useIsWide();
  return (
    <Row grow gap="none" align="stretch">
      {isWide && (
        <ScrollView
          role="complementary"
          style={styles.panel}
          contentContainerStyle={styles.panelContent}
        >
          <Logo onBrand />
          <Column justify="center" style={styles.pitch}>
            <Pitch />
          </Column>
        </ScrollView>
      )}
      <Column grow gap="none">
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  compact: { fontSize: 28, lineHeight: 38 },
  large: { fontSize: 44, lineHeight: 60 },
  lead: { fontSize: 18, lineHeight: 28 },
  panel: { flexGrow: 0, width: '46%', backgroundColor: brandColors.indigo },
  panelContent: { flexGrow: 1, padding: 48, paddingTop: space.xxl },
  pitch: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 500,
    alignSelf: 'center',
    paddingVertical: space.xxl,
  },
});
