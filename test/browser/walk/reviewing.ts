import { choose, goTo, NOTES, perhapsUndo, submit } from './forms';
import type { Errand, Walker } from './Walker';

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
export const REVIEWING: Errand[] = [
  async function findRecord(walker) {
    await goTo(walker, 'History');
    await walker.tap(/^Search and filter$/);
    await walker.type('Search notes', walker.random.pick(NOTES));
    await choose(walker);
    await walker.tap(/^Close search$/);
    await walker.tap(/^Jump to a date$/);
    await walker.tap(/, has records/);
    await walker.tap(/^Back to today$/);
  },
  async function lookBack(walker) {
    await goTo(walker, 'Statistics');
    await chooseRange(walker);
    if (walker.oneIn(2) && (await walker.tap(/^Leave out|left out, Change$/))) {
      await walker.tap(/./, '[role=switch]');
      await walker.tap(/^Done$/);
    }
    await walker.tap(/^Share as CSV$/);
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
