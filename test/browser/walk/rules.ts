import { MINUTE, toIso } from '@/core/time';
import type { Row, Session } from '@/domain/rows';

// The limits are written out, so that a wrong constant in the app cannot agree with itself.

const sessionsIn = (rows: Row[]) => rows.filter((row): row is Session => 'state' in row);
const minutes = (from: string, to: string) => (Date.parse(to) - Date.parse(from)) / MINUTE;
const lengthOf = (text: string) => [...text].length;
const repeats = <Item>(items: Item[], keyOf: (item: Item) => unknown) =>
  items.filter((item, index) => items.findIndex((each) => keyOf(each) === keyOf(item)) < index);

interface Step {
  before: Row[];
  after: Row[];
  now: number;
  /** The name of the control, if the action was a tap. */
  tapped: string;
}

/** The rules that one action has broken, each with the rows that break it. */
export function brokenRules({ before, after, now, tapped }: Step) {
  const categories = after.filter((row) => 'slot' in row);
  const planItems = after.filter((row) => 'durationMin' in row);
  const sessions = sessionsIn(after);
  const earlier = new Map(sessionsIn(before).map((session) => [session.id, session]));
  const lived = sessions
    .filter(({ state }) => state !== 'discarded')
    .sort((a, b) => minutes(b.actualStart, a.actualStart));
  const listed = categories.filter(({ mergedInto, removed }) => !mergedInto && !removed);
  const active = listed.filter(({ isActiveInSlot }) => isActiveInSlot);

  const breakers: Record<string, Row[]> = {
    'no row vanishes': before.filter(({ id }) => !after.some((row) => row.id === id)),
    'no row is stored twice': repeats(after, ({ id }) => id),
    'one session runs at most': sessions.filter(({ state }) => state === 'running').slice(1),
    'a record lasts 3 minutes': lived.filter(
      (row) => row.state === 'finished' && !(minutes(row.actualStart, row.actualEnd) >= 3),
    ),
    'no session is in the future': lived.filter(
      (row) => Date.parse(row.actualEnd ?? row.actualStart) > now,
    ),
    'no sessions overlap': lived
      .slice(1)
      .filter((row, index) => !(minutes(lived[index].actualEnd, row.actualStart) >= 0)),
    'an ended session keeps its state': sessions.filter(
      ({ id, state }) => ![undefined, 'running', state].includes(earlier.get(id)?.state),
    ),
    'only extending changes planned times, and by 15 minutes': sessions.filter((row) => {
      const was = earlier.get(row.id);
      if (!was) return false;
      const isExtended = was.state === 'running' && /^Extend|from now$/.test(tapped);
      const from = isExtended && tapped.endsWith('from now') ? toIso(now) : was.plannedEnd;
      return (
        row.plannedStart !== was.plannedStart ||
        (row.firstPlannedEnd ?? row.plannedEnd) !== (was.firstPlannedEnd ?? was.plannedEnd) ||
        minutes(from, row.plannedEnd) !== (isExtended ? 15 : 0)
      );
    }),
    'a Resume plans what was left of a record': sessions.filter((row) => {
      if (earlier.has(row.id) || row.state !== 'running' || !row.continuesId) return false;
      const { actualEnd, plannedEnd } = earlier.get(row.continuesId);
      const left = minutes(actualEnd, plannedEnd);
      return !(left >= 5) || left !== minutes(row.plannedStart, row.plannedEnd);
    }),
    'a note has 200 characters at most': sessions.filter(({ note }) => lengthOf(note ?? '') > 200),
    'a slot has one active category at most': repeats(active, ({ slot }) => slot),
    'an archived category is not active': active.filter(({ archived }) => archived),
    'a name has 1 to 30 characters': categories.filter(
      ({ name }) => !name.trim() || lengthOf(name) > 30,
    ),
    'no name is used twice': repeats(listed, ({ name }) => name.trim().toLowerCase()),
    'a plan item lasts 5 to 720 minutes': planItems.filter(
      ({ durationMin }) => !Number.isInteger(durationMin) || durationMin < 5 || durationMin > 720,
    ),
    'a label has 60 characters at most': planItems.filter(
      ({ label }) => lengthOf(label ?? '') > 60,
    ),
    'a series has one coming item a day': repeats(
      planItems.filter(({ series, start }) => series && Date.parse(start) > now),
      ({ series }) => series.id + series.day,
    ),
    'a deleted category is not in use': [...lived, ...planItems].filter(({ categoryId }) =>
      categories.some(({ id, removed }) => removed && id === categoryId),
    ),
    'each category referred to exists': [...sessions, ...planItems].filter(
      ({ categoryId }) => !categories.some(({ id }) => id === categoryId),
    ),
  };
  return Object.entries(breakers).filter(([, rows]) => rows.length > 0);
}
