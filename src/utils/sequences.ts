import { sortBy, unionBy } from 'es-toolkit';

type Sequenced = { sequence: number };

/** Returns each sequence number once, in ascending order. An incoming item replaces a known one. */
export function mergeBySequence<Item extends Sequenced>(known: Item[], incoming: Item[]): Item[] {
  return sortBy(
    unionBy(incoming, known, (item) => item.sequence),
    ['sequence'],
  );
}

/** Returns the ascending `items` up to the first gap in their sequence numbers. */
export function takeContiguous<Item extends Sequenced>(items: Item[]): Item[] {
  const firstSequence = items[0]?.sequence ?? 0;
  return items.filter((item, index) => item.sequence === firstSequence + index);
}

/** Returns the last sequence number before the first gap, or 0 without items. */
export function getCatchUpSequence(items: Sequenced[]): number {
  return takeContiguous(items).at(-1)?.sequence ?? 0;
}
