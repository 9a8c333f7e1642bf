import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dealMoves, dealStage, movesOpenTo, statusAfter, waitingOn } from '.';

test.each([
  ['in_progress', 100, ['submitDraft', 'cancel'], ['cancel'], [], 'creator', 'accepted'],
  ['submitted', 100, ['cancel'], ['requestChanges', 'approve', 'cancel'], [], 'brand', 'submitted'],
  ['changes_requested', 100, ['submitDraft', 'cancel'], ['cancel'], [], 'creator', 'submitted'],
  ['approved', 100, [], [], ['settle'], 'brand', 'submitted'],
  ['approved', 0, [], [], [], null, 'paid'],
  ['paid', 100, [], [], [], null, 'paid'],
  ['cancelled', 100, [], [], [], null, 'ended'],
])('a deal %s for %i paise', (status, amountPaise, creator, brand, system, waiting, stage) => {
  const deal = { status, amountPaise };
  expect(['creator', 'brand', 'system'].map((actor) => movesOpenTo(deal, actor))).toEqual([
    creator,
    brand,
    system,
  ]);
  expect(waitingOn(deal)).toBe(waiting);
  expect(dealStage(deal)).toBe(stage);
});

test('no run of moves pays before approval, pays barter, or cancels after approval', () => {
  const step = fc.tuple(
    fc.constantFrom(...dealMoves),
    fc.constantFrom('creator', 'brand', 'system'),
  );
  fc.assert(
    fc.property(
      fc.constantFrom(0, 100),
      fc.array(step, { minLength: 40, maxLength: 60 }),
      (amountPaise, steps) => {
        const seen = ['in_progress'];
        for (const [move, actor] of steps) {
          const next = statusAfter({ status: seen.at(-1), amountPaise }, move, actor);
          if (next) seen.push(next);
        }
        const ending = amountPaise ? '( approved( paid)?)?' : '( approved)?';
        const rounds = 'in_progress( submitted changes_requested)*';
        expect(seen.join(' ')).toMatch(
          new RegExp(`^${rounds}( submitted${ending}|( submitted)? cancelled)?$`),
        );
      },
    ),
    { seed: 7, numRuns: 500 },
  );
});
