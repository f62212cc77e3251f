import { SECOND } from '@/core/time';
import type { Gesture } from './Diary';
import type { Phone } from './Phone';
import type { World } from './World';

type Step = (world: World, phone: Phone) => unknown;

/** Things that can happen, each with how often it does. */
export type Steps = Record<string, [weight: number, take: Step]>;

/** A step in which a person changes something. If it returns an Undo, the phone offers that. */
export const by =
  (gesture: Gesture, act: Step): Step =>
  (world, phone) => {
    world.now += SECOND;
    world.setClocks();
    const before = phone.app.archive.rows();
    const result = act(world, phone);
    if (typeof result === 'function') phone.undo = () => result();
    phone.promise(world.diary.write(before, phone.app.archive.rows(), gesture, world.now));
  };

export function withOneOf<Item>(
  { random }: World,
  items: readonly Item[],
  act: (item: Item) => unknown,
) {
  return items.length > 0 && act(random.pick(items));
}
