import { dayOf, instantAt, type Zone } from '@/core/calendar';
import { addDays, daysFrom, mondayOf, type Day } from '@/core/days';
import { fromIso, MINUTE, SECOND, toIso, type Instant } from '@/core/time';
import { stampChange, type Cause } from '@/domain/merge/stampChange';
import type { Category, FinishedSession, LiveRow, PlanItem } from '@/domain/rows';
import { extendedSession, startedSession } from '@/domain/sessions/session';
import { newRow } from '@/domain/stamps';
import { seededRandom, type SeededRandom } from './seededRandom';

/** `pace` is the percentage of its plan that a session usually takes. */
const ACTIVITIES = [
  { name: 'Deep work', slot: 1, pace: 108, notes: ['Draft, second pass', 'Budget'] },
  { name: 'Study', slot: 2, pace: 128, notes: ['Chapter 4', 'Past papers', 'Flash cards'] },
  { name: 'Rest', slot: 3, pace: 95, notes: ['Walk by the river'] },
  { name: 'Exercise', slot: 4, pace: 85, notes: ['5 km', 'Swimming'] },
  { name: 'Errands', slot: 5, pace: 100, notes: ['Post office', 'Groceries'] },
] as const;

const ROUTINE = [
  { hour: 7, slot: 4, durationMin: 30 },
  { hour: 8, slot: 2, durationMin: 25 },
  { hour: 9, slot: 1, durationMin: 120, isOnPlan: true },
  { hour: 11.75, slot: 2, durationMin: 45 },
  { hour: 13, slot: 3, durationMin: 45, isOnPlan: true },
  { hour: 14.25, slot: 1, durationMin: 90, isOnPlan: true },
  { hour: 16.5, slot: 2, durationMin: 60, isOnPlan: true },
  { hour: 18.25, slot: 5, durationMin: 30 },
  { hour: 19, slot: 4, durationMin: 60, isOnPlan: true },
  { hour: 20.5, slot: 3, durationMin: 45 },
  { hour: 21.75, slot: 2, durationMin: 30 },
];

interface SampleOptions {
  /** About ten a day, ending at `now`. */
  readonly sessionCount: number;
  readonly now: Instant;
  readonly zone: Zone;
  readonly seed?: number;
  /** Five items a day, up to the end of this week. */
  readonly planWeeks?: number;
}

interface Sampler {
  readonly random: SeededRandom;
  readonly zone: Zone;
  readonly routine: readonly ((typeof ROUTINE)[number] &
    (typeof ACTIVITIES)[number] & { categoryId: string })[];
}

/** As `commit` would store it. */
function saved<Live extends LiveRow>(
  row: Live,
  now: Instant,
  random: SeededRandom,
  change?: { before: LiveRow; cause: Cause },
): Live {
  const rev = change?.before.rev ?? random.uuid().slice(-8);
  return stampChange(change?.before, row, { cause: change?.cause ?? 'hand', now, rev }) ?? row;
}

function livedDay({ random, zone, routine }: Sampler, day: Day): FinishedSession[] {
  let freeFrom = -Infinity;
  return routine
    .filter(() => random.integer(0, 10) > 0)
    .map((entry) => {
      const due = instantAt({ day, minute: entry.hour * 60 }, zone);
      const start = Math.max(freeFrom, due + random.integer(-600, 1200) * SECOND);
      const percent = entry.pace + random.integer(-18, 18);
      freeFrom = start + (entry.durationMin * MINUTE * percent) / 100;

      const started = saved(startedSession(entry, random.uuid(), start), start, random);
      const record: FinishedSession = {
        ...(percent > 140 ? saved(extendedSession(started), start, random) : started),
        state: 'finished',
        actualEnd: toIso(freeFrom),
        ...(random.integer(0, 4) === 0 && { note: random.pick(entry.notes) }),
      };
      return saved(record, freeFrom, random, { before: started, cause: 'stop' });
    });
}

const plannedDay = ({ random, zone, routine }: Sampler, day: Day, now: Instant): PlanItem[] =>
  routine
    .filter(({ isOnPlan }) => isOnPlan)
    .map(({ hour, categoryId, durationMin }) =>
      saved(
        {
          kind: 'planItem',
          ...newRow(random.uuid()),
          categoryId,
          start: toIso(instantAt({ day, minute: hour * 60 }, zone)),
          durationMin,
          weekStart: mondayOf(day),
        },
        now,
        random,
      ),
    );

/** A believable history, the same for the same seed, for trying the app and for benchmarks. */
export function sampleRows({
  sessionCount,
  now,
  zone,
  seed = 1,
  planWeeks = 3,
}: SampleOptions): LiveRow[] {
  const random = seededRandom(seed);
  const activities = ACTIVITIES.map((activity) => ({ ...activity, categoryId: random.uuid() }));
  const categories = activities.map(({ categoryId, name, slot }): Category =>
    saved(
      {
        kind: 'category',
        ...newRow(random.uuid()),
        id: categoryId,
        name,
        slot,
        isActiveInSlot: true,
        archived: false,
        createdAt: toIso(now),
      },
      now,
      random,
    ),
  );
  const routine = ROUTINE.flatMap((entry) =>
    activities
      .filter(({ slot }) => slot === entry.slot)
      .map((activity) => ({ ...entry, ...activity })),
  );
  const sampler = { random, zone, routine };

  const today = dayOf(now, zone);
  const newestFirst: FinishedSession[] = [];
  for (let day = today; newestFirst.length < sessionCount; day = addDays(day, -1)) {
    newestFirst.push(
      ...livedDay(sampler, day)
        .filter(({ actualEnd }) => fromIso(actualEnd) <= now)
        .reverse(),
    );
  }

  const planDays = daysFrom(addDays(mondayOf(today), 7 - 7 * planWeeks), 7 * planWeeks);
  return [
    ...categories,
    ...planDays.flatMap((day) => plannedDay(sampler, day, now)),
    ...newestFirst.slice(0, sessionCount).reverse(),
  ];
}
