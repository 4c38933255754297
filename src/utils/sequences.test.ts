import { range } from 'es-toolkit';
import { array, assert, integer, property } from 'fast-check';

import { getCatchUpSequence, mergeBySequence } from './sequences';

function createItems(sequences: number[]) {
  return sequences.map((sequence) => ({ sequence }));
}

it('catches up from the last sequence number before a gap', () => {
  expect(getCatchUpSequence(createItems([7, 8, 10, 11]))).toBe(8);
});

it('holds every item once and in order after any lost, repeated or reordered events and a catch-up', () => {
  const expected = createItems(range(1, 21));

  assert(
    property(array(integer({ min: 1, max: 20 }), { maxLength: 60 }), (receivedSequences) => {
      const cached = createItems(receivedSequences).reduce(
        (items, item) => mergeBySequence(items, [item]),
        createItems([1]),
      );
      const missed = expected.filter(({ sequence }) => sequence > getCatchUpSequence(cached));

      expect(mergeBySequence(cached, missed)).toEqual(expected);
    }),
    { seed: 6 },
  );
});
