import { MINUTE } from '@/core/time';
import { choose, goTo, perhapsUndo, typeInstant } from './forms';
import type { Errand, Walker } from './Walker';

const LONG_RECORD = / · (\d\d minutes|\d+ hour).* · .*planned/;

/** Tries to add a session, whose times are given in minutes from the longest record's start. */
async function addNearARecord(walker: Walker, from: number, to: number) {
  const records = walker.rows.filter((row) => 'state' in row && row.state === 'finished');
  const lengthOf = (row) => Date.parse(row.actualEnd) - Date.parse(row.actualStart);
  const [longest] = records.sort((a, b) => lengthOf(b) - lengthOf(a));
  const instant = longest ? Date.parse(longest.actualStart) : walker.now;
  await goTo(walker, 'History');
  await walker.tap(/^Add a past session$/);
  await typeInstant(walker, 'Start', instant + from * MINUTE);
  await typeInstant(walker, 'Finish', instant + to * MINUTE);
  await walker.tap(/^Save$/);
}

/** Errands that put a day right afterwards. */
export const MENDING: Errand[] = [
  async function splitRecord(walker) {
    await addNearARecord(walker, -30, 0);
    await goTo(walker, 'History');
    if (!(await walker.tap(LONG_RECORD)) || !(await walker.tap(/^Split$/))) return;
    await choose(walker);
    await walker.tap(/^Split in two$/);
    await perhapsUndo(walker);
  },
  async function leaveAndFillGap(walker) {
    await addNearARecord(walker, -40, -20);
    await goTo(walker, 'History');
    if (await walker.tap(/not recorded$/)) await walker.tap(/^Save$/);
  },
  async function resolveOverlaps(walker) {
    for (const wayOut of [/^Shorten /, /^Move (start |finish )?to /]) {
      await addNearARecord(walker, -walker.random.integer(50, 200), walker.random.integer(2, 9));
      await walker.tap(wayOut);
      await perhapsUndo(walker);
    }
  },
];
