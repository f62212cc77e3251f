import type { Row } from '@/domain/rows';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { Clashes } from './Clashes';

/** What the person pressed. */
export type Gesture = 'edit' | 'undo' | 'stop' | 'discard' | 'extend' | 'travel';

/** The part whose value says whether the row is there. */
export const EXISTS = 'exists';

/** One value that a person gave to one part of a row. */
export interface Entry {
  readonly kind: Row['kind'];
  readonly id: string;
  readonly part: string;
  readonly value: string;
  /** What their phone showed there until then. */
  readonly replaced?: string;
  /** A value that a new row came with is `made`. Undo leaves it `unmade`, and a new copy `remade`. */
  readonly how: Exclude<Gesture, 'undo'> | 'made' | 'unmade' | 'remade';
  /** The true time, whatever the phone's clock said. */
  readonly time: number;
}

/** Declared once more, so that a slip in the app's own table cannot hide. */
const JOINT_PARTS: Record<string, string[]> = {
  end: ['state', 'actualEnd'],
  plan: ['plannedEnd', 'firstPlannedEnd'],
  when: ['start', 'weekStart', 'usualStart', 'zone'],
};
const UNSEEN = ['kind', 'id', 'deleted', 'updatedAt', 'rev', 'stamps', 'mergedAs'];

const partOf = (field: string) =>
  Object.keys(JOINT_PARTS).find((part) => JOINT_PARTS[part]?.includes(field)) ?? field;

export const valueOf = (row: object, part: string) =>
  JSON.stringify((JOINT_PARTS[part] ?? [part]).map((field) => Reflect.get(row, field) ?? null));

export const partsOf = (row: object) =>
  new Set(Object.keys(row).flatMap((field) => (UNSEEN.includes(field) ? [] : partOf(field))));

const withoutEnd = (value = '') => value.replace(/,"endedAt":\d+/, '');

const changesOnlyAnEnd = ({ value, replaced }: Entry) => withoutEnd(value) === withoutEnd(replaced);

function entriesFor(stored: Row | undefined, after: Row, gesture: Gesture, time: number): Entry[] {
  const { kind, id } = after;
  const entry = (part: string, value: string, how: Entry['how'], replaced?: string): Entry => ({
    kind,
    id,
    part,
    value,
    replaced,
    how,
    time,
  });
  if (after.deleted) return [entry(EXISTS, 'no', gesture === 'undo' ? 'unmade' : 'edit')];

  const before = kind === 'settings' ? { ...DEFAULT_SETTINGS, ...stored } : stored;
  if (!before || before.deleted) {
    const values = [...partsOf(after)].map((part) => entry(part, valueOf(after, part), 'made'));
    const back = gesture === 'undo' ? 'edit' : 'remade';
    return [entry(EXISTS, 'yes', before ? back : 'made'), ...values];
  }
  const isTooShort = gesture === 'stop' && after.kind === 'session' && after.state === 'discarded';
  const how = gesture === 'undo' ? 'edit' : isTooShort ? 'discard' : gesture;
  const values = [...partsOf({ ...before, ...after })]
    .map((part) => entry(part, valueOf(after, part), how, valueOf(before, part)))
    .filter(({ value, replaced }) => value !== replaced);
  // A series' end is marked on an item, and lifted from it, with no wish to keep that one.
  const onlyEndsSeries =
    gesture === 'edit' && values.length === 1 && values.every(changesOnlyAnEnd);
  return onlyEndsSeries ? values : [entry(EXISTS, 'yes', how), ...values];
}

/** What people did, on every phone. It knows nothing of stamps. */
export class Diary {
  readonly entries: Entry[] = [];
  readonly clashes = new Clashes();
  /** The earliest finish that any phone has shown for each record. */
  readonly earliestFinish = new Map<string, string>();

  write(before: readonly Row[], after: readonly Row[], gesture: Gesture, time: number) {
    const stored = new Map(before.map((row) => [row.id, row]));
    const entries = after
      .filter((row) => row !== stored.get(row.id))
      .flatMap((row) => entriesFor(stored.get(row.id), row, gesture, time));
    this.entries.push(...entries);
    return entries;
  }

  noteFinishes(records: readonly { id: string; actualEnd: string }[]) {
    for (const { id, actualEnd } of records) {
      if (actualEnd <= (this.earliestFinish.get(id) ?? actualEnd))
        this.earliestFinish.set(id, actualEnd);
    }
  }

  about({ id }: { id: string }, part: string) {
    return this.entries.filter((entry) => entry.id === id && entry.part === part);
  }

  /** Each time that someone ended a plan item's series on a day before the one it was made for. */
  endsBefore(item: { id: string }) {
    const placeIn = (value = '[]') => JSON.parse(value)[0] ?? {};
    const places = this.about(item, 'series')
      .filter(({ how }) => how === 'made')
      .map(({ value }) => placeIn(value));
    return this.entries.filter(({ part, value, replaced }) => {
      if (part !== 'series') return false;
      const end = placeIn(value);
      const isNew = end.endedAt && end.endedAt !== placeIn(replaced).endedAt;
      return isNew && places.some(({ id, day }) => id === end.id && day > end.day);
    });
  }
}
