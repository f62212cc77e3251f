import { groupsOf } from '@/core/groups';
import { MINUTE, toIso } from '@/core/time';
import type { Row, Session } from '@/domain/rows';
import { LANGUAGES } from '@/i18n/languages';

// The limits are written out, so that a wrong constant in the app cannot agree with itself.

const TIMES = ['start', 'plannedStart', 'plannedEnd', 'actualStart', 'actualEnd', 'updatedAt'];
const TABLES = LANGUAGES.map(({ table }) => table());

const sessionsIn = (rows: Row[]) => rows.filter((row): row is Session => 'state' in row);
const minutes = (from: string, to: string) => (Date.parse(to) - Date.parse(from)) / MINUTE;
const lengthOf = (text: string) => [...text].length;
const isPlannable = (length: number) => length >= 5 && length <= 720;
const repeats = <Item>(items: Item[], keyOf: (item: Item) => string) =>
  groupsOf(items, keyOf).flatMap((group) => group.slice(1));

export interface Step {
  before: Row[];
  after: Row[];
  now: number;
  kind: string;
  /** The name of the control for a tap, and `SweepOptions` as JSON for a drag on the dial. */
  detail: string;
}

type Breakers = Record<string, Row[]>;

/** What holds of the stored rows at any time. */
function breakersOfState({ after, now }: Step): Breakers {
  const categories = after.filter((row) => 'slot' in row);
  const categoryOf = ({ categoryId }) => categories.find(({ id }) => id === categoryId);
  const planItems = after.filter((row) => 'durationMin' in row);
  const sessions = sessionsIn(after);
  const lived = sessions
    .filter(({ state }) => state !== 'discarded')
    .sort((a, b) => minutes(b.actualStart, a.actualStart));
  const listed = categories.filter(({ mergedInto, removed }) => !mergedInto && !removed);
  const active = listed.filter(({ isActiveInSlot }) => isActiveInSlot);

  return {
    'no row is stored twice': repeats(after, ({ id }) => id),
    'times are stored in UTC': after.filter((row) =>
      TIMES.some((field) => row[field] && row[field] !== toIso(Date.parse(row[field]))),
    ),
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
    'a note has 200 characters at most': sessions.filter(({ note }) => lengthOf(note ?? '') > 200),
    'a slot is 1 to 5': categories.filter(({ slot }) => ![1, 2, 3, 4, 5].includes(slot)),
    'a slot has one active category at most': repeats(active, ({ slot }) => String(slot)),
    'an archived category is not active': active.filter(({ archived }) => archived),
    'a name has 1 to 30 characters': categories.filter(
      ({ name }) => !name.trim() || lengthOf(name) > 30,
    ),
    'no name is used twice': repeats(listed, ({ name }) => name.trim().toLowerCase()),
    'a plan item lasts 5 to 720 minutes': planItems.filter(
      ({ durationMin }) => !Number.isInteger(durationMin) || !isPlannable(durationMin),
    ),
    'a stored week starts on a Monday': planItems.filter(
      ({ weekStart }) => new Date(weekStart).getUTCDay() !== 1,
    ),
    'a label has 60 characters at most': planItems.filter(
      ({ label }) => lengthOf(label ?? '') > 60,
    ),
    'a series has one coming item a day': repeats(
      planItems.filter(({ series, start }) => series && Date.parse(start) > now),
      ({ series }) => series.id + series.day,
    ),
    'a deleted category is not in use': [...lived, ...planItems].filter(
      (row) => categoryOf(row)?.removed,
    ),
    'each category referred to exists': [...sessions, ...planItems].filter(
      (row) => !categoryOf(row),
    ),
  };
}

/** What one action may do to the sessions. */
function breakersOfChange({ before, after, now, kind, detail }: Step): Breakers {
  const tapped = (key: string) => kind === 'tap' && TABLES.some((table) => table[key] === detail);
  const stored = new Map(after.map((row) => [row.id, row]));
  const earlier = new Map(sessionsIn(before).map((session) => [session.id, session]));
  const sessions = sessionsIn(after);
  const changed = [...earlier.values()].filter(({ id, rev }) => stored.get(id)?.rev !== rev);
  const started = sessions.filter(
    ({ id, state }) => state === 'running' && !before.some((row) => row.id === id),
  );
  const plannedMin = (row: Session) => minutes(row.plannedStart, row.plannedEnd);

  return {
    'no row vanishes': before.filter(({ id }) => !stored.has(id)),
    'an ended session keeps its state': sessions.filter(
      ({ id, state }) => ![undefined, 'running', state].includes(earlier.get(id)?.state),
    ),
    'Stop records a session of 3 minutes': sessions.filter(
      ({ id, state, actualStart }) =>
        tapped('timer.stop') &&
        earlier.get(id)?.state === 'running' &&
        state === 'discarded' &&
        minutes(actualStart, toIso(now)) >= 3,
    ),
    'only extending changes planned times, and by 15 minutes': sessions.filter((row) => {
      const was = earlier.get(row.id);
      if (!was) return false;
      const isFromNow = was.state === 'running' && tapped('timer.fromNowSpoken');
      const isExtended = isFromNow || (was.state === 'running' && tapped('timer.extendSpoken'));
      return (
        row.plannedStart !== was.plannedStart ||
        (row.firstPlannedEnd ?? row.plannedEnd) !== (was.firstPlannedEnd ?? was.plannedEnd) ||
        minutes(isFromNow ? toIso(now) : was.plannedEnd, row.plannedEnd) !== (isExtended ? 15 : 0)
      );
    }),
    'time, a relaunch and archiving change no session':
      ['wait', 'leave and return', 'reload'].includes(kind) || tapped('categories.archive')
        ? changed
        : [],
    'a timer plans 5 to 720 minutes': started.filter(
      (row) => !row.continuesId && !isPlannable(plannedMin(row)),
    ),
    'a drag starts its ring’s category now, in steps of 5 minutes': started.filter((row) => {
      if (kind !== 'drag the dial') return false;
      const category = stored.get(row.categoryId);
      const isOnRing =
        'slot' in category && category.isActiveInSlot && category.slot === JSON.parse(detail).slot;
      return !isOnRing || row.plannedStart !== toIso(now) || plannedMin(row) % 5 !== 0;
    }),
    'a plan item starts now, with its category and length': started.filter((row) => {
      const item = !row.continuesId && stored.get(row.sourcePlanItemId);
      if (!item) return false;
      return (
        !('durationMin' in item) ||
        row.categoryId !== item.categoryId ||
        row.plannedStart !== toIso(now) ||
        plannedMin(row) !== item.durationMin
      );
    }),
    'a Resume plans what was left of a record': started.filter((row) => {
      if (!row.continuesId) return false;
      const { actualEnd, plannedEnd } = earlier.get(row.continuesId);
      const left = minutes(actualEnd, plannedEnd);
      return !(left >= 5) || left !== plannedMin(row);
    }),
  };
}

/** The rules that one action has broken, each with the rows that break it. */
export const brokenRules = (step: Step) =>
  Object.entries({ ...breakersOfState(step), ...breakersOfChange(step) }).filter(
    ([, rows]) => rows.length > 0,
  );
