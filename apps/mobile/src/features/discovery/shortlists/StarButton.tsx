import { useMutation } from '@tanstack/react-query';
import Star from 'lucide-react-native/icons/star';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBrand } from '@/session';
import { Button, radius, Sheet, showToast, Touchable, touchTarget, useColors } from '@/ui';
import type { Creator } from '../CreatorCard';
import { ListChoices } from './ListChoices';
import {
  createShortlist,
  setListed,
  useMayShortlist,
  useShortlists,
  type Listing,
} from './useShortlists';

function Glyph({ isOn }: { isOn: boolean }): ReactNode {
  const { primary, ink } = useColors();
  return (
    <View aria-hidden>
      <Star size={22} color={isOn ? primary : ink} fill={isOn ? primary : 'none'} />
    </View>
  );
}

/** One tap while the brand has a single list, or none yet. With more, a sheet asks which. */
export function StarButton({ creator }: { creator: Creator }): ReactNode {
  const { t } = useTranslation('discovery');
  const brandId = useBrand().id;
  const mayShortlist = useMayShortlist();
  const lists = useShortlists().data?.items;
  // An id and not a flag, since a list may hand this star another creator.
  const [choosingFor, setChoosingFor] = useState<string>();
  const toggle = useMutation({
    mutationFn: async (listing: Omit<Listing, 'shortlistId'>) => {
      const list = lists?.[0]?.name ?? t('lists.first');
      const shortlistId = lists?.[0]?.id ?? (await createShortlist(brandId, list));
      await setListed({ ...listing, shortlistId });
      showToast(t(listing.isListed ? 'star.added' : 'star.removed', { list }));
    },
  });

  const { id, name, shortlistIds } = creator;
  const isSaving = toggle.isPending && toggle.variables.creatorId === id;
  const isOn = isSaving ? toggle.variables.isListed : shortlistIds.length > 0;
  const label = t(isOn ? 'star.on' : 'star.off', { name });
  if (!mayShortlist) {
    return (
      isOn && (
        <View accessible role="img" aria-label={label} style={styles.star}>
          <Glyph isOn />
        </View>
      )
    );
  }

  const close = (): void => setChoosingFor(undefined);
  const press = (): void => {
    if (!lists || lists.length > 1) setChoosingFor(id);
    else if (!isSaving) toggle.mutate({ creatorId: id, isListed: !isOn });
  };
  return (
    <>
      <Touchable aria-label={label} aria-busy={isSaving} onPress={press} style={styles.star}>
        <Glyph isOn={isOn} />
      </Touchable>
      {choosingFor === id && (
        <Sheet
          visible
          title={t('star.off', { name })}
          onClose={close}
          footer={<Button label={t('star.done')} onPress={close} />}
        >
          <ListChoices creator={creator} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  star: {
    width: touchTarget,
    height: touchTarget,
    borderRadius: radius.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
