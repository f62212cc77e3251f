import type { Zone } from '@/core/calendar';
import type { Day } from '@/core/days';
import type { Instant } from '@/core/time';
import type { Category, FinishedSession, Row } from '../rows';
import type { UserData } from '../userData';

/** More than this, and the column most likely holds notes. */
export const MAX_NEW_CATEGORIES = 1000;

/** What wrote the table. For `other`, the user has picked the columns. */
export type TableSource =
  'sweephand' | 'simpleTimeTracker' | 'toggl' | 'clockify' | 'aTimeLogger' | 'timeTagger' | 'other';

export const DATE_ORDERS = ['yearFirst', 'dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const PICKED_ROLES = ['start', 'end', 'startDate', 'endDate', 'category', 'note'] as const;
export type PickedRole = (typeof PICKED_ROLES)[number];

/** The column that holds each thing, counted from 0. */
export type PickedColumns = Readonly<Partial<Record<PickedRole, number>>>;

export type Content = 'dateAndTime' | 'date' | 'time' | 'text';

/** A column of an unknown table, as the user is shown it. */
export interface Column {
  readonly index: number;
  /** Empty if the table has none. */
  readonly heading: string;
  readonly example: string;
  readonly content: Content;
}

/** Starts empty. After each answer the table is read again. */
export interface TableAnswers {
  readonly columns?: PickedColumns;
  readonly person?: string;
  readonly dateOrder?: DateOrder;
}

export type TableQuestion =
  | {
      readonly topic: 'columns';
      readonly columns: readonly Column[];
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
      /** The day that it is, in each order that the table could have. */
      readonly days: Readonly<Partial<Record<DateOrder, Day>>>;
    };

export type TableRefusal =
  | { readonly cause: 'notATable' | 'noRows' | 'noStarts' | 'noEnds' | 'noDates' }
  | { readonly cause: 'tooManyRows' | 'tooManyCategories' }
  | { readonly cause: 'badStarts'; readonly line: number; readonly text: string }
  | { readonly cause: 'openQuote'; readonly line: number };

/** In the order that a preview lists them: first what the user could put right. */
export const LEFT_OUT_REASONS = [
  'badStart',
  'badEnd',
  'backwards',
  'ancient',
  'future',
  'tooShort',
  'repeated',
  'deleted',
  'alreadyHere',
] as const;
export type LeftOutReason = (typeof LEFT_OUT_REASONS)[number];

/** About a row that is added all the same. */
export const KEPT_REASONS = [
  'longName',
  'longNote',
  'noCategory',
  'badPlan',
  'otherDuration',
  'clockChange',
  'mayLackPm',
  'overADay',
  'overlap',
] as const;
export type KeptReason = (typeof KEPT_REASONS)[number];

/** The lines of the file, counted from 1 and in order, for each reason that came up. */
export type LinesByReason<Reason extends string> = Partial<Record<Reason, number[]>>;

export function addLine<Reason extends string>(
  lines: LinesByReason<Reason>,
  reason: Reason,
  line: number,
): void {
  (lines[reason] ??= []).push(line);
}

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

/** Why reading stops short of any findings. */
export type Interruption =
  | { readonly kind: 'refusal'; readonly refusal: TableRefusal }
  | { readonly kind: 'question'; readonly question: TableQuestion };

export type TableReading =
  Interruption | { readonly kind: 'findings'; readonly findings: TableFindings };

export const refusal = (why: TableRefusal): Interruption => ({ kind: 'refusal', refusal: why });

export const asking = (question: TableQuestion): Interruption => ({ kind: 'question', question });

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
