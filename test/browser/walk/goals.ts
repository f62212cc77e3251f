import type { Step } from './rules';

const differs = (was, row, field) => field in was && field in row && was[field] !== row[field];

const action = (wanted: string) => (step: Step) => step.kind === wanted;
/** For what leaves no rows, or rows that look like any edit's. */
const tap = (name: RegExp) => (step: Step) => step.kind === 'tap' && name.test(step.detail);

/** Told from a row's two versions. A new row was `{}`. */
const change = (hasHappened: (was, row) => unknown) => (step: Step) => {
  const earlier = new Map(step.before.map((row) => [row.id, row]));
  return step.after.some((row) => hasHappened(earlier.get(row.id) ?? {}, row));
};
const addition = (isSuch: (row) => unknown) => change((was, row) => !was.id && isSuch(row));
const gain = (field: string) => change((was, row) => !was[field] && row[field]);
const edit = (field: string) => change((was, row) => differs(was, row, field));

/** What a walk must have done at least once, under the name of the errand that sets out to do it. */
const GOALS_BY_ERRAND: Record<string, Record<string, (step: Step) => boolean>> = {
  timeSomething: {
    'drag the dial': action('drag the dial'),
    wait: action('wait'),
    'leave and return': action('leave and return'),
    'start a timer': addition((row) => row.state === 'running' && !row.sourcePlanItemId),
    'extend a timer': edit('plannedEnd'),
    'record a timer': change((was, row) => was.state === 'running' && row.state === 'finished'),
  },
  giveUp: {
    'discard a timer': change((was, row) => was.state === 'running' && row.state === 'discarded'),
  },
  relaunchWithTimer: { relaunch: action('reload') },
  correctTimer: {
    'correct a timer': change(
      (was, row) => row.state === 'running' && differs(was, row, 'actualStart'),
    ),
  },
  beInterrupted: {
    'resume a record': addition((row) => row.continuesId),
    'note on a timer': change(
      (was, row) => was.id && row.state === 'running' && row.note !== was.note,
    ),
  },
  workAndRest: { 'name what follows': addition((row) => row.followedBy) },

  addRecord: {
    'add a record': addition((row) => row.state === 'finished'),
    'write a note': change((was, row) => row.note && row.note !== was.note && !was.deleted),
  },
  editRecord: {
    'retime a record': change(
      (was, row) =>
        was.state === 'finished' &&
        (differs(was, row, 'actualStart') || differs(was, row, 'actualEnd')),
    ),
  },
  deleteRecord: {
    swipe: action('swipe'),
    'delete a record': change((was, row) => was.state === 'finished' && row.deleted),
    'undo a deletion': change((was, row) => was.deleted && !row.deleted),
  },
  splitRecord: { 'split a record': tap(/^Split in two$/) },
  leaveAndFillGap: { 'open a gap': tap(/ not recorded$/) },
  resolveOverlaps: {
    'move an edge': tap(/^Move (start |finish )?to /),
    'shorten a neighbour': tap(/^Shorten /),
  },
  findRecord: { search: tap(/^Search and filter$/), 'jump to a date': tap(/, has records/) },

  planAndStart: {
    'add a plan item': addition((row) => row.kind === 'planItem'),
    'start a plan item': addition((row) => row.sourcePlanItemId),
  },
  rearrangePlan: {
    'drag the grid': action('drag the grid'),
    'move a plan item': edit('start'),
    'delete a plan item': change((was, row) => was.durationMin && row.deleted),
  },
  runASeries: { 'start a series': gain('series') },
  oversleep: { 'move the rest of today': gain('movedFor') },
  travel: { 'keep clock times after a journey': edit('zone') },
  setATarget: { 'set a weekly target': gain('weeklyTarget') },

  addAndArchiveCategory: {
    'add a category': addition((row) => row.kind === 'category'),
    'archive a category': change((was, row) => !was.archived && row.archived && !row.removed),
  },
  editCategory: {
    'rename a category': edit('name'),
    'move a category': edit('slot'),
    'put a category on its ring': change(
      (was, row) => was.isActiveInSlot === false && row.isActiveInSlot,
    ),
  },
  mergeOrDeleteCategory: {
    'merge a category': gain('mergedInto'),
    'delete a category': gain('removed'),
  },
  lookBack: { 'leave a category out': tap(/^Leave out/), 'share a table': tap(/^Share as CSV$/) },

  changeSettings: {
    'change a setting': change((was, row) => row.kind === 'settings' && row.rev !== was.rev),
  },
  changeFirstWeekday: {
    'start weeks on another day': change((_, row) => (row.firstWeekday ?? 'monday') !== 'monday'),
  },
  tryAnotherLanguage: {
    'change the language': tap(/(Deutsch|Español|Français|Português|日本語|中文)/),
  },
  backUpAndRestore: { 'restore a backup': tap(/^Bring back$/) },
  importTable: { 'import a table': addition((row) => row.note === 'Imported') },
  syncOnce: { sync: tap(/^Sync now$/) },
};

export const GOALS = Object.entries(GOALS_BY_ERRAND).flatMap(([errand, goals]) =>
  Object.entries(goals).map(([name, isMetBy]) => ({ errand, name, isMetBy })),
);
