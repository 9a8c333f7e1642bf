import type { Schemas } from '@seedha/api';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDates } from '@/i18n';
import { Button, Card, Column, radius, Row, Section, space, Text, useColors } from '@/ui';
import { nameOf, type Deal, type DealProps } from '../facts';
import { DraftView } from '../media/DraftView';
import { Quote } from '../Quote';

type Move = Deal['history'][number] & { version: number };

/** Newest first, each with the version of the draft that stood at the time. */
function movesOf({ history }: Deal): Move[] {
  let version = 0;
  return history
    .map((move) => ({ ...move, version: move.status === 'submitted' ? ++version : version }))
    .reverse();
}

function EarlierDraft({ draft }: { draft: Schemas['Draft'] }): ReactNode {
  const { t } = useTranslation('deals');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Column gap="none">
      <Button
        variant="text"
        label={t(isOpen ? 'history.hide' : 'history.show', { version: draft.version })}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.toggle}
      />
      {isOpen && (
        <Card flush>
          <DraftView draft={draft} />
        </Card>
      )}
    </Column>
  );
}

export function History({ deal }: DealProps): ReactNode {
  const { t } = useTranslation('deals');
  const dates = useDates();
  const colors = useColors();
  const moves = movesOf(deal);
  const earlierDrafts = deal.drafts.slice(1);
  return (
    <Section title={t('history.title')}>
      <View role="list" aria-label={t('history.title')}>
        {moves.map(({ status, by, note, at, version }, index) => {
          const draft =
            status === 'submitted' && earlierDrafts.find((sent) => sent.version === version);
          const isOldest = index === moves.length - 1;
          return (
            <Row key={`${status} ${version}`} role="listitem" align="stretch">
              <Column gap="xs" align="center">
                <View
                  style={[styles.dot, { backgroundColor: index ? colors.outline : colors.primary }]}
                />
                {!isOldest && <View style={[styles.line, { backgroundColor: colors.hairline }]} />}
              </Column>
              <Column gap="xs" grow style={!isOldest && { paddingBottom: space.lg }}>
                <Column gap="none">
                  <Text>{t(`history.${status}`, { name: nameOf(deal, by), version })}</Text>
                  <Text variant="small" tone="muted">
                    {dates.dayAndTime(at)}
                  </Text>
                </Column>
                {note ? <Quote>{note}</Quote> : null}
                {draft && <EarlierDraft draft={draft} />}
              </Column>
            </Row>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, marginTop: 7, borderRadius: radius.pill },
  line: { flex: 1, width: 2, marginBottom: -3 },
  toggle: { alignSelf: 'flex-start', marginLeft: -space.md },
});
