import { choose, goTo, perhapsUndo, submit } from './forms';
import type { Walker } from './Walker';

const A_DATE = /^\w+day \d+ /;

async function chooseRange(walker: Walker) {
  await choose(walker);
  if (!walker.oneIn(2) || !(await walker.tap(/choose dates$/))) return;
  if (walker.oneIn(3)) return void (await walker.tap(/^All$/));
  await walker.tap(/^Two dates$/);
  await walker.tap(A_DATE);
  await walker.tap(A_DATE);
}

/** Looking back, and tidying the categories. */
export const REVIEWING: ((walker: Walker) => Promise<unknown>)[] = [
  async function lookBack(walker) {
    await goTo(walker, 'Statistics');
    await chooseRange(walker);
    if (walker.oneIn(2) && (await walker.tap(/^Leave out|left out, Change$/))) {
      await walker.tap(/./, '[role=switch]');
      await walker.tap(/^Done$/);
    }
    if (!(await walker.tap(/./, '[role=listitem] button'))) return;
    await walker.tap(/./, '[role=img]');
    await walker.tap(/^List the/);
    await walker.tap(/./, '[role=listitem] button');
  },
  async function mergeOrDeleteCategory(walker) {
    const name = `Spare ${walker.trail.length}`;
    await goTo(walker, 'Dial');
    await walker.tap(/^Categories$/);
    await walker.tap(/^Add category/);
    await submit(walker, () => walker.type('Name', name));
    if (await walker.tap(new RegExp(`^Edit ${name}$`))) await walker.tap(/^Delete$/);
    await perhapsUndo(walker);
    if (!(await walker.tap(/^Edit /)) || !(await walker.tap(/^Merge into/))) return;
    await choose(walker);
    await walker.tap(/^Merge$/);
    await perhapsUndo(walker);
  },
];
