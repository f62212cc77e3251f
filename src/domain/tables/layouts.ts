import { unescapedCell } from './formulas';
import type { PickedRole, TableSource } from './tableReading';
import { USUAL_HEADINGS } from './usualHeadings';

/** A layout is recognised without these. */
const EXTRA_ROLES = [
  'note',
  'person',
  'duration',
  'minutes',
  'plannedStart',
  'plannedEnd',
  'firstEstimate',
] as const;

type Role = PickedRole | (typeof EXTRA_ROLES)[number];

/** The column that holds each thing, counted from 0. */
export type Columns = Readonly<Partial<Record<Role, number>>>;

/** How one app writes its table. Headings are given as `headingKey` leaves them. */
export interface Layout {
  readonly source: TableSource;
  /** For each role, the headings that it goes by, best first. */
  readonly headings: Readonly<Partial<Record<Role, readonly string[]>>>;
  /** Where those are commonplace, one of these must be there too. */
  readonly marks?: readonly string[];
  /** What a category's or a note's cell stands for. */
  readonly textOf: (cell: string) => string;
  readonly categoryOf?: (text: string) => string;
}

const plainText = (cell: string): string =>
  cell
    .normalize()
    .replace(/\r\n?/g, '\n')
    .replace(/[^\P{Cc}\t\n]/gu, '');

export const A_TIME_LOGGER: Layout = {
  source: 'aTimeLogger',
  headings: {
    category: ['activity type', 'тип'],
    duration: ['duration', 'продолжительность'],
    start: ['from', 'начало'],
    end: ['to', 'конец'],
    note: ['comment', 'комментарий'],
  },
  textOf: plainText,
};

/** The same in every language that aTimeLogger translates its headings into. */
export const A_TIME_LOGGER_COLUMNS = { category: 0, duration: 1, start: 2, end: 3, note: 4 };

const TIME_TAGGER: Layout = {
  source: 'timeTagger',
  headings: { category: ['tags'], start: ['start'], end: ['stop'], note: ['description'] },
  marks: ['key'],
  textOf: plainText,
  categoryOf: (tags) => tags.split(/\s#/, 1).join(''),
};

const TEAM_TRACKER_HEADINGS = {
  category: ['project'],
  startDate: ['start date'],
  start: ['start time'],
  endDate: ['end date', 'stop date'],
  end: ['end time', 'stop time'],
  note: ['description'],
  person: ['user', 'member', 'email'],
  duration: ['duration', 'duration h'],
};

/** The first that fits is taken. */
const LAYOUTS: readonly Layout[] = [
  {
    source: 'sweephand',
    headings: {
      category: ['category'],
      start: ['actual start'],
      end: ['actual end'],
      minutes: ['actual minutes'],
      plannedStart: ['planned start'],
      plannedEnd: ['planned end'],
      firstEstimate: ['first estimate minutes'],
      note: ['note'],
    },
    textOf: unescapedCell,
  },
  {
    source: 'simpleTimeTracker',
    headings: {
      category: ['activity name'],
      start: ['time started'],
      end: ['time ended'],
      duration: ['duration'],
      note: ['comment'],
    },
    textOf: plainText,
  },
  {
    source: 'clockify',
    headings: TEAM_TRACKER_HEADINGS,
    marks: ['duration h', 'duration decimal'],
    textOf: plainText,
  },
  {
    source: 'toggl',
    headings: TEAM_TRACKER_HEADINGS,
    marks: ['email', 'billable', 'tags'],
    textOf: (cell) => (cell === '-' ? '' : plainText(cell)),
  },
  A_TIME_LOGGER,
  TIME_TAGGER,
  {
    ...TIME_TAGGER,
    headings: {
      ...TIME_TAGGER.headings,
      startDate: ['date'],
      duration: ['duration'],
      person: ['user'],
    },
    marks: ['tag groups', 'subtotals'],
  },
];

/** For any other table. Its headings only suggest what the user then picks. */
export const OTHER: Layout = { source: 'other', headings: USUAL_HEADINGS, textOf: plainText };

/** "Duration (h)" is `duration h`, and "ACTUAL_START" is `actual start`. */
const headingKey = (heading: string): string =>
  heading
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();

function columnsAmong(keys: readonly string[], { headings }: Layout): Columns {
  return Object.fromEntries(
    Object.entries(headings).flatMap(([role, names]) => {
      const name = names.find((one) => keys.includes(one));
      return name ? [[role, keys.indexOf(name)]] : [];
    }),
  );
}

export const columnsNamed = (headings: readonly string[], layout: Layout): Columns =>
  columnsAmong(headings.map(headingKey), layout);

/** The app whose table has these headings, in any case and order. */
export function layoutWith(headings: readonly string[]): Layout | undefined {
  const keys = new Set(headings.map(headingKey));
  const hasOneOf = (names: readonly string[]): boolean => names.some((name) => keys.has(name));
  return LAYOUTS.find(
    (layout) =>
      (!layout.marks || hasOneOf(layout.marks)) &&
      Object.entries(layout.headings).every(
        ([role, names]) => EXTRA_ROLES.some((extra) => extra === role) || hasOneOf(names),
      ),
  );
}
