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
    // Only the latest timer is on screen. If its buttons end an earlier one, the app did that.
    const unseen = gesture === 'undo' ? [] : phone.device.data().sessions.timers.all.slice(0, -1);
    const result = act(world, phone);
    if (typeof result === 'function') phone.undo = () => result();
    const after = phone.app.archive.rows().filter(({ id }) => !unseen.some((one) => one.id === id));
    phone.promise(world.diary.write(before, after, gesture, world.now));
  };

export function withOneOf<Item>(
  { random }: World,
  items: readonly Item[],
  act: (item: Item) => unknown,
) {
  return items.length > 0 && act(random.pick(items));
}
