import { useMutation } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBrand } from '@/session';
import { Button, Checkbox, Column, QueryState, Row, Skeleton, space, Text } from '@/ui';
import type { Creator } from '../CreatorCard';
import { NameSheet } from './NameSheet';
import { createShortlist, setListed, useShortlists, type Shortlist } from './useShortlists';

function Choice({ list, creator }: { list: Shortlist; creator: Creator }): ReactNode {
  const { t } = useTranslation('discovery');
  // The scope sends quick changes of mind in the order in which they were made.
  const change = useMutation({ mutationFn: setListed, scope: { id: list.id } });
  return (
    <Row>
      <Column grow>
        <Checkbox
          label={list.name}
          checked={
            change.isPending ? change.variables.isListed : creator.shortlistIds.includes(list.id)
          }
          onChange={(isListed) =>
            change.mutate({ shortlistId: list.id, creatorId: creator.id, isListed })
          }
        />
      </Column>
      <Text variant="small" tone="muted">
        {t('lists.count', { count: list.count })}
      </Text>
    </Row>
  );
}

/** Every list with a tick for this creator, and a way to start another with her on it. */
export function ListChoices({ creator }: { creator: Creator }): ReactNode {
  const { t } = useTranslation('discovery');
  const brandId = useBrand().id;
  const [isNaming, setIsNaming] = useState(false);
  const startList = async (name: string): Promise<void> => {
    const shortlistId = await createShortlist(brandId, name);
    await setListed({ shortlistId, creatorId: creator.id, isListed: true });
  };
  return (
    <Column gap="none">
      <QueryState query={useShortlists()} skeleton={<Skeleton height={48} />}>
        {({ items }) => items.map((list) => <Choice key={list.id} list={list} creator={creator} />)}
      </QueryState>
      <Button
        variant="text"
        icon={Plus}
        label={t('lists.new')}
        onPress={() => setIsNaming(true)}
        style={{ alignSelf: 'flex-start', marginLeft: -space.sm }}
      />
      {isNaming && (
        <NameSheet
          title={t('lists.new')}
          action={t('lists.createAndAdd')}
          save={startList}
          onClose={() => setIsNaming(false)}
        />
      )}
    </Column>
  );
}
