import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ReviewBadge } from '@/features/brandProfile/ReviewNotice';
import {
  Avatar,
  Card,
  Column,
  DataTable,
  radius,
  Row,
  space,
  Text,
  Touchable,
  touchTarget,
  useColors,
  type PagedQuery,
  type TableColumn,
} from '@/ui';
import {
  figures,
  formatFigure,
  openBrand,
  pathOf,
  type Figure,
  type WaitingBrand,
} from './waiting';

interface BrandProps {
  brand: WaitingBrand;
}

function Name({ brand, note }: BrandProps & { note?: string }): ReactNode {
  const { t } = useTranslation('team');
  const notes = [brand.role !== 'owner' && t(`roles.${brand.role}`), note].filter(Boolean);
  return (
    <Touchable onPress={() => openBrand(brand.id)} style={styles.name}>
      <Avatar kind="brand" name={brand.name} url={brand.logoUrl} />
      <Column gap="none" grow>
        <Text variant="strong">{brand.name}</Text>
        {notes.length > 0 && (
          <Text variant="small" tone="muted">
            {notes.join(' · ')}
          </Text>
        )}
        {brand.reviewStatus !== 'approved' && <ReviewBadge status={brand.reviewStatus} />}
      </Column>
    </Touchable>
  );
}

interface FigureButtonProps extends BrandProps {
  figure: Figure;
  /** Outside a table there is no column heading to say what it counts. */
  withLabel?: boolean;
}

function FigureButton({ brand, figure, withLabel }: FigureButtonProps): ReactNode {
  const { t } = useTranslation('team');
  const { sunken } = useColors();
  const label = t(`all.figures.${figure}`);
  const value = formatFigure(figure, brand.waiting[figure]);
  return (
    <Touchable
      aria-label={t('all.figureAt', { brand: brand.name, figure: label, value })}
      onPress={() => openBrand(brand.id, pathOf(figure, brand.id))}
      style={[styles.figure, withLabel && [styles.tile, { backgroundColor: sunken }]]}
    >
      <Text
        variant="strong"
        tone={figure === 'unpaid' ? 'attention' : 'primary'}
        align={withLabel ? undefined : 'right'}
        style={styles.value}
      >
        {value}
      </Text>
      {withLabel && (
        <Text variant="small" tone="muted">
          {label}
        </Text>
      )}
    </Touchable>
  );
}

export function BrandCard({ brand }: BrandProps): ReactNode {
  const { t } = useTranslation('team');
  const waiting = figures.filter((figure) => brand.waiting[figure] > 0);
  return (
    <Card>
      <Name brand={brand} note={waiting.length === 0 ? t('all.nothing') : undefined} />
      {waiting.length > 0 && (
        <Row gap="sm" align="stretch" wrap>
          {waiting.map((figure) => (
            <FigureButton key={figure} brand={brand} figure={figure} withLabel />
          ))}
        </Row>
      )}
    </Card>
  );
}

export function BrandTable(table: {
  query: PagedQuery<WaitingBrand>;
  empty: ReactNode;
}): ReactNode {
  const { t } = useTranslation('team');
  const columns: TableColumn<WaitingBrand>[] = [
    { title: t('all.brand'), flex: 2, render: (brand) => <Name brand={brand} /> },
    ...figures.map((figure): TableColumn<WaitingBrand> => ({
      title: t(`all.figures.${figure}`),
      align: 'right',
      render: (brand) =>
        brand.waiting[figure] > 0 ? (
          <Column style={styles.overhang}>
            <FigureButton brand={brand} figure={figure} />
          </Column>
        ) : (
          <Text tone="muted">–</Text>
        ),
    })),
  ];
  return <DataTable label={t('all.title')} {...table} columns={columns} />;
}

const styles = StyleSheet.create({
  name: {
    alignSelf: 'stretch',
    minHeight: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderRadius: radius.sm,
  },
  figure: {
    minWidth: touchTarget,
    minHeight: touchTarget,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
  tile: { flexGrow: 1, flexBasis: '40%', paddingVertical: space.sm },
  overhang: { marginRight: -space.md },
  value: { fontVariant: ['tabular-nums'] },
});
