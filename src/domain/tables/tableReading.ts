import type { Zone } from '@/core/calendar';
import type { Day } from '@/core/days';
import type { Instant } from '@/core/time';
import type { Category, FinishedSession, Row } from '../rows';
import type { UserData } from '../userData';

/** What wrote the table. For `other`, the user has picked the columns. */
export type TableSource =
  'sweephand' | 'simpleTimeTracker' | 'toggl' | 'clockify' | 'aTimeLogger' | 'timeTagger' | 'other';

export type DateOrder = 'dayFirst' | 'monthFirst';

export const PICKED_ROLES = ['start', 'end', 'startDate', 'endDate', 'category', 'note'] as const;
export type PickedRole = (typeof PICKED_ROLES)[number];

/** The column that holds each thing, counted from 0. */
export type PickedColumns = Readonly<Partial<Record<PickedRole, number>>>;

/** Starts empty. After each answer the table is read again. */
export interface TableAnswers {
  readonly columns?: PickedColumns;
  readonly person?: string;
  readonly dateOrder?: DateOrder;
}

export type TableQuestion =
  | {
      readonly topic: 'columns';
      readonly columns: readonly { readonly name: string; readonly example: string }[];
      readonly guess: PickedColumns;
    }
  | {
      readonly topic: 'person';
      /** Most rows first. */
      readonly people: readonly { readonly name: string; readonly count: number }[];
    }
  | {
      readonly topic: 'dateOrder';
      readonly line: number;
      readonly text: string;
      readonly days: Readonly<Record<DateOrder, Day>>;
    };

export type TableRefusal =
  | { readonly cause: 'notATable' | 'noRows' | 'noStarts' | 'noEnds' | 'tooManyRows' }
  | { readonly cause: 'openQuote'; readonly line: number };

export type LeftOutReason =
  'alreadyHere' | 'repeated' | 'tooShort' | 'future' | 'backwards' | 'badStart' | 'badEnd';

/** About a row that is added all the same. */
export type KeptReason =
  'longName' | 'longNote' | 'noCategory' | 'otherDuration' | 'clockChange' | 'overlap';

/** The lines of the file, counted from 1 and in order, for each reason that came up. */
export type LinesByReason<Reason extends string> = Partial<Record<Reason, number[]>>;

export interface TableFindings {
  readonly source: TableSource;
  /** The rows that were found, of the chosen person: `records` and those left out. */
  readonly rowCount: number;
  /** The zone that times were taken to be in, if any named none. */
  readonly assumedZone: Zone | null;
  /** New ones, most used first. Commit them before the records. */
  readonly categories: readonly Category[];
  /** To add, in order of start. */
  readonly records: readonly FinishedSession[];
  readonly leftOut: LinesByReason<LeftOutReason>;
  readonly remarks: LinesByReason<KeptReason>;
}

export type TableReading =
  | { readonly kind: 'refusal'; readonly refusal: TableRefusal }
  | { readonly kind: 'question'; readonly question: TableQuestion }
  | { readonly kind: 'findings'; readonly findings: TableFindings };

/** The device that a table is read for. */
export interface Destination {
  readonly data: Pick<UserData, 'categories' | 'sessions'>;
  /** The row with this id, deleted or not. */
  readonly stored: (row: Pick<Row, 'kind' | 'id'>) => Row | undefined;
  readonly now: Instant;
  readonly zone: Zone;
  /** The category for rows that name none. */
  readonly fallbackName: string;
}
