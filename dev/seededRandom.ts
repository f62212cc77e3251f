import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

export interface SeededRandom {
  /** From `least` to `most`, both included. */
  integer(least: number, most: number): number;
  pick<Item>(items: readonly Item[]): Item;
  uuid(): string;
}

export function seededRandom(seed: number): SeededRandom {
  const generator = xoroshiro128plus(seed);
  // Neighbouring seeds start out alike.
  generator.unsafeJump?.();
  const integer = (least: number, most: number): number =>
    unsafeUniformIntDistribution(least, most, generator);
  return {
    integer,
    pick: <Item>(items: readonly Item[]) => items[integer(0, items.length - 1)] as Item,
    uuid: () =>
      'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => integer(0, 15).toString(16)),
  };
}
