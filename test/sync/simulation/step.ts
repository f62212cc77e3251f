import type { Phone } from './Phone';
import type { World } from './World';

/** Things that can happen, each with how often it does. */
export type Steps = Record<string, [weight: number, take: (world: World, phone: Phone) => unknown]>;

export function withOneOf<Item>(
  { random }: World,
  items: readonly Item[],
  act: (item: Item) => unknown,
) {
  return items.length > 0 && act(random.pick(items));
}
