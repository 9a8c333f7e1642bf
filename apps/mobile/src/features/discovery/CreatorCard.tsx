import type { Schemas } from '@seedha/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { MessageButton } from '@/features/chat';
import { CreatorLine } from '@/features/creatorProfile/CreatorLine';
import { useCreatorFigures } from '@/features/creatorProfile/useCreatorFigures';
import { useBrand } from '@/session';
import { Card, CategoryBadge, Column, Row, space, Text, type TableColumn } from '@/ui';

export type Creator = Schemas['FoundCreator'];

/** Narrower than this, the Message button's label would push it onto a line of its own. */
const labelFrom = 380;

export function Categories({ creator }: { creator: Creator }): ReactNode {
  return (
    <Row gap="xs" wrap style={{ maxWidth: '100%' }}>
      {creator.categories.map((category) => (
        <CategoryBadge key={category} category={category} />
      ))}
    </Row>
  );
}

function MessageIcon({ creator }: { creator: Creator }): ReactNode {
  const { t } = useTranslation('discovery');
  return (
    <MessageButton
      compact
      brandId={useBrand().id}
      creatorId={creator.id}
      accessibilityLabel={t('message', { name: creator.name })}
    />
  );
}

interface CreatorCardProps {
  creator: Creator;
  /** The icon in its corner: the star, or Remove. */
  action: ReactNode;
  children?: ReactNode;
}

export function CreatorCard({ creator, action, children }: CreatorCardProps): ReactNode {
  const brandId = useBrand().id;
  const hasLabel = useWindowDimensions().width >= labelFrom;
  return (
    <Card accessibilityLabel={creator.name} style={{ flexGrow: 1 }}>
      <Row gap="xs" align="flex-start" style={{ marginRight: -space.sm }}>
        <Column grow>
          <CreatorLine creator={creator} />
        </Column>
        {action}
      </Row>
      <Categories creator={creator} />
      <Row gap="lg" wrap style={{ rowGap: space.sm }}>
        {useCreatorFigures().map(({ title, of }) => (
          <Column key={title} gap="none">
            <Text variant="heading">{of(creator)}</Text>
            <Text variant="caption" tone="muted">
              {title}
            </Text>
          </Column>
        ))}
        <Column style={{ marginLeft: 'auto', marginRight: hasLabel ? 0 : -space.sm }}>
          {hasLabel ? (
            <MessageButton brandId={brandId} creatorId={creator.id} />
          ) : (
            <MessageIcon creator={creator} />
          )}
        </Column>
      </Row>
      {children}
    </Card>
  );
}

/** The table's counterpart of the card: who, the two figures, one more column, and the icons. */
export function useCreatorColumns<Item extends Creator>(
  detail: TableColumn<Item>,
  action: (creator: Item) => ReactNode,
): TableColumn<Item>[] {
  const { t } = useTranslation('discovery');
  const figures = useCreatorFigures().map(({ title, of }): TableColumn<Item> => ({
    title,
    width: 80,
    align: 'right',
    render: (creator) => (
      <Text variant="label" align="right" style={{ fontVariant: ['tabular-nums'] }}>
        {of(creator)}
      </Text>
    ),
  }));
  return [
    {
      title: t('columns.creator'),
      flex: 1.4,
      render: (creator) => <CreatorLine creator={creator} />,
    },
    detail,
    ...figures,
    {
      title: t('columns.actions'),
      width: 96,
      align: 'right',
      render: (creator) => (
        <Row gap="none" style={{ marginRight: -space.md }}>
          <MessageIcon creator={creator} />
          {action(creator)}
        </Row>
      ),
    },
  ];
}
