import { useTranslation } from 'react-i18next';
import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { Row } from './Layout';
import { Text } from './Text';
import { brandColors } from './theme';

/** A straight line between two dots: brand and creator, with nobody between. */
export function Logo({ onBrand }: { onBrand?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { indigo, white, marigold } = brandColors;
  const line = onBrand ? indigo : white;
  return (
    <Row gap="sm">
      <Svg aria-hidden width={32} height={32} viewBox="0 0 32 32">
        <Rect width={32} height={32} rx={9} fill={onBrand ? white : indigo} />
        <Path d="M9 16h14" stroke={line} strokeWidth={2.5} />
        <Circle cx={9} cy={16} r={3.5} fill={line} />
        <Circle cx={23} cy={16} r={3.5} fill={onBrand ? indigo : marigold} />
      </Svg>
      <Text variant="title" style={onBrand && { color: white }}>
        {t('productName')}
      </Text>
    </Row>
  );
}
