import type { Row } from '@/domain/rows';

const differs = (was, row, field) => field in was && field in row && was[field] !== row[field];
const isRecordEdit = (was, row) => was.state === 'finished' && row.state === 'finished';

/** What can happen to a row, told from its two versions. A new row was `{}`. */
export const CHANGES = {
  'start a timer': (was, row) => !was.id && row.state === 'running' && !row.sourcePlanItemId,
  'start a plan item': (was, row) => !was.id && row.sourcePlanItemId,
  'resume a record': (was, row) => !was.id && row.continuesId,
  'name what follows': (was, row) => !was.id && row.followedBy,
  'note on a timer': (was, row) => was.id && row.state === 'running' && row.note !== was.note,
  'extend a timer': (was, row) => differs(was, row, 'plannedEnd'),
  'correct a timer': (was, row) => row.state === 'running' && differs(was, row, 'actualStart'),
  'record a timer': (was, row) => was.state === 'running' && row.state === 'finished',
  'discard a timer': (was, row) => was.state === 'running' && row.state === 'discarded',
  'add a record': (was, row) => !was.id && row.state === 'finished',
  'retime a record': (was, row) =>
    isRecordEdit(was, row) && (differs(was, row, 'actualStart') || differs(was, row, 'actualEnd')),
  'write a note': (was, row) => row.note && row.note !== was.note && !was.deleted,
  'delete a record': (was, row) => was.state === 'finished' && row.deleted,
  'undo a deletion': (was, row) => was.deleted && !row.deleted,
  'add a plan item': (was, row) => !was.id && row.kind === 'planItem',
  'move a plan item': (was, row) => differs(was, row, 'start'),
  'move the rest of today': (was, row) =>
    was.start && row.movedFor && row.movedFor !== was.movedFor,
  'delete a plan item': (was, row) => was.durationMin && row.deleted,
  'start a series': (was, row) => !was.series && row.series,
  'set a weekly target': (was, row) => !was.weeklyTarget && row.weeklyTarget,
  'add a category': (was, row) => !was.id && row.kind === 'category',
  'rename a category': (was, row) => differs(was, row, 'name'),
  'move a category': (was, row) => differs(was, row, 'slot'),
  'put a category on its ring': (was, row) => was.isActiveInSlot === false && row.isActiveInSlot,
  'archive a category': (was, row) => !was.archived && row.archived && !row.removed,
  'merge a category': (was, row) => !was.mergedInto && row.mergedInto,
  'delete a category': (was, row) => !was.removed && row.removed,
  'change a setting': (was, row) => row.kind === 'settings' && row.rev !== was.rev,
};

export function changesBetween(before: Row[], after: Row[]) {
  const earlier = new Map(before.map((row) => [row.id, row]));
  return Object.entries(CHANGES)
    .filter(([, hasHappened]) => after.some((row) => hasHappened(earlier.get(row.id) ?? {}, row)))
    .map(([change]) => change);
}
