import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { brandColors, Column, Money, radius, Row, space, Text } from '@/ui';

const { indigo, night, haze, marigold, mint, white } = brandColors;
const examplePaise = 10_000_00;

function Shop(): ReactNode {
  return (
    <G>
      <Circle cx={50} cy={50} r={50} fill={night} />
      <Path d="M26 42h48v34H26z" fill={white} />
      <Path d="M32 56h13v20H32z" fill={indigo} />
      <Path d="M51 56h17v12H51z" fill={haze} />
      {[0, 1, 2, 3].map((stripe) => (
        <Path
          key={stripe}
          d={`M${28 + stripe * 11} 26h11L${36 + stripe * 14} 43a7 7 0 0 1-14 0z`}
          fill={stripe % 2 ? haze : marigold}
        />
      ))}
    </G>
  );
}

function Creator(): ReactNode {
  const skin = '#C9855B';
  return (
    <G>
      <Circle cx={50} cy={50} r={50} fill={marigold} />
      <Path d="M29 44a21 22 0 0 1 42 0l3 24q-24 9-48 0z" fill="#1A1726" />
      <Path d="M19 89q3-19 31-19t31 19a50 50 0 0 1-62 0z" fill={white} />
      <Path d="M44 58h12v13a6 6 0 0 1-12 0z" fill="#B06F48" />
      <Path d="M35 46q11-3 15-13 4 10 15 13 0 18-15 18t-15-18z" fill={skin} />
      <Path
        d="M45.5 56q4.5 4 9 0"
        stroke={white}
        strokeWidth={2}
        strokeLinecap="round"
        fill="none"
      />
      {[44, 56].map((x) => (
        <Circle key={x} cx={x} cy={49} r={1.5} fill="#1A1726" />
      ))}
      {[35, 65].map((x) => (
        <Circle key={x} cx={x} cy={56} r={2.5} fill={marigold} />
      ))}
      <Circle cx={85} cy={85} r={13} fill={mint} stroke={indigo} strokeWidth={3} />
      <Path
        d="m79.5 85 4 4 7-8"
        stroke={night}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
    </G>
  );
}

/** The promise as a picture: the same amount at both ends of a straight line. */
export function DealArt({ size }: { size: number }): ReactNode {
  const { t } = useTranslation('account');
  const figure = (children: ReactNode): ReactNode => (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      {children}
    </Svg>
  );
  const amount = (label: string, color: string, align: 'flex-start' | 'flex-end'): ReactNode => (
    <Column gap="none" align={align} grow>
      <Text variant="small" style={{ color: haze }}>
        {label}
      </Text>
      <Money paise={examplePaise} variant={size > 100 ? 'display' : 'heading'} style={{ color }} />
    </Column>
  );
  return (
    <Column aria-hidden gap="sm">
      <Row gap="none">
        {figure(<Shop />)}
        <View style={styles.line} />
        <View style={styles.pill}>
          <Text variant="label" maxFontSizeMultiplier={1.2} style={{ color: indigo }}>
            {t('pitch.noCut')}
          </Text>
        </View>
        <View style={styles.line} />
        {figure(<Creator />)}
      </Row>
      <Row align="flex-end">
        {amount(t('pitch.agreed'), white, 'flex-start')}
        {amount(t('pitch.received'), marigold, 'flex-end')}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, height: 3, backgroundColor: white },
  pill: {
    backgroundColor: white,
    borderRadius: radius.pill,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
});
