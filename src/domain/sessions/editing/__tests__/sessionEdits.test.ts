import { wallTimeOf } from '@/core/calendar';
import { DAY, HOUR, MINUTE, toIso } from '@/core/time';
import { dataOf } from '@test/dataOf';
import { aRecord, aRunningSession, nextId } from '@test/rows';
import { inEveryZone } from '@test/zones';
import { actualSpan } from '../../session';
import { correctedSession, editedRecord } from '../sessionEdits';

const category = { id: nextId() };

const planOf = ({
  plannedStart,
  plannedEnd,
  firstPlannedEnd,
  unplanned,
}: Record<string, unknown>) => [plannedStart, plannedEnd, firstPlannedEnd, unplanned];

/** The clock time so many minutes on from a reading, which may be one that the zone skips. */
const pickedAfter = (reading: string, minutes: number) =>
  wallTimeOf(Date.parse(`${reading}Z`) + minutes * MINUTE, 'UTC');

const around = (sessions, now: number, zone: string) => ({
  log: dataOf(...sessions).sessions,
  now,
  zone,
  newId: nextId,
});

test('in every zone, an edit saves the picked clock times within the rules and changes no planned field', () => {
  const verdicts = new Set<string>();
  inEveryZone(8, ({ start, end }, { zone, reading }) => {
    const before = aRecord(category, toIso(start - 2 * HOUR), toIso(start - 50 * MINUTE));
    const record = aRecord(category, toIso(start), toIso(end + 5 * MINUTE), {
      firstPlannedEnd: toIso(end),
    });
    for (const shift of [-60, 0, 33]) {
      const changes = {
        start: pickedAfter(reading(start), shift),
        finish: pickedAfter(reading(end), 20),
        note: 'Moved',
      };
      const outcome = editedRecord(record, changes, around([before, record], end + DAY, zone));
      verdicts.add(outcome.ok ? 'saved' : outcome.problem.code);
      if (!outcome.ok) continue;

      const saved = actualSpan(outcome.value);
      expect({
        plan: planOf(outcome.value),
        times: [saved.start, saved.end].map((instant) => pickedAfter(reading(instant), 0)),
      }).toEqual({ plan: planOf(record), times: [changes.start, changes.finish] });
      expect(saved.end - saved.start).toBeGreaterThanOrEqual(3 * MINUTE);
      expect(saved.start).toBeGreaterThanOrEqual(actualSpan(before).end);
      if (shift === 0) expect(saved.start).toBe(start);
    }
  });
  expect(verdicts).toEqual(new Set(['saved', 'skipped', 'order', 'tooShort', 'overlap']));
});

test('in every zone, correcting a running session changes no planned field', () => {
  inEveryZone(4, ({ start, end }, { zone, reading }) => {
    const session = aRunningSession(category, toIso(end), toIso(end + HOUR));
    const changes = { start: pickedAfter(reading(start), 0), categoryId: nextId() };
    const outcome = correctedSession(session, changes, around([session], end + HOUR, zone));
    expect(outcome.ok && planOf(outcome.value)).toEqual(planOf(session));
  });
});
