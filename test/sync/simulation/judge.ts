import assert from 'node:assert/strict';
import { MINUTE } from '@/core/time';
import type { LiveRow, Row } from '@/domain/rows';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { EXISTS, partsOf, valueOf, type Diary, type Entry } from './Diary';

interface Trial {
  readonly diary: Diary;
  /** What its phone saved and never lost to damage or an old backup. The rest may be gone. */
  readonly promised: ReadonlySet<Entry>;
  /** With wrong clocks nobody can tell which of two changes made apart was the later. */
  readonly hasTrueClocks: boolean;
}

const WEIGHT = {
  made: 0,
  unmade: 0,
  remade: 0,
  travel: 1,
  extend: 1,
  discard: 1,
  stop: 2,
  edit: 3,
};

const plain = ({ value }: Entry): string => JSON.parse(value)[0];

const couldBeLater = ({ hasTrueClocks }: Trial, a: Entry, b: Entry) =>
  !hasTrueClocks || a.time > b.time;

function rightlyBeats(trial: Trial, winner: Entry, loser: Entry): boolean {
  // Keeping a clock time beats only the edits that this clock time had beaten.
  if (winner.how === 'travel' && loser.how === 'edit') {
    const entries = trial.diary.about(winner, winner.part);
    return entries
      .slice(0, entries.indexOf(winner))
      .filter(({ value }) => value === winner.replaced)
      .some((source) => source === loser || rightlyBeats(trial, source, loser));
  }
  if (winner.how !== loser.how) return WEIGHT[winner.how] > WEIGHT[loser.how];
  // Of two copies or journeys made apart, neither is an edit, and either may stand.
  if (winner.how === 'made' || winner.how === 'travel') return true;
  const shown = trial.diary
    .about(loser, loser.part)
    .filter(({ value, time }) => value === loser.replaced && time < loser.time);
  const couldBeTheApps =
    loser.replaced === valueOf(DEFAULT_SETTINGS, loser.part) ||
    (loser.part === 'end' && trial.diary.clashes.had(loser, 'timer'));
  if (shown.length === 1 && shown[0] === winner && !couldBeTheApps) return false;
  return winner.how === 'stop'
    ? couldBeLater(trial, loser, winner)
    : couldBeLater(trial, winner, loser);
}

/** Where changes to different things could not all stand, and the app had to settle it. */
function mayBeSettled(trial: Trial, row: LiveRow, part: string) {
  const { diary } = trial;
  if (row.kind === 'category' && part !== 'name') {
    const wasArchived = diary.about(row, 'archived').some(plain);
    const lostItsRing =
      part === 'isActiveInSlot' &&
      !row.isActiveInSlot &&
      (wasArchived || diary.clashes.had(row, 'ring'));
    const cameBack = part === 'removed' && !row.removed;
    return lostItsRing || cameBack || diary.clashes.had(row, 'name');
  }
  const finish = Date.parse(diary.earliestFinish.get(row.id) ?? '');
  return (
    (part === 'actualStart' || part === 'end') &&
    diary.about(row, 'actualStart').some((start) => finish - Date.parse(plain(start)) < 3 * MINUTE)
  );
}

/** Of rows that were taken for one, one must be left, unless a person or its series took it away. */
const livesOnInATwin = ({ diary }: Trial, row: Row, rows: readonly Row[]) =>
  diary.clashes
    .rivalsOf(row, row.kind === 'session' ? 'record' : 'plan')
    .some(
      (id) =>
        rows.some((twin) => twin.id === id && !twin.deleted) ||
        diary.clashes.outOfStep.has(id) ||
        diary.about({ id }, EXISTS).some(({ value }) => value === 'no'),
    );

function judgeExistence(trial: Trial, row: Row) {
  const entries = trial.diary.about(row, EXISTS);
  const outcome = row.deleted ? 'no' : 'yes';
  const ends = (row.deleted ? trial.diary.endsBefore(row) : []).filter((end) =>
    entries.some((entry) => couldBeLater(trial, end, entry)),
  );
  const causes = [...entries.filter(({ value }) => value === outcome), ...ends];
  assert.ok(
    causes.length > 0 || trial.diary.clashes.outOfStep.has(row.id),
    `A ${row.kind} is gone that nobody deleted`,
  );
  for (const loser of entries) {
    if (loser.value === outcome || loser.how !== 'edit' || !trial.promised.has(loser)) continue;
    assert.ok(
      causes.some(
        (one) =>
          (row.deleted || ['edit', 'remade'].includes(one.how)) && couldBeLater(trial, one, loser),
      ),
      row.deleted ? 'A deletion beat a later edit' : `A deleted ${row.kind} came back`,
    );
  }
}

function judgePart(trial: Trial, row: LiveRow, part: string) {
  const entries = trial.diary.about(row, part);
  const standing = entries.filter(({ value }) => value === valueOf(row, part));
  const lives = trial.diary.about(row, EXISTS);
  // An end deletes an item unseen, and repeating the series again then makes it afresh.
  const ends = lives.some(({ how }) => how === 'remade') ? trial.diary.endsBefore(row) : [];
  const deletions = [...lives.filter(({ value }) => value === 'no'), ...ends];
  for (const lost of entries) {
    if (standing.includes(lost) || !trial.promised.has(lost)) continue;
    const keepsRow =
      trial.diary
        .about(row, EXISTS)
        .some(({ how, time }) => how === 'edit' && time === lost.time) && lost.how === 'edit';
    const isOvertakenTimer =
      part === 'end' && plain(lost) === 'running' && trial.diary.clashes.had(row, 'timer');
    const hasCaughtUp = !keepsRow && trial.diary.clashes.outOfStep.has(row.id);
    assert.ok(
      isOvertakenTimer ||
        hasCaughtUp ||
        standing.some((winner) => rightlyBeats(trial, winner, lost)) ||
        deletions.some((deletion) => !keepsRow || couldBeLater(trial, deletion, lost)) ||
        mayBeSettled(trial, row, part) ||
        trial.diary.clashes.had(row, 'plan'),
      `A ${row.kind} lost its ${part}`,
    );
  }
}

/** Each value entered must be there, unless a change to that part or a deletion rightly beat it. */
export function judge(trial: Trial, rows: readonly Row[]) {
  const ids = new Set(rows.map(({ id }) => id));
  for (const { kind, id } of trial.promised) assert.ok(ids.has(id), `A saved ${kind} was lost`);

  for (const row of rows) {
    if (row.deleted && livesOnInATwin(trial, row, rows)) continue;
    judgeExistence(trial, row);
    if (row.deleted) continue;
    const entered = trial.diary.entries.filter(({ id }) => id === row.id);
    for (const part of new Set([...partsOf(row), ...entered.map((entry) => entry.part)]))
      if (part !== EXISTS) judgePart(trial, row, part);

    if (row.kind === 'category' && row.mergedInto) {
      const isByHand = entered.some(({ value }) => value === valueOf(row, 'mergedInto'));
      assert.ok(
        isByHand || trial.diary.clashes.had(row, 'name'),
        'A category was merged for no reason',
      );
    }
    if (row.kind === 'session' && row.state === 'finished') {
      const length = Date.parse(row.actualEnd) - Date.parse(row.actualStart);
      assert.ok(length >= 3 * MINUTE, 'A record is under three minutes');
    }
  }
}
