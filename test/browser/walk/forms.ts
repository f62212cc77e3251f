import { DateTime } from 'luxon';
import { MINUTE } from '@/core/time';
import { PHONE } from '../../../scripts/chromium';
import type { Walker } from './Walker';

export const NAMES = ['', '  ', 'work', ' Study ', 'x'.repeat(31), '🎸'.repeat(30), '<b>Job</b>'];
export const NOTES = ['Draft', 'a\nb', '=1+1', 'مراجعة', '📚'.repeat(200), 'x'.repeat(201)];
export const LENGTHS = ['', '4', '5', '25', '1:30', '1.5 hours', '7.5', '720', '721', '-5', 'soon'];
export const RECORD = / · .*planned/;

const MOST_TRIES = 5;

export const minutes = ({ random }: Walker, least: number, most: number) =>
  random.integer(least * MINUTE, most * MINUTE);
export const choose = (walker: Walker) => walker.tap(/./, '[role=radio]');
export const perhapsUndo = async (walker: Walker) => walker.oneIn(3) && walker.tap(/^Undo$/);

export async function typeInstant(walker: Walker, label: 'Start' | 'Finish', instant: number) {
  const local = DateTime.fromMillis(instant, { zone: PHONE.timezoneId });
  await walker.type(`${label} date`, local.toISODate());
  await walker.type(`${label} time`, local.toFormat('HH:mm'));
}

/** Fills the form again for as long as it is refused, and in the end gives up. */
export async function submit(walker: Walker, fill: () => Promise<unknown>, button = /^Save$/) {
  for (let tries = 0; tries < MOST_TRIES && (await walker.find(button)); tries++) {
    await fill();
    await walker.tap(button);
  }
}

/** Backs out of whatever is open, and takes the tab. A screen with no way out fails the walk. */
export async function goTo(walker: Walker, tab: 'Dial' | 'History' | 'Plan' | 'Statistics') {
  const name = new RegExp(tab);
  for (let tries = 0; !(await walker.find(name, '[role=tab]')); tries++) {
    const hasLeft =
      (await walker.tap(/^(Close|Back|Hide timer|Cancel)$/)) || (await walker.tap(/^Discard$/));
    if (!hasLeft || tries > 2 * MOST_TRIES)
      throw new Error(`No way back to the tabs after:\n${walker.trail.slice(-20).join('\n')}`);
  }
  await walker.tap(name, '[role=tab][aria-selected=false]');
}

export async function discardTimer(walker: Walker) {
  await goTo(walker, 'Dial');
  await walker.tap(/^Discard$/);
  await walker.tap(/^Discard$/);
}

/** Whatever comes to hand, on the screen where an errand ended. It leaves sync off. */
export async function stray(walker: Walker) {
  const { random } = walker;
  await walker.outlastToast();
  if (walker.oneIn(8)) return walker.reload();
  if (walker.oneIn(8)) return walker.wait(minutes(walker, 1, 1500));
  if (walker.oneIn(4))
    return walker.tapAt({ x: random.integer(0, 389), y: random.integer(0, 843) });
  return walker.tap(/^(?!.*Sync)/);
}
