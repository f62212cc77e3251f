import { HOUR, MINUTE } from '@/core/time';
import { choose, discardTimer, goTo, perhapsUndo, typeInstant } from './forms';
import type { Errand, Walker } from './Walker';

const LONG_RECORD = / · (\d\d minutes|\d+ hour).* · .*planned/;

/** Tries to add a session, whose times are given in minutes from an instant. */
async function addSession(walker: Walker, instant: number, from: number, to: number) {
  await goTo(walker, 'History');
  await walker.tap(/^Add a past session$/);
  await typeInstant(walker, 'Start', instant + from * MINUTE);
  await typeInstant(walker, 'Finish', instant + to * MINUTE);
  await walker.tap(/^Save$/);
}

/** Makes a record with hours to spare before it, and gives its start. */
async function recordAfterABreak(walker: Walker) {
  await discardTimer(walker);
  await walker.wait(5 * HOUR);
  const start = walker.now - HOUR;
  await addSession(walker, start, 0, 45);
  return start;
}

/** Beside an old record there may be no room left, so half of the time it makes a new one. */
async function addNearARecord(walker: Walker, from: number, to: number) {
  const records = walker.rows.filter((row) => 'state' in row && row.state === 'finished');
  const start =
    records.length > 0 && walker.oneIn(2)
      ? Date.parse(walker.random.pick(records.map((row) => row.actualStart).sort()))
      : await recordAfterABreak(walker);
  await addSession(walker, start, from, to);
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
